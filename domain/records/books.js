import { boolean, string } from 'yup';
import { booksFeed } from '../feeds.js';
import { memoize } from '../memoize.js';
import {
  amountSchema,
  daySchema,
  idSchema,
  nameSchema,
  noteSchema,
  photoSchema,
} from '../schemas.js';
import { kgSchema } from './harvests.js';
import { mergeFields, plainOperations } from './plainRecord.js';

// A farm's money. Figures are kept as typed and with no currency, so they follow the farm's.

/** A category may also be the user's own words. */
export const EXPENSE_CATEGORIES = [
  'fertiliser',
  'pestControl',
  'water',
  'energy',
  'labour',
  'packing',
  'transport',
  'repairs',
  'rent',
  'offshoots',
  'equipment',
  'buildings',
];

/** The usual categories, and then the user's own among these expenses. */
export const categoriesFor = memoize((records) => [
  ...new Set([...EXPENSE_CATEGORIES, ...records.map(({ category }) => category)]),
]);

export const RECURRENCES = ['none', 'monthly', 'yearly'];

const priceSchema = amountSchema.positive().required();

export const SALE_FIELDS = {
  date: daySchema.required(),
  kg: kgSchema.positive(),
  unitPrice: priceSchema,
  note: noteSchema.defined(),
};

export const EXPENSE_FIELDS = {
  category: nameSchema.required(),
  amount: priceSchema,
  date: daySchema.required(),
  isAsset: boolean().required(),
  recurring: string().oneOf(RECURRENCES).required(),
  endsOn: daySchema.nullable().defined(),
  receiptPath: photoSchema,
  note: noteSchema.defined(),
};

/** Sets a recurring cost's price from a day on, or with null takes that back. Each day merges alone. */
const reprice = {
  shape: { id: idSchema, from: daySchema.required(), amount: priceSchema.nullable() },
  apply(expense, { from, amount }, context) {
    const before = { ...expense.prices, stamps: expense.stamps };
    const { stamps, ...prices } = mergeFields(before, { fields: { [from]: amount } }, context);
    return { ...expense, prices, stamps };
  },
};

export const sales = { feedOf: booksFeed, operations: plainOperations({ editable: SALE_FIELDS }) };

export const expenses = {
  feedOf: booksFeed,
  operations: { ...plainOperations({ editable: EXPENSE_FIELDS }), reprice },
};
