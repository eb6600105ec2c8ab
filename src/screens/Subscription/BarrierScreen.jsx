import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useWords } from '../../hooks/useWords.js';
import RenewButton from './RenewButton';

export default function BarrierScreen({ code }) {
  const { t, explain } = useWords();
  const title = t(code === 'farmLimit' ? 'subscription.limitTitle' : 'subscription.endedTitle');
  return (
    <Screen title={t('subscription.title')}>
      <EmptyState icon="lock-closed" tone="warning" title={title} message={explain({ code })}>
        <RenewButton />
      </EmptyState>
    </Screen>
  );
}
