import { StyleSheet, View } from 'react-native';
import { commandFor, isOutdated } from '../../../domain/assistant/proposals.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Pair from '../../components/Pair';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useNewEntry } from '../../hooks/useNewEntry.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import LeftOutPalms from '../Palms/LeftOutPalms';
import { useChatWords } from './useChatWords.js';

const TOASTS = {
  work: 'work.logged',
  update: 'bulk.done',
  harvest: 'production.logged',
  task: 'sync.changes.tasks.create',
};

const OUTCOMES = {
  saved: { icon: 'checkmark-circle', tone: 'good' },
  undone: { icon: 'arrow-undo', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};

/** The only way from a reply to a save. Once outdated, it offers `resend` in place of Confirm. */
export default function ConfirmCard({ id, card, records, resend }) {
  const { t } = useWords();
  const { chats } = useUser();
  const { writeReversible } = useUndoable();
  const { actionOf, palmsOf } = useChatWords(records);
  const newEntry = useNewEntry();
  const { kind, count, outcome } = card;
  const outdated = !outcome && isOutdated(card, records);
  const barrier = useBarrier();

  const settle = (as) => chats.settle(records.farm.id, id, as);
  const deciding = useAction(
    async (as) => {
      if (as === 'saved') {
        const command = commandFor(card, { ...newEntry(), id }, records);
        await writeReversible(command, t(TOASTS[kind], { count }), () => settle('undone'));
      }
      await settle(as);
    },
    { final: true },
  );

  return (
    <Card flush style={!outcome && styles.open}>
      <ListRow {...actionOf(card)} />
      <View style={styles.body}>
        {card.selection && (
          <>
            <AppText variant="section">{palmsOf(card)}</AppText>
            <LeftOutPalms missing={card.missing} dead={card.dead} />
          </>
        )}
        {outcome ? (
          <Row>
            <Pill label={t(`assistant.outcomes.${outcome}`)} {...OUTCOMES[outcome]} />
          </Row>
        ) : (
          <>
            <AppText variant="detail">{t('assistant.notSavedYet')}</AppText>
            <Banner tone="warning" message={outdated && t('assistant.outdated')} />
            <Banner message={deciding.problem} />
            <Pair>
              <Button
                kind="outline"
                label={t('common.cancel')}
                onPress={() => deciding.run('cancelled')}
              />
              {outdated ? (
                resend
              ) : (
                <Button
                  label={t('assistant.confirm')}
                  disabled={deciding.busy || Boolean(barrier)}
                  onPress={() => deciding.run('saved')}
                />
              )}
            </Pair>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  open: { borderWidth: 2, borderColor: COLOR.forest },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
