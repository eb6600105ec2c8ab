import { useWords } from '../../hooks/useWords.js';
import Notice from './Notice';

export default function OtherTabScreen() {
  const { t } = useWords();
  return (
    <Notice icon="browsers" title={t('start.otherTabTitle')} message={t('start.otherTabMessage')} />
  );
}
