import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Pair from '../../components/Pair';
import { useAction } from '../../hooks/useAction.js';
import { useServerCall } from '../../hooks/useServerCall.js';
import { useWords } from '../../hooks/useWords.js';

export default function InvitationCard({ invitation: { memberId, role, from, fromName } }) {
  const { t, format } = useWords();
  const callServer = useServerCall();
  const answering = useAction((accept) => callServer('answerInvitation', { memberId, accept }));
  return (
    <Card>
      <AppText role="heading" variant="title">
        {t(`invite.as.${role}`)}
      </AppText>
      <Banner tone="brand" icon="mail" message={format.facts(fromName, format.leftToRight(from))} />
      <AppText variant="detail">{t('invite.explained')}</AppText>
      <Banner message={answering.problem} />
      <Pair>
        <Button
          icon="checkmark"
          label={t('invite.accept')}
          busy={answering.busy}
          onPress={() => answering.run(true)}
        />
        <Button
          kind="outline"
          label={t('invite.decline')}
          disabled={answering.busy}
          onPress={() => answering.run(false)}
        />
      </Pair>
    </Card>
  );
}
