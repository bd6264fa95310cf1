import Big from 'big.js';
import isMatch from 'lodash/isMatch';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getBalances } from '@/core/balances/balances';
import { getCashTransactionId } from '@/core/investments/tradeCommands';
import type { RecordView } from '@/core/records/memoryDatabase';

const getCurrency = (view: RecordView, { accountId }) => view.get('account', accountId).currency;
const listTransactions = (view: RecordView, purpose: string) =>
  view.listAll('transaction').filter((transaction) => transaction.purpose === purpose);

function* checkGroups(view: RecordView) {
  for (const { id, teamId, amount, currency, groupAmount, shares, paidAmounts } of view.listAll('expense')) {
    if (sumBy(shares, 'amount') !== groupAmount) yield `shares of expense ${id} do not sum to groupAmount`;
    if (sumBy(paidAmounts, 'amount') !== groupAmount) yield `paidAmounts of expense ${id} do not sum to groupAmount`;
    if (currency === view.get('team', teamId).currency && Math.abs(groupAmount) !== amount)
      yield `groupAmount of expense ${id} differs from its amount in the same currency`;
  }
  for (const { id } of view.listAll('team')) {
    const balances = getBalances(view, id);
    const total = sumBy(view.list('membership', 'teamId', id), (member) => balances.get(member.id) ?? 0);
    if (total !== 0) yield `balances of team ${id} sum to ${total}`;
  }
}

function* checkTransfers(view: RecordView) {
  for (const leg of listTransactions(view, 'transfer')) {
    const { id, date, note } = leg;
    const otherLeg = view.get('transaction', leg.transferPairId);
    const kind = leg.kind === 'transfer_in' ? 'transfer_out' : 'transfer_in';
    if (!isMatch(otherLeg, { transferPairId: id, kind, date, note }) || otherLeg.accountId === leg.accountId)
      yield `transfer leg ${id} has no matching leg in another account`;
    else if (getCurrency(view, leg) === getCurrency(view, otherLeg) && leg.amount !== otherLeg.amount)
      yield `the legs of transfer ${id} have different amounts in the same currency`;
  }
}

function* checkGoals(view: RecordView) {
  const contributions = view.listAll('contribution').filter(({ transactionId }) => transactionId !== null);
  for (const { id, goalId, transactionId, amount, date } of contributions) {
    const transaction = view.get('transaction', transactionId);
    if (!isMatch(transaction, { purpose: 'goal', kind: 'expense', linkedId: id, date }))
      yield `contribution ${id} has no matching transaction`;
    else if (getCurrency(view, transaction) === view.get('goal', goalId).currency && transaction.amount !== amount)
      yield `contribution ${id} and its transaction have different amounts in the same currency`;
  }
  if (listTransactions(view, 'goal').length > contributions.length) yield 'a goal transaction has no contribution';
}

function* checkTrades(view: RecordView) {
  const cashTrades = view.listAll('trade').filter(({ usesCash, amount }) => usesCash && amount > 0);
  for (const { id, holdingId, side, amount, date } of cashTrades) {
    const { accountId } = view.get('holding', holdingId);
    const expected = { purpose: 'trade', kind: side === 'buy' ? 'expense' : 'income', accountId, amount, date };
    if (!isMatch(view.get('transaction', getCashTransactionId(id)), expected))
      yield `trade ${id} has no matching transaction`;
  }
  if (listTransactions(view, 'trade').length > cashTrades.length) yield 'a trade transaction has no trade';
}

function* checkHoldings(view: RecordView) {
  for (const holding of view.listAll('holding')) {
    let heldQuantity = new Big(holding.quantity);
    for (const { side, quantity, date } of sortBy(view.list('trade', 'holdingId', holding.id), 'date', 'sequence')) {
      heldQuantity = side === 'buy' ? heldQuantity.plus(quantity) : heldQuantity.minus(quantity);
      if (heldQuantity.lt(0)) yield `holding ${holding.id} has quantity ${heldQuantity} on ${date}`;
    }
  }
}

function* checkDebts(view: RecordView) {
  for (const { id, amount } of view.listAll('debt')) {
    const paidAmount = sumBy(view.list('debtPayment', 'debtId', id), 'amount');
    if (paidAmount > amount) yield `debt ${id} of ${amount} has payments of ${paidAmount}`;
  }
}

/** Yields each amount in the server's records that does not add up. */
export function* checkMoney(view: RecordView) {
  for (const check of [checkGroups, checkTransfers, checkGoals, checkTrades, checkHoldings, checkDebts])
    yield* check(view);
}
