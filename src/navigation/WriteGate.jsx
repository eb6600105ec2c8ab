import { useState } from 'react';
import { LockContext, useBarrier } from '../hooks/useBarrier.js';
import BarrierScreen from '../screens/Subscription/BarrierScreen';
import RenewalNotice from '../screens/Subscription/RenewalNotice';

/**
 * Stops a form before it is filled in. One that shows an existing record stays readable, and one that
 * was opened in time keeps what is typed in it.
 */
export default function WriteGate({ route: { name, params }, children }) {
  const barrier = useBarrier({ addingFarm: name === 'FarmEditor' && !params });
  const [barredOnOpening] = useState(Boolean(barrier));
  const barred = barredOnOpening && barrier;
  if (barred && !params?.id) return <BarrierScreen code={barrier} />;
  return <LockContext value={barred ? <RenewalNotice /> : null}>{children}</LockContext>;
}
