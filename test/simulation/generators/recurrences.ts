import { frequencySchema, type Recurrence } from '@/core/recurrences/records';
import { createTransferLegs } from './accounts';
import { createExpenseMoney } from './expenses';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

function createTemplate(source: InputSource, { template, teamId }: Recurrence) {
  switch (template.type) {
    case 'expense':
      return { ...template, money: createExpenseMoney(source, teamId) };
    case 'transaction':
      return { ...template, accountId: source.pickRecord('account').id, amount: source.createAmount() };
    case 'transfer':
      return { ...template, ...createTransferLegs(source) };
  }
}

export const recurrenceGenerators: Generators = {
  'recurrence.create'(source) {
    const entryType = source.pickItem(['expense', 'transaction'] as const);
    return {
      id: source.createId(),
      frequency: source.pickItem(frequencySchema.options),
      entryType,
      entryId: source.pickRecord(entryType, ({ recurrenceId }) => recurrenceId === null).id,
    };
  },
  'recurrence.update'(source) {
    const recurrence = source.pickRecord('recurrence');
    const schedule = { frequency: source.pickItem(frequencySchema.options), nextDate: source.createDate() };
    return { id: recurrence.id, ...source.pickFields({ schedule, template: createTemplate(source, recurrence) }) };
  },
  'recurrence.resume'(source) {
    // Pauses are rare, and resuming a recurrence that another device has resumed is valid too.
    const requiresPause = source.random.nextBoolean();
    const { id } = source.pickRecord('recurrence', ({ pauseReason }) => !requiresPause || pauseReason !== null);
    return { id, fromDate: source.createDate() };
  },
  'recurrence.delete': (source) => source.pickIdInput('recurrence'),
};
