import type { InputSource } from './inputSource';
import type { Generators } from './types';

function createGoalFields(source: InputSource) {
  return {
    name: source.createText(),
    target: source.createAmount(),
    currency: source.pickCurrency(),
    deadline: source.createDate(),
  };
}

export const goalGenerators: Generators = {
  'goal.create': (source) => ({ id: source.createId(), ...createGoalFields(source) }),
  'goal.update': (source) => ({ ...source.pickIdInput('goal'), ...source.pickFields(createGoalFields(source)) }),
  'goal.delete': (source) => source.pickIdInput('goal'),
  'contribution.create': (source) => ({
    id: source.createId(),
    goalId: source.pickRecord('goal').id,
    amount: source.createAmount(),
    date: source.createDate(),
    accountId: source.random.nextBoolean(0.8) ? source.pickRecord('account').id : null,
    debitedAmount: source.createAmount(),
  }),
  'contribution.delete': (source) => source.pickIdInput('contribution'),
};
