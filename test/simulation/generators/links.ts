import { isStandalone } from '@/core/accounts/transactions';
import { findUserPayment } from '@/core/links/lookup';
import { isLinkedToGroup } from '@/core/links/payments';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

function pickTarget(source: InputSource) {
  const targetType = source.pickItem(['expense', 'settlement'] as const);
  const target = source.pickRecord(targetType, (record) => findUserPayment(source.view, record, source.userId));
  return { targetType, targetId: target.id };
}

export const linkGenerators: Generators = {
  'link.save': (source) => ({
    ...pickTarget(source),
    accountId: source.pickRecord('account').id,
    amount: source.pickItem([null, source.createAmount()]),
  }),
  'link.attach': (source) => ({ ...pickTarget(source), ...source.pickIdInput('transaction', isStandalone) }),
  'link.detach': (source) => source.pickIdInput('transaction', isLinkedToGroup),
};
