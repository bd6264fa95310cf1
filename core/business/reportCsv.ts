import { HOUR_MS } from '@/core/dates';
import { toCsv, type CsvCell } from '@/core/exports/csv';
import { toDecimalString } from '@/core/money';
import { getUsedPercent } from './budgets';
import type { ProjectReport, Turnaround } from './report';

type ReportRow = [section: string, item: string, value: CsvCell, unit: string];

const HEADER = ['Project', 'Section', 'Item', 'Value', 'Unit'];

function listBudgetRows({ project: { budgetLimit }, spending }: ProjectReport, currency: string): ReportRow[] {
  const toAmountRow = (item: string, amount: number): ReportRow => [
    'Budget',
    item,
    toDecimalString(amount, currency),
    currency,
  ];
  return [
    toAmountRow('Limit', budgetLimit),
    toAmountRow('Spent', spending.spentAmount),
    toAmountRow('Remaining', budgetLimit - spending.spentAmount),
    toAmountRow('Waiting for approval', spending.pendingAmount),
    ['Budget', 'Used', getUsedPercent(spending.spentAmount, budgetLimit), 'percent'],
  ];
}

function listTurnaroundRows(subject: string, { decisionCount, averageMs }: Turnaround): ReportRow[] {
  const section = 'Approval turnaround';
  return [
    [section, `${subject} decided`, decisionCount, 'decisions'],
    [section, `${subject} average`, averageMs === null ? null : (averageMs / HOUR_MS).toFixed(2), 'hours'],
  ];
}

/** Serializes `report` as one table with a row per figure. `currency` is the team's. */
export function createReportCsv(report: ProjectReport, currency: string): string {
  const rows = [
    ...listBudgetRows(report, currency),
    ...report.completedTasks.map(({ member, taskCount }): ReportRow => [
      'Tasks completed',
      member.name,
      taskCount,
      'tasks',
    ]),
    ...listTurnaroundRows('Tasks', report.taskTurnaround),
    ...listTurnaroundRows('Expenses', report.expenseTurnaround),
  ];
  return toCsv([HEADER, ...rows.map((row) => [report.project.name, ...row])]);
}
