import fc from 'fast-check';
import sum from 'lodash/sum';
import { createGroupScenario } from '@/test/support/groupScenario';
import { getBalances, loadBalances } from './balances';
import { explainBalance } from './explainBalance';

const NAMES = ['A', 'B', 'C', 'D', 'E'];
const RUN_OPTIONS = { numRuns: 40 };

const amountArbitrary = fc.integer({ min: 100, max: 1_000_000 });
const nameArbitrary = fc.constantFrom(...NAMES);
const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      paidBy: fc.dictionary(nameArbitrary, amountArbitrary, { minKeys: 1, maxKeys: 2 }),
      split: fc.dictionary(nameArbitrary, fc.integer({ min: 1, max: 7 }), { minKeys: 1 }),
      isRefund: fc.boolean(),
      isForeign: fc.boolean(),
      isDeleted: fc.constantFrom(false, false, false, true),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      parties: fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 2 }),
      amount: amountArbitrary,
    }),
  }
);

async function playHistory(steps) {
  const scenario = await createGroupScenario(NAMES);
  // Reading the balances first makes the projections follow every step incrementally.
  scenario.getBalances();
  for (const { parties, amount, isForeign, isDeleted, ...fields } of steps) {
    if (parties) {
      await scenario.recordPayment(...parties, amount);
      continue;
    }
    const conversion = isForeign ? { currency: 'JPY', rate: '0.00673' } : {};
    const id = await scenario.addExpense({
      ...fields,
      ...conversion,
      amount: sum(Object.values(fields.paidBy)),
      splitMode: 'weights',
    });
    if (isDeleted) await scenario.users.A.runCommand('expense.delete', { id });
  }
  return scenario;
}

function checkHistories(assertProperty) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 15 }),
    fc.nat(),
    async (steps, randomNumber) => {
      await assertProperty(await playHistory(steps), randomNumber);
    }
  );
  return fc.assert(property, RUN_OPTIONS);
}

test('balances sum to zero', () =>
  checkHistories((scenario) => expect(sum(Object.values(scenario.getBalances()))).toBe(0)));

test('incrementally maintained balances equal a full recomputation', () =>
  checkHistories(async ({ server, view, group }) =>
    expect(getBalances(view, group.id)).toEqual(await loadBalances(server.database.reader, group.id))
  ));

test("a member's direct debts sum to what they owe", () =>
  checkHistories(({ view, group }) => {
    for (const memberId of Object.values(group.memberIds)) {
      expect(
        sum([...explainBalance(view, group.id, memberId).directDebts.values()]) +
          (getBalances(view, group.id).get(memberId) ?? 0)
      ).toBe(0);
    }
  }));

test('paying the plan ends at zero with every share paid', () =>
  checkHistories(async (scenario) => {
    for (const line of scenario.getPlan()) await scenario.recordPayment(...line);
    expect(scenario.getBalances()).toEqual({});
    for (const { id } of scenario.view.listAll('expense'))
      for (const name of NAMES) expect(scenario.getShareStatus(id, name)).toBe('paid');
  }));

test('paying one line, wholly or partly, leaves the others alone', () =>
  checkHistories(async (scenario, randomNumber) => {
    const plan = scenario.getPlan();
    fc.pre(plan.length > 0);
    const lineIndex = randomNumber % plan.length;
    const [from, to, owedAmount] = plan[lineIndex];
    const paidAmount = randomNumber % 2 === 0 ? owedAmount : 1 + (randomNumber % owedAmount);

    await scenario.recordPayment(from, to, paidAmount);

    expect(scenario.getPlan()).toEqual(
      plan.with(lineIndex, [from, to, owedAmount - paidAmount]).filter(([, , amount]) => amount > 0)
    );
  }));
