import { accountTypeSchema } from '@/core/accounts/records';
import { canEditTransaction } from '@/core/accounts/transactions';
import { isAccountUsed } from '@/core/accounts/usage';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

const CLASSIFICATIONS = [
  { kind: 'expense', purpose: 'ordinary' },
  { kind: 'expense', purpose: 'adjustment' },
  { kind: 'income', purpose: 'ordinary' },
  { kind: 'income', purpose: 'refund' },
] as const;

export function createTransferLegs(source: InputSource) {
  const from = source.pickRecord('account');
  const to = source.pickRecord('account', ({ id }) => id !== from.id);
  return {
    fromAccountId: from.id,
    toAccountId: to.id,
    amount: source.createAmount(),
    receivedAmount: from.currency === to.currency ? null : source.createAmount(),
  };
}

function createAccountFields(source: InputSource) {
  return {
    name: source.createText(),
    type: source.pickItem(accountTypeSchema.options),
    currency: source.pickCurrency(),
    openingBalance: source.random.nextInteger(-50_000, 50_000),
    statementDay: source.random.nextInteger(1, 31),
    dueDay: source.random.nextInteger(1, 31),
  };
}

function createTransactionFields(source: InputSource) {
  return {
    accountId: source.pickRecord('account').id,
    amount: source.createAmount(),
    date: source.createDate(),
    note: source.createText(),
    categoryId: source.pickOptionalId('category', null),
  };
}

export const accountGenerators: Generators = {
  'account.create': (source) => ({ id: source.createId(), ...createAccountFields(source) }),
  'account.update': (source) => ({
    ...source.pickIdInput('account'),
    ...source.pickFields({ ...createAccountFields(source), archived: source.random.nextBoolean(0.3) }),
  }),
  'account.delete': (source) => source.pickIdInput('account', ({ id }) => !isAccountUsed(source.view, id)),
  'transaction.create': (source) => ({
    id: source.createId(),
    ...source.pickItem(CLASSIFICATIONS),
    ...createTransactionFields(source),
  }),
  'transaction.update': (source) => ({
    ...source.pickIdInput('transaction', ({ transferPairId }) => transferPairId === null),
    ...source.pickFields({ ...createTransactionFields(source), classification: source.pickItem(CLASSIFICATIONS) }),
  }),
  'transaction.delete': (source) => source.pickIdInput('transaction', canEditTransaction),
  'transaction.restore'(source) {
    const deletion = source.pickRecord(
      'activity',
      ({ entityType, entityId, action }) =>
        entityType === 'transaction' && action === 'deleted' && !source.view.get('transaction', entityId)
    );
    return { id: deletion.entityId };
  },
  'transfer.create': (source) => ({
    id: source.createId(),
    ...createTransferLegs(source),
    date: source.createDate(),
    note: source.createText(),
  }),
  'transfer.update': (source) => ({
    ...source.pickIdInput('transaction', ({ transferPairId }) => transferPairId !== null),
    ...source.pickFields({ legs: createTransferLegs(source), date: source.createDate(), note: source.createText() }),
  }),
};
