import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { showToast } from '../../components/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useServerCall } from '../../hooks/useServerCall.js';
import { useWords } from '../../hooks/useWords.js';

/** Whether a member uses the app, and the way to invite them if not. */
export default function Invite({ member, onEdit }) {
  const { t, format, language } = useWords();
  const callServer = useServerCall();
  const inviting = useAction(async () => {
    await callServer('inviteMember', { memberId: member.id, language });
    showToast(t('invite.sent'));
  });

  const address = format.leftToRight(member.address);
  if (member.userId) return <Banner tone="good" message={t('invite.joined', { address })} />;
  if (!member.address)
    return <Button kind="outline" icon="mail" label={t('invite.addAddress')} onPress={onEdit} />;

  const invited = member.invitedAddress === member.address;
  return (
    <>
      <Banner tone="info" message={t(invited ? 'invite.waiting' : 'invite.notYet', { address })} />
      <Banner message={inviting.problem} />
      <Button
        kind={invited ? 'outline' : 'main'}
        icon="send"
        label={t(invited ? 'invite.again' : 'invite.send')}
        busy={inviting.busy}
        onPress={inviting.run}
      />
    </>
  );
}
