export const defaultCategoryNames = {
  food: 'Food',
  transport: 'Transport',
  shopping: 'Shopping',
  bills: 'Bills',
  fun: 'Fun',
  other: 'Other',
  salary: 'Salary',
  transfer: 'Transfer',
};
