import pick from 'lodash/pick';
import { findProbableDuplicates } from '@/core/settlements/claims';
import { isGroup } from './expenses';
import type { InputSource } from './inputSource';
import type { Generators } from './types';

function pickOwnClaim(source: InputSource, ownField: 'fromId' | 'toId') {
  return source.pickRecord(
    'settlement',
    (settlement) =>
      settlement.status === 'claimed' && settlement[ownField] === source.findOwnMember(settlement.teamId)?.id
  );
}

function pickOtherUser(source: InputSource) {
  return source.pickRecord(
    'membership',
    ({ teamId, userId }) => userId && userId !== source.userId && isGroup(source.view.get('team', teamId))
  );
}

function createOwnClaim(source: InputSource) {
  const { id: toId, teamId } = pickOtherUser(source);
  return { teamId, fromId: source.findOwnMember(teamId)?.id, toId };
}

/** The receiver records a payment that the payer has already claimed. */
function createDuplicateOfClaim(source: InputSource) {
  return pick(pickOwnClaim(source, 'toId'), 'teamId', 'fromId', 'toId', 'amount', 'date');
}

function createArbitraryPayment(source: InputSource) {
  const teamId = source.pickTeam('former', isGroup).id;
  const memberIds = source.listMembers(teamId).map(({ id }) => id);
  const fromId = source.pickItem(memberIds);
  const expenseId = source.random.nextBoolean() ? source.pickOptionalId('expense', teamId) : null;
  return { teamId, fromId, toId: source.pickItem(memberIds.filter((id) => id !== fromId)), expenseId };
}

export const settlementGenerators: Generators = {
  'settlement.create'(source) {
    const createPayment = source.pickItem([createOwnClaim, createDuplicateOfClaim, createArbitraryPayment]);
    return {
      id: source.createId(),
      amount: source.createAmount(),
      date: source.createDate(),
      note: source.createText(),
      ...createPayment(source),
    };
  },
  'settlement.confirm': (source) => ({
    id: pickOwnClaim(source, 'toId').id,
    isSeparatePayment: source.random.nextBoolean(),
  }),
  'settlement.merge': (source) => ({
    id: source.pickItem([...findProbableDuplicates(source.view.listAll('settlement')).keys()]),
  }),
  'settlement.decline': (source) => ({ id: pickOwnClaim(source, 'toId').id }),
  'settlement.withdraw': (source) => ({ id: pickOwnClaim(source, 'fromId').id }),
  'settlement.void': (source) => source.pickIdInput('settlement', ({ status }) => status === 'confirmed'),
  'settlement.remind'(source) {
    const { id, teamId } = pickOtherUser(source);
    return { teamId, memberId: id, amount: source.createAmount() };
  },
};
