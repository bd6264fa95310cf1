import { createConversion } from './expenses';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

const isBusiness = ({ kind }) => kind === 'business';

function createProjectFields(source: InputSource) {
  return {
    name: source.createText(),
    budgetLimit: source.createAmount(200_000),
    requireApproval: source.random.nextBoolean(0.8),
  };
}

function createExpenseFields(source: InputSource, teamId: string) {
  return {
    projectId: source.pickOptionalId('project', teamId),
    money: createConversion(source, teamId),
    payerId: source.pickItem(source.listCurrentMemberIds(teamId)),
    categoryId: source.pickOptionalId('category', teamId),
    date: source.createDate(),
    note: source.createText(),
  };
}

function pickPendingExpense(source: InputSource) {
  const { id, version } = source.pickRecord('businessExpense', ({ approvalStatus }) => approvalStatus === 'pending');
  return { id, version };
}

export const businessGenerators: Generators = {
  'project.create': (source) => ({
    id: source.createId(),
    teamId: source.pickTeam('manager', isBusiness).id,
    ...createProjectFields(source),
  }),
  'project.update': (source) => ({
    ...source.pickIdInput('project'),
    ...source.pickFields(createProjectFields(source)),
  }),
  'businessExpense.create'(source) {
    const teamId = source.pickTeam('member', isBusiness).id;
    return { id: source.createId(), teamId, ...createExpenseFields(source, teamId) };
  },
  'businessExpense.update'(source) {
    const { id, teamId } = source.pickRecord('businessExpense');
    return { id, ...source.pickFields(createExpenseFields(source, teamId)) };
  },
  'businessExpense.delete': (source) => source.pickIdInput('businessExpense'),
  'businessExpense.approve': pickPendingExpense,
  'businessExpense.reject': (source) => ({ ...pickPendingExpense(source), note: source.createText() }),
  'businessExpense.resubmit': (source) =>
    source.pickIdInput('businessExpense', ({ approvalStatus }) => approvalStatus === 'rejected'),
};
