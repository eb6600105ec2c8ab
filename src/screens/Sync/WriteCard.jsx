import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Pair from '../../components/Pair';
import UploadPill from '../../components/UploadPill';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useSelector, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { isRefused, refusalOf } from '../../store/outbox.js';
import { useSubjectOf } from './useSubjectOf.js';

/** One saved step that is still in the outbox. A refused one can be retried or discarded. */
export default function WriteCard({ write, onDiscard }) {
  const { t, explain, format } = useWords();
  const { store } = useUser();
  const { change } = write.items.at(-1);
  const subject = useSubjectOf(change);
  const reason = useSelector(
    (state) => isRefused(state, write) && refusalOf(state, write.items[0]),
  );
  const retrying = useAction(() => store.retry(write.id));

  return (
    <View style={styles.card}>
      <ListRow
        title={t(`sync.changes.${change.entity}.${change.op}`)}
        details={[subject, format.moment(write.updatedAt)]}
        end={<UploadPill status={reason ? 'refused' : 'pending'} />}
      />
      {reason && (
        <View style={styles.refusal}>
          <Banner message={retrying.problem ?? explain({ code: reason })} />
          <Pair>
            <Button kind="outline" label={t('common.retry')} onPress={retrying.run} />
            <Button kind="plainDanger" label={t('common.discard')} onPress={onDiscard} />
          </Pair>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: COLOR.hairline, borderRadius: RADIUS.card },
  refusal: { padding: SPACE.md, paddingTop: 0, gap: SPACE.sm },
});
