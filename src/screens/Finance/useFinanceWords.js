import { PRICE_DECIMALS } from '../../../domain/finance/inputs.js';
import { digitsOf } from '../../../domain/money.js';
import { EXPENSE_CATEGORIES } from '../../../domain/records/books.js';
import { useWords } from '../../hooks/useWords.js';

const ICONS = new Map(
  Object.entries({
    fertiliser: 'leaf',
    pestControl: 'bug',
    water: 'water',
    energy: 'flash',
    labour: 'people',
    packing: 'cube',
    transport: 'car',
    repairs: 'build',
    rent: 'key',
    offshoots: 'palm',
    equipment: 'cog',
    buildings: 'home',
  }),
);

export function useFinanceWords() {
  const { t, format } = useWords();
  return {
    categoryIcon: (category) => ICONS.get(category) ?? 'receipt',
    categoryLabel: (category) =>
      EXPENSE_CATEGORIES.includes(category) ? t(`finance.categories.${category}`) : category,
    saleWorking: ({ kg, unitPrice }, currency) =>
      t('finance.kgAtPrice', {
        kg,
        price: format.number(
          unitPrice,
          PRICE_DECIMALS,
          Number.isInteger(unitPrice) ? 0 : digitsOf(currency),
        ),
      }),
  };
}
