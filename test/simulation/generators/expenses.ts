import { splitModeSchema, type SplitMode } from '@/core/expenses/records';
import { allocate } from '@/core/money';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

const RATES = ['0.0067', '0.92', '1.0837', '151.2'];

export const isGroup = ({ kind }) => kind !== 'business';
const isDeleted = ({ deletedAt }) => deletedAt !== null;

/** Returns an amount with the rate or the charged amount that the currency of the team requires. */
export function createConversion(source: InputSource, teamId: string) {
  const money = { amount: source.createAmount(), currency: source.pickCurrency() };
  if (money.currency === source.view.get('team', teamId).currency) return money;
  return source.random.nextBoolean()
    ? { ...money, rate: source.pickItem(RATES) }
    : { ...money, chargedAmount: source.createAmount() };
}

function allocateToRandomMembers(source: InputSource, teamId: string, total: number) {
  const memberIds = source.pickItems(source.listCurrentMemberIds(teamId));
  const amounts = allocate(
    total,
    memberIds.map(() => source.createAmount(5))
  );
  return memberIds.map((memberId, index) => ({ memberId, amount: amounts[index] }));
}

export function createExpenseMoney(source: InputSource, teamId: string) {
  const conversion = createConversion(source, teamId);
  const splitMode: SplitMode = source.pickItem(splitModeSchema.options);
  const parts = allocateToRandomMembers(source, teamId, splitMode === 'exact' ? conversion.amount : 100);
  return {
    ...conversion,
    isRefund: source.random.nextBoolean(0.1),
    payers: allocateToRandomMembers(source, teamId, conversion.amount),
    splitMode,
    participants: parts.map(({ memberId, amount }) => ({
      memberId,
      value: splitMode === 'equal' ? '1' : String(amount),
    })),
  };
}

export const expenseGenerators: Generators = {
  'expense.create'(source) {
    const teamId = source.pickTeam('member', isGroup).id;
    return {
      id: source.createId(),
      teamId,
      money: createExpenseMoney(source, teamId),
      date: source.createDate(),
      note: source.createText(),
      categoryId: source.pickOptionalId('category', teamId),
    };
  },
  'expense.update'(source) {
    const { id, teamId } = source.pickRecord('expense', (expense) => !isDeleted(expense));
    return {
      id,
      ...source.pickFields({
        money: createExpenseMoney(source, teamId),
        date: source.createDate(),
        note: source.createText(),
        categoryId: source.pickOptionalId('category', teamId),
      }),
    };
  },
  'expense.delete': (source) => source.pickIdInput('expense', (expense) => !isDeleted(expense)),
  'expense.restore': (source) => source.pickIdInput('expense', isDeleted),
};
