import { canBeAssigned } from '@/core/tasks/access';
import { taskPrioritySchema, type Board } from '@/core/tasks/records';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

function createTaskFields(source: InputSource, { columns, teamId }: Board) {
  const assignees = teamId ? source.pickItems(source.listMembers(teamId).filter(canBeAssigned)) : [];
  return {
    title: source.createText(),
    column: source.pickItem(columns),
    priority: source.pickItem(taskPrioritySchema.options),
    labels: source.pickItems(['Home', 'Design', 'Tax']),
    assigneeIds: assignees.map(({ id }) => id),
    dueAt: source.createDate(),
    remindAt: source.pickItem([null, Date.parse(source.createDate())]),
  };
}

function createChecklistItem(source: InputSource) {
  return { id: source.createId(), text: source.createText() };
}

function pickSubmittedTask(source: InputSource) {
  const { id, version } = source.pickRecord('task', ({ status }) => status === 'submitted');
  return { id, version };
}

export const taskGenerators: Generators = {
  'task.create'(source) {
    const board = source.pickRecord('board');
    return {
      id: source.createId(),
      boardId: board.id,
      ...createTaskFields(source, board),
      checklist: [createChecklistItem(source)],
    };
  },
  'task.update'(source) {
    const { id, boardId } = source.pickRecord('task');
    return { id, ...source.pickFields(createTaskFields(source, source.view.get('board', boardId))) };
  },
  'task.delete': (source) => source.pickIdInput('task'),
  'task.approve': pickSubmittedTask,
  'task.reject': (source) => ({ ...pickSubmittedTask(source), note: source.createText() }),
  'checklistItem.create': (source) => ({ ...createChecklistItem(source), taskId: source.pickRecord('task').id }),
  'checklistItem.update': (source) => ({
    ...source.pickIdInput('checklistItem'),
    ...source.pickFields({ text: source.createText(), done: source.random.nextBoolean() }),
  }),
  'checklistItem.delete': (source) => source.pickIdInput('checklistItem'),
  'comment.create': (source) => ({
    id: source.createId(),
    taskId: source.pickRecord('task').id,
    body: source.createText(),
  }),
};
