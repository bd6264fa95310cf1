const PARAM_PATTERN = /:(\w+)/g;

/**
 * Every screen of a signed-in user: its name in app/navigation/screens.ts, a link to it, and its title. A `:param` is
 * filled from a scenario of screenScenarios.ts. `sheetButtons` are the names of buttons that open a sheet or a dialog.
 */
export const SCREEN_LINKS = [
  { screenName: 'Home', path: '/home', title: 'Hello, Ana' },
  { screenName: 'Home', path: '/home?dashboard=family', title: 'Hello, Ana' },
  { screenName: 'Home', path: '/home?dashboard=business', title: 'Hello, Ana' },
  { screenName: 'Notifications', path: '/home/notifications', title: 'Notifications' },
  { screenName: 'UnsavedChanges', path: '/home/unsaved-changes', title: 'Unsaved changes' },

  { screenName: 'Groups', path: '/groups', title: 'Groups', sheetButtons: ['New group'] },
  { screenName: 'Group', path: '/groups/group/:groupId', title: 'Maple Street', sheetButtons: ['Add expense'] },
  {
    screenName: 'Group',
    path: '/groups/group/:groupId?tab=balances',
    title: 'Maple Street',
    sheetButtons: ['Record payment', /^Cleo owes you/],
  },
  { screenName: 'Group', path: '/groups/group/:groupId?tab=insights', title: 'Maple Street' },
  { screenName: 'ExpenseSearch', path: '/groups/group/:groupId/search', title: 'Search expenses' },
  {
    screenName: 'GroupSettings',
    path: '/groups/group/:groupId/settings',
    title: 'Group settings',
    sheetButtons: [/^Default split/],
  },
  { screenName: 'Expense', path: '/groups/expense/:expenseId', title: 'Expense', sheetButtons: [/^Paid from/] },
  { screenName: 'Payments', path: '/groups/group/:groupId/payments', title: 'Payments' },
  { screenName: 'Payment', path: '/groups/payment/:settlementId', title: 'Payment' },
  { screenName: 'Members', path: '/groups/members/:groupId', title: 'Members', sheetButtons: ['Add person', /^Cleo/] },
  { screenName: 'Recurrences', path: '/groups/repeating?teamId=:groupId', title: 'Repeating expenses' },
  { screenName: 'Join', path: '/groups/join', title: 'Join with a code' },
  { screenName: 'SplitwiseImport', path: '/groups/import/splitwise', title: 'Import from Splitwise' },

  { screenName: 'Finance', path: '/finance', title: 'Finance', sheetButtons: ['Add', 'Transfer'] },
  { screenName: 'Account', path: '/finance/account/:accountId', title: 'Everyday', sheetButtons: ['Account menu'] },
  { screenName: 'Account', path: '/finance/account/:cardId', title: 'Travel card', sheetButtons: ['Edit account'] },
  { screenName: 'StatementImport', path: '/finance/account/:accountId/import', title: 'Import a statement' },
  { screenName: 'Transactions', path: '/finance/transactions', title: 'Transactions', sheetButtons: ['Category'] },
  { screenName: 'Transaction', path: '/finance/transaction/:transactionId', title: 'Transaction' },
  { screenName: 'Recurrences', path: '/finance/repeating', title: 'Repeating entries' },
  { screenName: 'Categories', path: '/finance/categories', title: 'Categories', sheetButtons: ['New category'] },
  { screenName: 'Insights', path: '/finance/insights', title: 'Insights' },
  { screenName: 'InsightEntries', path: '/finance/insights/spending/:month/USD/none', title: 'No category' },
  { screenName: 'Investments', path: '/finance/investments', title: 'Investments', sheetButtons: ['Add holding'] },
  { screenName: 'Holding', path: '/finance/holding/:holdingId', title: 'ACME', sheetButtons: ['Sell'] },
  { screenName: 'Goals', path: '/finance/goals', title: 'Goals', sheetButtons: ['New goal'] },
  {
    screenName: 'Goal',
    path: '/finance/goal/:goalId',
    title: 'Summer trip',
    sheetButtons: ['Add contribution', 'Delete'],
  },
  { screenName: 'Debts', path: '/finance/debts', title: 'Debts', sheetButtons: ['New debt'] },
  { screenName: 'Debt', path: '/finance/debt/:debtId', title: 'Debt', sheetButtons: ['Record payment'] },

  { screenName: 'Tasks', path: '/tasks', title: 'Tasks' },
  { screenName: 'Board', path: '/tasks/board/:boardId', title: /^(My tasks|Website)$/, sheetButtons: ['Add task'] },
  { screenName: 'Task', path: '/tasks/task/:taskId', title: 'Task', sheetButtons: ['Add photo or file'] },

  { screenName: 'More', path: '/more', title: 'More' },
  { screenName: 'Teams', path: '/more/teams', title: 'Teams', sheetButtons: ['New team'] },
  { screenName: 'Team', path: '/more/team/:teamId', title: 'Studio', sheetButtons: ['New project'] },
  { screenName: 'Team', path: '/more/team/:teamId?tab=expenses', title: 'Studio' },
  { screenName: 'Project', path: '/more/project/:projectId', title: 'Website', sheetButtons: ['Add expense'] },
  { screenName: 'BusinessExpense', path: '/more/business-expense/:businessExpenseId', title: 'Business expense' },
  { screenName: 'Approvals', path: '/more/approvals', title: 'Approvals' },
  { screenName: 'Reports', path: '/more/reports', title: 'Reports' },
  {
    screenName: 'Settings',
    path: '/more/settings',
    title: 'Settings',
    sheetButtons: [/^Default currency/, 'Change password', 'Request data deletion'],
  },
];

export const SIGNED_OUT_LINKS = [
  { path: '/', title: 'Tallykin' },
  { path: '/sign-in', title: 'Sign in' },
  { path: '/create-account', title: 'Create account' },
  { path: '/reset-password', title: 'Reset password' },
];

export function listParamNames(path) {
  return Array.from(path.matchAll(PARAM_PATTERN), ([, name]) => name);
}

export function fillPath(path, params) {
  return path.replace(PARAM_PATTERN, (_match, name) => params[name]);
}
