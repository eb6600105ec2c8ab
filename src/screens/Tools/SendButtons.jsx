import { chatLink } from '../../../domain/chatLink.js';
import Button from '../../components/Button';
import FooterBanner from '../../components/FooterBanner';
import Pair from '../../components/Pair';
import { showToast } from '../../components/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';

/**
 * The ways to hand a message to another app. Share and Copy always show, since a browser never
 * says that the messaging app is missing.
 */
export default function SendButtons({ phone, message, disabled, onDone }) {
  const { t } = useWords();
  const { otherApps } = useServices();
  const sending = useAction(async (send) => {
    await send();
    onDone(message);
  });
  const chat = () => otherApps.open(chatLink(phone, message));
  const share = () => otherApps.share(message);
  const copy = () => otherApps.copy(message).then(() => showToast(t('tools.copied')));
  const doing = (send) => ({ disabled, onPress: () => sending.run(send) });
  return (
    <>
      <FooterBanner message={sending.problem && `${sending.problem} ${t('tools.anotherWay')}`} />
      {phone && <Button icon="logo-whatsapp" label={t('tools.chat')} {...doing(chat)} />}
      <Pair>
        <Button
          kind={phone ? 'outline' : 'main'}
          icon="share-social"
          label={t('tools.share')}
          {...doing(share)}
        />
        <Button kind="outline" icon="copy" label={t('tools.copy')} {...doing(copy)} />
      </Pair>
    </>
  );
}
