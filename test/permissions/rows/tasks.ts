import { randomUUID } from 'node:crypto';
import { getPersonalBoardId, getProjectBoardId } from '@/core/tasks/boards';
import { addOpenTask } from '@/test/support/business';
import { addPersonalTask, buildChecklist } from '@/test/support/tasks';
import { createBusiness, DATE } from '../fixture';
import { MANAGERS, OWNER, WRITERS } from '../roles';

const TASK = {
  title: 'Print flyers',
  description: 'Both sides',
  column: 'In progress',
  priority: 'high',
  labels: ['print'],
  dueAt: DATE,
  remindAt: Date.parse(DATE),
};

/** `createBoard` returns the board's id and who can be assigned to its tasks. */
const BOARDS = [
  {
    variant: 'project board',
    editors: WRITERS,
    async createBoard(fixture) {
      const { project, team } = await createBusiness(fixture);
      return { boardId: getProjectBoardId(project.id), assigneeIds: [team.memberIds.member] };
    },
  },
  {
    variant: 'personal board',
    editors: OWNER,
    createBoard: ({ owner }) => ({ boardId: getPersonalBoardId(owner.id), assigneeIds: [] }),
  },
];

const editRows = BOARDS.flatMap(({ variant, editors, createBoard }) => {
  /** Adds a task of the owner, with one checklist item. */
  async function createTask(fixture) {
    const { boardId, assigneeIds } = await createBoard(fixture);
    const task = { id: randomUUID(), boardId, title: 'Write copy', checklist: buildChecklist('Draft') };
    await fixture.owner.runCommand('task.create', task);
    return { taskId: task.id, itemId: task.checklist[0].id, assigneeIds };
  }

  const inputBuilders = {
    async 'task.create'(fixture) {
      return { id: randomUUID(), ...(await createBoard(fixture)), ...TASK, checklist: buildChecklist('Draft') };
    },
    async 'task.update'(fixture) {
      const { taskId, assigneeIds } = await createTask(fixture);
      return { id: taskId, ...TASK, assigneeIds };
    },
    async 'checklistItem.create'(fixture) {
      return { id: randomUUID(), taskId: (await createTask(fixture)).taskId, text: 'Proofread' };
    },
    'checklistItem.update': async (fixture) => ({
      id: (await createTask(fixture)).itemId,
      text: 'Outline',
      done: true,
    }),
    'checklistItem.delete': async (fixture) => ({ id: (await createTask(fixture)).itemId }),
    'comment.create': async (fixture) => ({
      id: randomUUID(),
      taskId: (await createTask(fixture)).taskId,
      body: 'On it',
    }),
  };
  return Object.entries(inputBuilders).map(([operation, buildInput]) => ({
    operation,
    variant,
    allowed: editors,
    buildInput,
  }));
});

const createSubmittedTask = async (fixture) => addOpenTask(await createBusiness(fixture), { column: 'Done' });

export const taskRows = [
  ...editRows,
  {
    operation: 'task.delete',
    variant: 'created by the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await addOpenTask(await createBusiness(fixture)) }),
  },
  {
    operation: 'task.delete',
    variant: 'created by the owner',
    allowed: MANAGERS,
    async buildInput(fixture) {
      const { project } = await createBusiness(fixture);
      return { id: await addOpenTask({ project, member: fixture.owner }) };
    },
  },
  {
    operation: 'task.delete',
    variant: 'personal board',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await addPersonalTask(owner) }),
  },
  {
    operation: 'task.approve',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createSubmittedTask(fixture), version: 1 }),
  },
  {
    operation: 'task.reject',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createSubmittedTask(fixture), version: 1, note: 'Too long' }),
  },
];
