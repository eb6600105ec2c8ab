import { useEffect, useEffectEvent, useState } from 'react';
import { Refusal } from '../../../domain/refusal.js';
import { PAID_TIERS } from '../../../domain/subscription.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FooterBanner from '../../components/FooterBanner';
import Screen from '../../components/Screen';
import { showToast } from '../../components/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useServerCall } from '../../hooks/useServerCall.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';
import StatusCard from './StatusCard';
import TierCard from './TierCard';
import { useSubscription } from './useSubscription.js';

const RENEWAL_DAYS = 30;

export default function SubscriptionScreen() {
  const { t, explain } = useWords();
  const { billing } = useServices();
  const callServer = useServerCall();
  const { tier: current, days } = useSubscription() ?? {};
  const [chosen, setChosen] = useState(PAID_TIERS.includes(current) ? 'premium' : 'standard');
  const [prices, setPrices] = useState(null);

  const pricing = useAction(async () => setPrices((await billing?.getStatus())?.prices));
  const askPrices = useEffectEvent(pricing.run);
  useEffect(() => {
    askPrices();
  }, []);

  async function redeem(proof) {
    await callServer('redeemPurchase', { proof }).catch((error) => {
      // The store has been paid by now, so the way on is Restore and not a second purchase.
      throw error.code === 'unreachable' ? new Refusal('purchaseUnconfirmed') : error;
    });
    showToast(t('subscription.active'));
  }

  const buying = useAction(async (restoring) => {
    const proof = await (restoring ? billing.restore() : billing.purchase(chosen));
    if (proof) await redeem(proof);
    else if (restoring) throw new Refusal('nothingToRestore');
  });

  const isCurrent = chosen === current && days > RENEWAL_DAYS;
  const label = isCurrent
    ? t('subscription.current')
    : t('subscription.buy', { tier: t(`subscription.tiers.${chosen}`) });
  const footer = billing && (
    <>
      <FooterBanner message={buying.problem ?? pricing.problem} />
      {prices ? (
        <Button label={label} disabled={isCurrent} busy={buying.busy} onPress={buying.run} />
      ) : (
        <Button label={t('common.retry')} busy={pricing.busy} onPress={pricing.run} />
      )}
    </>
  );
  return (
    <Screen title={t('subscription.title')} footer={footer}>
      <StatusCard />
      <Banner tone="info" message={!billing && explain({ code: 'billingUnavailable' })} />
      {PAID_TIERS.map((tier) => (
        <TierCard
          key={tier}
          tier={tier}
          price={prices?.[tier]}
          chosen={tier === chosen}
          onPress={() => setChosen(tier)}
        />
      ))}
      {billing && (
        <Button
          kind="plain"
          icon="refresh"
          label={t('subscription.restore')}
          disabled={buying.busy}
          onPress={() => buying.run(true)}
        />
      )}
      <AppText variant="caption" centered>
        {t('subscription.promise')}
      </AppText>
    </Screen>
  );
}
