import Button from '../../components/Button';
import { useWords } from '../../hooks/useWords.js';
import Notice from './Notice';

export default function FaultScreen({ onRetry, onBack }) {
  const { t } = useWords();
  return (
    <Notice
      icon="warning"
      tone="warning"
      title={t('start.faultTitle')}
      message={t('start.faultMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {onBack && <Button kind="plain" label={t('common.back')} onPress={onBack} />}
    </Notice>
  );
}
