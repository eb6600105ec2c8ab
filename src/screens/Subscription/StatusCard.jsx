import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useSubscription } from './useSubscription.js';

export default function StatusCard({ onPress }) {
  const { t, format } = useWords();
  const isOwner = useIsOwner();
  const subscription = useSubscription();
  if (!subscription) return null;

  const { tier, days, lastDay } = subscription;
  const day = format.shortDay(lastDay);
  const status =
    tier === 'none'
      ? t('subscription.endedOn', { day })
      : format.facts(t('common.daysLeft', { count: days }), t('documents.until', { day }));
  return (
    <Card flush>
      <ListRow
        icon="ribbon"
        tone={tier === 'none' ? 'warning' : 'brand'}
        title={t(`subscription.tiers.${tier}`)}
        details={[status, !isOwner && t('subscription.ownerPays')]}
        onPress={onPress}
      />
    </Card>
  );
}
