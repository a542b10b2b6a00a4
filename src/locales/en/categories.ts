export const categories = {
  title: 'Categories',
  settingsHint: 'Add, rename or recolour',
  add: 'New category',
  editTitle: 'Edit category',
  kind: 'Used for',
  kinds: { saving: 'Savings', expense: 'Expenses' },
  otherHint: "Takes savings and expenses, and can't be deleted",
  delete: 'Delete category',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'Its records, rules and quick items move to “{{other}}”.',
};
