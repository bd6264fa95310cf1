import { randomUUID } from 'node:crypto';
import { sendDebt } from '@/core/debts/sendDebt';
import { hashTerms } from '@/core/debts/terms';
import { HttpUser } from './httpUser';

export const DEFAULT_TERMS = { amount: 50_000, currency: 'USD', dueAt: null };

/** Creates a debt that `creator` lent to a name-only counterparty, unless `fields` says otherwise. Returns its id. */
export async function createDebt(creator, fields = {}) {
  const input = { id: randomUUID(), direction: 'lent', counterpartyName: 'Rosa', ...DEFAULT_TERMS, ...fields };
  await creator.runCommand('debt.create', input);
  return input.id;
}

/** The in-memory equivalent of `POST /debts/send`. */
export function sendDebtInMemory(server, senderId, request) {
  const recipient = server.view.listAll('user').find(({ email }) => email === request.email);
  return server.runServerCommand(senderId, (context) => sendDebt(context, request, recipient?.id));
}

export function createDraftDebt(creator, counterparty, fields = {}) {
  return createDebt(creator, { counterpartyName: counterparty.name, counterpartyEmail: counterparty.email, ...fields });
}

/** Returns the id of a debt that awaits both signatures. */
export async function createSentDebt(creator, counterparty, fields = {}) {
  const request = { id: await createDraftDebt(creator, counterparty, fields), email: counterparty.email };
  if (creator instanceof HttpUser) await creator.requestJson('/debts/send', request);
  else await sendDebtInMemory(creator.server, creator.id, request);
  return request.id;
}

export async function signDebt(user, id) {
  await user.runCommand('debt.sign', { id, hash: hashTerms((await user.pullView()).get('debt', id)) });
}

/** Returns the id of an active debt that both parties signed. */
export async function createSignedDebt(creator, counterparty, fields = {}) {
  const id = await createSentDebt(creator, counterparty, fields);
  await signDebt(creator, id);
  await signDebt(counterparty, id);
  return id;
}

export function tryEditTerms(user, id, terms, mutationFields = {}) {
  return user.tryCommand('debt.update', { id, terms: { ...DEFAULT_TERMS, ...terms } }, mutationFields);
}

export function buildDebtPayment(debtId, amount) {
  return { id: randomUUID(), debtId, amount, date: '2026-08-01' };
}

/** Returns the new payment's id. */
export async function addDebtPayment(user, debtId, amount) {
  const input = buildDebtPayment(debtId, amount);
  await user.runCommand('debtPayment.create', input);
  return input.id;
}

export function addDisputeNote(user, debtId, text = 'The amount is wrong') {
  return user.runCommand('disputeNote.create', { id: randomUUID(), debtId, text });
}
