export const PAY_ICONS = {
  salary: 'cash',
  advance: 'hand-left',
  bonus: 'gift',
  deduction: 'remove-circle',
};
