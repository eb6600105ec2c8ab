import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { priceChangesOf } from '../../../domain/finance/recurring.js';
import { useRecord } from '../../hooks/useUser.js';

/** Opens New price with any amount just typed in the `form`, which lets go of it once the price is saved. */
export function useNewPrice({ farmId, id }, form, savedAmount) {
  const navigation = useNavigation();
  const prices = priceChangesOf(useRecord(farmId, 'expenses', id) ?? {}).length;
  const pricesBefore = useRef(prices);
  const restoreAmount = useEffectEvent(() => form.setValue('amount', savedAmount));
  useEffect(() => {
    if (prices > pricesBefore.current) restoreAmount();
    pricesBefore.current = prices;
  }, [prices]);

  const amount = form.values.amount === savedAmount ? '' : form.values.amount;
  return () => navigation.navigate('PriceEditor', { farmId, id, amount });
}
