import Banner from '../../components/Banner';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import RenewButton from './RenewButton';
import { useSubscription } from './useSubscription.js';

const WARNING_DAYS = 7;

/** Says that the subscription has ended, or tells the owner that it soon will. Otherwise shows nothing. */
export default function RenewalNotice() {
  const { t, explain } = useWords();
  const isOwner = useIsOwner();
  const code = useBarrier();
  const days = useSubscription()?.days;
  if (!code && !(isOwner && days <= WARNING_DAYS)) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={code ? explain({ code }) : t('subscription.endsIn', { count: days })}
      />
      <RenewButton />
    </>
  );
}
