import Papa from 'papaparse';
import { HOUR_MS } from '@/core/dates';
import {
  addApprovedExpense,
  addBusinessExpense,
  addFinishedTask,
  addRejectedExpense,
  approveRecord,
  createStudio,
} from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';
import { getProjectReport } from './report';
import { createReportCsv } from './reportCsv';

let server, studio;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
});

const getReport = () => getProjectReport(server.view, server.view.get('project', studio.project.id));
const getCompletedCounts = () =>
  Object.fromEntries(getReport().completedTasks.map(({ member, taskCount }) => [member.name, taskCount]));

async function addApprovedTask(assigneeNames) {
  const id = await addFinishedTask(studio, { assigneeIds: assigneeNames.map((name) => studio.team.memberIds[name]) });
  await approveRecord(studio.owner, 'task', id);
  return id;
}

describe('tasks completed', () => {
  test('count once for each assignee', async () => {
    await addApprovedTask(['Mia']);
    await addApprovedTask(['Mia', 'Ana']);

    expect(getCompletedCounts()).toEqual({ Mia: 2, Ana: 1, Ben: 0, Vic: 0 });
  });

  test('count for the member who finished them if nobody is assigned', async () => {
    await addApprovedTask([]);

    expect(getCompletedCounts().Ben).toBe(1);
  });

  test('exclude a task that is waiting for approval', async () => {
    await addFinishedTask(studio);

    expect(getCompletedCounts().Ben).toBe(0);
  });

  test('exclude a reopened task', async () => {
    await studio.member.runCommand('task.update', { id: await addApprovedTask(['Ben']), column: 'To do' });

    expect(getCompletedCounts().Ben).toBe(0);
  });

  test('list a former member only if they completed one', async () => {
    await addApprovedTask(['Ben']);

    await studio.owner.runCommand('membership.remove', { id: studio.team.memberIds.Ben });
    await studio.owner.runCommand('membership.remove', { id: studio.team.memberIds.Vic });

    expect(getCompletedCounts()).toEqual({ Ben: 1, Ana: 0, Mia: 0 });
  });
});

describe('approval turnaround', () => {
  test.each([
    ['taskTurnaround', 'task', addFinishedTask],
    ['expenseTurnaround', 'businessExpense', addBusinessExpense],
  ])('%s is the mean time from submission to decision', async (field, recordType, submitRecord) => {
    for (const hourCount of [2, 6]) {
      const id = await submitRecord(studio);
      server.clockOffsetMs += hourCount * HOUR_MS;
      await approveRecord(studio.owner, recordType, id);
    }

    expect(getReport()[field].averageMs / HOUR_MS).toBeCloseTo(4, 1);
  });

  test('includes rejections', async () => {
    await addRejectedExpense(studio);

    expect(getReport().expenseTurnaround.decisionCount).toBe(1);
  });

  test('has no average while nothing is decided', async () => {
    await addBusinessExpense(studio);

    expect(getReport().expenseTurnaround).toEqual({ decisionCount: 0, averageMs: null });
  });
});

describe('the CSV export', () => {
  const parseRows = (report) => Papa.parse(createReportCsv(report, 'USD'), { skipEmptyLines: true }).data;

  test('has one row per figure', async () => {
    await addApprovedExpense(studio, { amount: 110_050 });
    await addBusinessExpense(studio, { amount: 2_000 });
    await addApprovedTask(['Ben']);

    const rows = parseRows({
      ...getReport(),
      taskTurnaround: { decisionCount: 1, averageMs: 1.5 * HOUR_MS },
      expenseTurnaround: { decisionCount: 0, averageMs: null },
    });

    expect(rows).toEqual([
      ['Project', 'Section', 'Item', 'Value', 'Unit'],
      ['Website', 'Budget', 'Limit', '1000.00', 'USD'],
      ['Website', 'Budget', 'Spent', '1100.50', 'USD'],
      ['Website', 'Budget', 'Remaining', '-100.50', 'USD'],
      ['Website', 'Budget', 'Waiting for approval', '20.00', 'USD'],
      ['Website', 'Budget', 'Used', '110', 'percent'],
      ['Website', 'Tasks completed', 'Ben', '1', 'tasks'],
      ['Website', 'Tasks completed', 'Ana', '0', 'tasks'],
      ['Website', 'Tasks completed', 'Mia', '0', 'tasks'],
      ['Website', 'Tasks completed', 'Vic', '0', 'tasks'],
      ['Website', 'Approval turnaround', 'Tasks decided', '1', 'decisions'],
      ['Website', 'Approval turnaround', 'Tasks average', '1.50', 'hours'],
      ['Website', 'Approval turnaround', 'Expenses decided', '0', 'decisions'],
      ['Website', 'Approval turnaround', 'Expenses average', '', 'hours'],
    ]);
  });

  test('escapes names that a spreadsheet would evaluate', async () => {
    await studio.owner.runCommand('project.update', { id: studio.project.id, name: '=1+1' });
    await studio.member.runCommand('user.update', { id: studio.member.id, name: '@Ben, "B"' });

    expect(parseRows(getReport())).toContainEqual(["'=1+1", 'Tasks completed', `'@Ben, "B"`, '0', 'tasks']);
  });
});
