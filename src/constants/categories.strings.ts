export const categoryStrings = {
  title: 'Categories',
  uncategorized: 'No category',
  newCategory: 'New category',
  editCategory: 'Edit category',
  icon: 'Icon',
  iconOption: 'Icon: {{name}}',
  hidden: 'Hidden',
  hide: 'Hide from new entries',
  hideHint: 'Entries that use it keep it',
  duplicateName: 'There is already a category with this name',
  kinds: { expense: 'Expenses', income: 'Income' },
} as const;
