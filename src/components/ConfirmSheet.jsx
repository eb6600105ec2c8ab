import { useAction } from '../hooks/useAction.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';

/** Asks before something weighty. It closes once `onConfirm` has succeeded, and shows a failure. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  kind = 'danger',
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useWords();
  const confirming = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { final: true },
  );
  const footer = (
    <>
      <Banner message={confirming.problem} />
      <Button
        kind={kind}
        label={confirmLabel}
        busy={confirming.busy}
        disabled={disabled}
        onPress={confirming.run}
      />
      <Button kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
