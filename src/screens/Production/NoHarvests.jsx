import EmptyState from '../../components/EmptyState';
import { useWords } from '../../hooks/useWords.js';

export default function NoHarvests() {
  const { t } = useWords();
  return (
    <EmptyState
      icon="basket"
      title={t('production.emptyTitle')}
      message={t('production.emptyMessage')}
    />
  );
}
