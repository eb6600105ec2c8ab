import { spentOn } from '../../../domain/finance/profit.js';
import { isRecurring } from '../../../domain/finance/recurring.js';
import { toMinor } from '../../../domain/money.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useRecord } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** A recurring cost stands for many payments. These warnings say what would become of them. */
export function usePastPayments(farmId, id) {
  const { t, format } = useWords();
  const [farm, cost, today] = [useFarm(farmId), useRecord(farmId, 'expenses', id), useToday()];
  const paidOn = (costs) => spentOn(farm, costs, today);
  const paid = cost && paidOn([cost]);
  const money = (minor) => format.money(minor, farm.currency);

  function compare(warning, costsAfter) {
    if (!cost || ![cost, ...costsAfter].some(isRecurring)) return null;
    const [before, after] = [paid, paidOn(costsAfter)].map(money);
    return before !== after && t(`finance.recurring.${warning}`, { before, after });
  }

  return {
    /** What has been paid, or before the first payment, its amount. */
    worth: cost && money(paid || toMinor(cost.amount, farm.currency)),
    ifSaved(fields) {
      const edited = { ...cost, ...fields };
      const move =
        edited.isAsset !== cost?.isAsset && compare(edited.isAsset ? 'toAssets' : 'toExpenses', []);
      return compare('changesPast', [edited]) || move;
    },
    ifPriceDeleted: (prices) => compare('deletesPast', [{ ...cost, prices }]),
    ifDeleted: () => compare('deletesAll', []),
  };
}
