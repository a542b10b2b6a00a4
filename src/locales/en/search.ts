export const search = {
  title: 'Search',
  placeholder: 'Search memos and categories',
  allTypes: 'All types',
  dates: 'Dates',
  from: 'From',
  to: 'To',
  clearFilters: 'Clear filters',
  net: 'Net {{amount}}',
  emptyTitle: 'No records found',
  emptyMessage: 'Try other words, or fewer filters.',
};
