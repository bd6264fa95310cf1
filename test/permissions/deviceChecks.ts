import { getAccountBalance } from '@/core/accounts/balances';
import { getCardBill } from '@/core/accounts/cardBills';
import { computeNetWorth } from '@/core/accounts/netWorth';
import { getBalances } from '@/core/balances/balances';
import { explainBalance } from '@/core/balances/explainBalance';
import { getPaymentPlan } from '@/core/balances/plan';
import { listOutstandingShares } from '@/core/balances/shareStatus';
import { suggestSharePayment } from '@/core/balances/suggestPayment';
import { listApprovals } from '@/core/business/approvalQueue';
import { getProjectReport } from '@/core/business/report';
import { createReportCsv } from '@/core/business/reportCsv';
import { getMonth } from '@/core/dates';
import { createAccountCsv } from '@/core/exports/accountCsv';
import { createGroupCsv } from '@/core/exports/groupCsv';
import { computeGoalProgress, savedAmountsByGoal } from '@/core/goals/progress';
import { computeCashFlows } from '@/core/insights/cashFlow';
import { computeGroupSpending } from '@/core/insights/groupSpending';
import { listValuations, summarizePortfolios } from '@/core/investments/portfolio';
import { listLinkReviews } from '@/core/links/reviews';
import { formatAmount } from '@/core/money';
import { getRecordDefinition, getRecordScope, RECORD_TYPES } from '@/core/records/registry';
import { getFirstDateAfter } from '@/core/recurrences/schedule';
import { getDebtReminder } from '@/core/reminders/datedReminders';
import { boardTasks } from '@/core/tasks/lists';
import { sortMembers } from '@/core/teams/access';
import { DATE } from './fixture';

const checkedRecords = new WeakSet();

function runTeamCalculations(view, userId, team, month) {
  const members = sortMembers(view.list('membership', 'teamId', team.id));
  for (const balance of getBalances(view, team.id).values()) formatAmount(balance, team.currency);
  getPaymentPlan(view, team.id);
  for (const { id } of members) {
    explainBalance(view, team.id, id);
    const [share] = listOutstandingShares(view, team.id, id);
    if (share) suggestSharePayment(view, share.expense, id);
  }
  computeGroupSpending(view, team.id, month);
  createGroupCsv(view, { team, members, actor: members.find((member) => member.userId === userId) });
  listApprovals(view, [team.id]);
  for (const project of view.list('project', 'teamId', team.id)) {
    createReportCsv(getProjectReport(view, project), team.currency);
  }
}

function runAccountCalculations(view, account) {
  formatAmount(getAccountBalance(view, account), account.currency);
  getCardBill(view, account, DATE);
  createAccountCsv(view, account);
  summarizePortfolios(listValuations(view, account.id), Date.now());
}

function runUserCalculations(view, userId, month) {
  for (const { total, currency } of computeNetWorth(view, userId)) formatAmount(total, currency);
  computeCashFlows(view, userId, month);
  listLinkReviews(view, userId);
}

function runRecordCalculations(view, userId, type, record) {
  const account = type === 'account' ? record : view.get('account', record.accountId);
  if (account) runAccountCalculations(view, account);
  if (type === 'recurrence') getFirstDateAfter(record, record.nextDate);
  if (type === 'debt') getDebtReminder(record, view.list('debtPayment', 'debtId', record.id));
  if (type === 'task') view.project(boardTasks, record.boardId);
  if (type === 'goal') computeGoalProgress(record.target, view.project(savedAmountsByGoal, userId).get(record.id) ?? 0);
}

/** Pulls as `user`. Throws if a record that has changed fails its schema, or a calculation that reads it throws. */
export async function assertDeviceCanReadChanges(user) {
  const view = await user.pullView();
  const teamIds = new Set();
  let month = getMonth(DATE);

  for (const type of RECORD_TYPES) {
    for (const record of view.listAll(type)) {
      if (checkedRecords.has(record)) continue;
      checkedRecords.add(record);
      const [issue] = getRecordDefinition(type).schema.safeParse(record).error?.issues ?? [];
      if (issue) throw new Error(`${type}.${issue.path.join('.')} fails its schema: ${issue.message}`);

      runRecordCalculations(view, user.id, type, record);
      const scope = getRecordScope(type, record);
      if (scope.kind === 'team') teamIds.add(scope.id);
      if (record.date) month = getMonth(record.date);
    }
  }
  for (const teamId of teamIds) runTeamCalculations(view, user.id, view.get('team', teamId), month);
  runUserCalculations(view, user.id, month);
}
