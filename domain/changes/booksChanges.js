import { addressOf, recordChanges } from './recordChanges.js';

const saleChanges = recordChanges('sales');
export const expenseChanges = recordChanges('expenses');

export const NEW_EXPENSE = {
  isAsset: false,
  recurring: 'none',
  endsOn: null,
  receiptPath: null,
  note: '',
};

export const addSale = (farmId, { id, ...fields }) =>
  saleChanges.create(farmId, id, { note: '', ...fields });

export const addExpense = (farmId, { id, ...fields }) =>
  expenseChanges.create(farmId, id, { ...NEW_EXPENSE, ...fields });

export const setPrice = (farmId, id, { from, amount }) => [
  { ...addressOf('expenses', farmId, id), op: 'reprice', from, amount },
];
