import { canDeleteDebt, canEditDebt, canRemind, canRenameCounterparty, needsSignature } from '@/core/debts/permissions';
import { debtDirectionSchema } from '@/core/debts/records';
import { getRemainingAmount, isOutstanding, type DebtState } from '@/core/debts/status';
import { hashTerms } from '@/core/debts/terms';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

export const isDraft = ({ status }) => status === 'draft';

function createTerms(source: InputSource) {
  return { amount: source.createAmount(), currency: source.pickCurrency(), dueAt: source.createDate() };
}

function pickDebt(source: InputSource, isCandidate: (state: DebtState, userId: string) => boolean) {
  const { view, userId } = source;
  return source.pickRecord('debt', (debt) => {
    const signatures = view.list('debtSignature', 'debtId', debt.id);
    const payments = view.list('debtPayment', 'debtId', debt.id);
    const disputes = view.list('disputeNote', 'debtId', debt.id);
    return isCandidate({ debt, signatures, payments, disputes }, userId);
  });
}

export const debtGenerators: Generators = {
  'debt.create': (source) => ({
    id: source.createId(),
    ...createTerms(source),
    direction: source.pickItem(debtDirectionSchema.options),
    counterpartyName: source.createText(),
    counterpartyEmail: source.random.nextBoolean(0.8) ? 'counterparty@example.com' : null,
  }),
  'debt.activate': (source) => source.pickIdInput('debt', isDraft),
  'debt.update': (source) => ({ ...source.pickIdInput('debt', canEditDebt), terms: createTerms(source) }),
  'debt.rename': (source) => ({
    ...source.pickIdInput('debt', (debt) => canRenameCounterparty(debt, source.userId)),
    counterpartyName: source.createText(),
  }),
  'debt.sign'(source) {
    const debt = pickDebt(source, needsSignature);
    return { id: debt.id, hash: hashTerms(debt) };
  },
  'debt.remind': (source) => ({ id: pickDebt(source, canRemind).id }),
  'debt.delete': (source) => source.pickIdInput('debt', canDeleteDebt),
  'debt.settle'(source) {
    const proof = source.pickRecord(
      'attachment',
      ({ debtId }) => debtId && isOutstanding(source.view.get('debt', debtId))
    );
    return { id: proof.debtId, proofId: proof.id };
  },
  'debt.resolve': (source) => ({
    id: source.pickRecord('disputeNote', ({ authorId, resolvedAt }) => authorId === source.userId && !resolvedAt)
      .debtId,
  }),
  'debtPayment.create'(source) {
    const debt = source.pickRecord('debt', isOutstanding);
    const remainingAmount = getRemainingAmount(debt, source.view.list('debtPayment', 'debtId', debt.id));
    const amount = source.random.nextBoolean(0.2) ? remainingAmount : source.createAmount(remainingAmount);
    return { id: source.createId(), debtId: debt.id, amount, date: source.createDate() };
  },
  'debtPayment.delete': (source) => source.pickIdInput('debtPayment'),
  'disputeNote.create': (source) => ({
    id: source.createId(),
    debtId: source.pickRecord('debt', isOutstanding).id,
    text: source.createText(),
  }),
};
