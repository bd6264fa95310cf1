import { randomUUID } from 'node:crypto';
import { sendDebt } from '@/core/debts/sendDebt';
import { hashTerms } from '@/core/debts/terms';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { getDateFromToday, getSampleId, type Sample, type SampleUser } from './sampleUser';

interface SharedDebt {
  id: string;
  lender: SampleUser;
  borrower: SampleUser;
  counterpartyName: string;
  amount: number;
  dueAt: string;
  signers: SampleUser[];
}

async function createSharedDebt(
  { context }: Sample,
  { lender, borrower, signers, ...fields }: SharedDebt
): Promise<void> {
  const { id } = fields;
  const { email } = borrower;
  await lender.runCommand('debt.create', { ...fields, direction: 'lent', currency: 'USD', counterpartyEmail: email });
  const debt = await runServerCommand(context.database, { actorId: lender.id }, (commandContext) =>
    sendDebt(commandContext, { id, email }, borrower.id)
  );
  for (const signer of signers) await signer.runCommand('debt.sign', { id, hash: hashTerms(debt) });
}

function recordPayment(user: SampleUser, debtId: string, amount: number, dayOffset: number): Promise<void> {
  return user.runCommand('debtPayment.create', { id: randomUUID(), debtId, amount, date: getDateFromToday(dayOffset) });
}

export async function seedDebts(sample: Sample): Promise<void> {
  const { ana, ben, cleo } = sample;

  const signedId = getSampleId('debt:signed');
  await createSharedDebt(sample, {
    id: signedId,
    lender: ana,
    borrower: ben,
    counterpartyName: 'Ben',
    amount: 60_000,
    dueAt: getDateFromToday(45),
    signers: [ana, ben],
  });
  await recordPayment(ana, signedId, 15_000, -34);
  await recordPayment(ben, signedId, 10_000, -4);

  await createSharedDebt(sample, {
    id: getSampleId('debt:unsigned'),
    lender: cleo,
    borrower: ana,
    counterpartyName: 'Ana',
    amount: 12_000,
    dueAt: getDateFromToday(20),
    signers: [cleo],
  });

  const nameOnlyId = getSampleId('debt:nameOnly');
  await ana.runCommand('debt.create', {
    id: nameOnlyId,
    direction: 'borrowed',
    counterpartyName: 'Aunt Rosa',
    amount: 150_000,
    currency: 'USD',
  });
  await recordPayment(ana, nameOnlyId, 50_000, -12);

  const settledId = getSampleId('debt:settled');
  await ana.runCommand('debt.create', {
    id: settledId,
    direction: 'lent',
    counterpartyName: 'Marco',
    amount: 4_000,
    currency: 'USD',
  });
  await recordPayment(ana, settledId, 4_000, -9);
}
