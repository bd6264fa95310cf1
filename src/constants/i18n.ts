// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accountStrings } from './accounts.strings';
import { activityStrings } from './activity.strings';
import { attachmentStrings } from './attachments.strings';
import { authStrings } from './auth.strings';
import { balanceStrings } from './balances.strings';
import { businessStrings } from './business.strings';
import { categoryStrings } from './categories.strings';
import { commonStrings } from './common.strings';
import { debtStrings } from './debts.strings';
import { expenseStrings } from './expenses.strings';
import { exportStrings } from './exports.strings';
import { goalStrings } from './goals.strings';
import { groupStrings } from './groups.strings';
import { homeStrings } from './home.strings';
import { importStrings } from './imports.strings';
import { insightStrings } from './insights.strings';
import { investmentStrings } from './investments.strings';
import { linkStrings } from './links.strings';
import { memberStrings } from './members.strings';
import { notificationStrings } from './notifications.strings';
import { recurrenceStrings } from './recurrences.strings';
import { settingsStrings } from './settings.strings';
import { syncStrings } from './sync.strings';
import { taskStrings } from './tasks.strings';

const englishResources = {
  accounts: accountStrings,
  activity: activityStrings,
  attachments: attachmentStrings,
  auth: authStrings,
  balances: balanceStrings,
  business: businessStrings,
  categories: categoryStrings,
  common: commonStrings,
  debts: debtStrings,
  expenses: expenseStrings,
  exports: exportStrings,
  goals: goalStrings,
  groups: groupStrings,
  home: homeStrings,
  imports: importStrings,
  insights: insightStrings,
  investments: investmentStrings,
  links: linkStrings,
  members: memberStrings,
  notifications: notificationStrings,
  recurrences: recurrenceStrings,
  settings: settingsStrings,
  sync: syncStrings,
  tasks: taskStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
