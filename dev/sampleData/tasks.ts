import dayjs from 'dayjs';
import type { CommandInput } from '@/core/commands/registry';
import { getPersonalBoardId, getProjectBoardId } from '@/core/tasks/boards';
import { createRecordReader } from '@/server/db/recordReader';
import { STUDIO_MEMBER_IDS, TRADE_FAIR_PROJECT_ID, WEBSITE_PROJECT_ID } from './business';
import { getDateFromToday, getSampleId, type Sample } from './sampleUser';

interface SampleTask extends Omit<CommandInput<'task.create'>, 'id' | 'boardId' | 'assigneeIds' | 'checklist'> {
  assignees?: (keyof typeof STUDIO_MEMBER_IDS)[];
  /** Maps the text of each item to whether it is done. */
  checklist?: Record<string, boolean>;
}

const PERSONAL_TASKS: readonly SampleTask[] = [
  {
    title: 'Renew the insurance',
    description: 'The home policy ends next week. Ask whether the bikes can be included.',
    priority: 'high',
    labels: ['Home'],
    dueAt: getDateFromToday(0),
    checklist: { 'Compare three quotes': true, 'Call the broker': false, 'Pay the premium': false },
  },
  {
    title: 'Book the dentist',
    labels: ['Health'],
    dueAt: getDateFromToday(5),
    remindAt: dayjs(`${getDateFromToday(4)} 09:00`).valueOf(),
  },
  { title: 'Sort out the basement', priority: 'low', labels: ['Home'] },
  {
    title: 'File the tax return',
    column: 'In progress',
    priority: 'urgent',
    labels: ['Money'],
    dueAt: getDateFromToday(12),
    checklist: { 'Collect receipts': true, 'Download bank statements': true, 'Fill in the forms': false },
  },
  { title: 'Return the library books', column: 'Done', priority: 'low' },
];

const WEBSITE_TASKS: readonly SampleTask[] = [
  {
    title: 'Write the case studies',
    priority: 'high',
    labels: ['Copy'],
    assignees: ['ana', 'cleo'],
    dueAt: getDateFromToday(0),
  },
  { title: 'Redirect the old addresses', labels: ['Code', 'SEO'], assignees: ['ben'], dueAt: getDateFromToday(9) },
  { title: 'Choose a newsletter tool', priority: 'low' },
  {
    title: 'Build the contact form',
    description: 'Name, email and a message. Replies go to the studio inbox.',
    column: 'In progress',
    priority: 'urgent',
    labels: ['Code'],
    assignees: ['ben'],
    dueAt: getDateFromToday(-1),
    checklist: { Layout: true, Validation: true, 'Spam filter': false, 'Thank-you page': false },
  },
  { title: 'Retouch the team photos', column: 'Done', labels: ['Design'], assignees: ['cleo'] },
  { title: 'Design the home page', column: 'Done', priority: 'high', labels: ['Design'], assignees: ['cleo'] },
  { title: 'Pick the typefaces', column: 'Done', labels: ['Design'], assignees: ['cleo'] },
  { title: 'Set up hosting', column: 'Done', labels: ['Code'], assignees: ['ben'] },
  {
    title: 'Build the pricing page',
    description: 'Three plans side by side, stacked on phones.',
    column: 'Done',
    priority: 'high',
    labels: ['Code'],
    assignees: ['ben'],
    checklist: { 'Plan cards': true, 'Questions and answers': true },
  },
];

const TRADE_FAIR_TASKS: readonly SampleTask[] = [
  { title: 'Print the brochures', priority: 'high', assignees: ['cleo'], dueAt: getDateFromToday(14) },
  { title: 'Prepare the demo', column: 'In progress', assignees: ['ben'] },
  { title: 'Book the stand', column: 'Done', assignees: ['ana'] },
  { title: 'Book the flights', column: 'Done', assignees: ['ben'] },
];

const getTaskId = (title: string): string => getSampleId(`task:${title}`);

/** Ana creates each task in the first column. Its first assignee, or Ana, then works on it. */
async function addTasks(sample: Sample, boardId: string, tasks: readonly SampleTask[]): Promise<void> {
  for (const { assignees = [], checklist = {}, column, ...fields } of tasks) {
    const id = getTaskId(fields.title);
    const items = Object.keys(checklist).map((text) => ({ id: getSampleId(`checklistItem:${id}:${text}`), text }));
    const assigneeIds = assignees.map((name) => STUDIO_MEMBER_IDS[name]);
    await sample.ana.runCommand('task.create', { ...fields, id, boardId, assigneeIds, checklist: items });

    const assignee = sample[assignees[0] ?? 'ana'];
    if (column) await assignee.runCommand('task.update', { id, column: 'In progress' });
    for (const item of items) {
      if (checklist[item.text]) await assignee.runCommand('checklistItem.update', { id: item.id, done: true });
    }
    if (column === 'Done') await assignee.runCommand('task.update', { id, column });
  }
}

async function loadDecisionInput({ context }: Sample, title: string): Promise<CommandInput<'task.approve'>> {
  const [task] = await createRecordReader(context.database.$client).getMany('task', [getTaskId(title)]);
  if (!task) throw new Error(`sample task ${JSON.stringify(title)} does not exist`);
  return { id: task.id, version: task.version };
}

export async function seedTasks(sample: Sample): Promise<void> {
  const { ana, ben } = sample;
  await addTasks(sample, getPersonalBoardId(ana.id), PERSONAL_TASKS);
  await addTasks(sample, getProjectBoardId(WEBSITE_PROJECT_ID), WEBSITE_TASKS);
  await addTasks(sample, getProjectBoardId(TRADE_FAIR_PROJECT_ID), TRADE_FAIR_TASKS);

  for (const title of ['Design the home page', 'Pick the typefaces', 'Set up hosting']) {
    await ana.runCommand('task.approve', await loadDecisionInput(sample, title));
  }
  await ana.runCommand('task.reject', {
    ...(await loadDecisionInput(sample, 'Retouch the team photos')),
    note: 'The backgrounds do not match yet. Please use the same grey in all of them.',
  });
  await ben.runCommand('comment.create', {
    id: getSampleId('comment:pricing'),
    taskId: getTaskId('Build the pricing page'),
    body: 'It is on the staging site. I used the prices from last week’s meeting.',
  });
}
