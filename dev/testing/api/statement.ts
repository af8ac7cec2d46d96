import {hasPickupEvent} from '@/entities/order/model/orderRules';
import type {
  GetStatementParams,
  LedgerEntryKind,
  ManualEntry,
  Order,
  Statement,
  StatementOrder,
  StatementTotals,
} from '@/shared/api/generated';

import type {FakeAccount} from './account';
import type {RouteRequest} from './route';

type LedgerEntry = Omit<ManualEntry, 'id' | 'note'>;

function hasLedgerEntries(order: Order): boolean {
  return order.state === 'delivered' || (order.state === 'cancelled' && hasPickupEvent(order));
}

function summarizeOrder({id, state, storeName, fee, currency, hasProof, events}: Order): StatementOrder {
  const occurredAt = events.at(-1)?.occurredAt ?? '';
  return {id, state, storeName, occurredAt, fee: state === 'delivered' ? fee : 0, currency, hasProof};
}

function listOrderEntries(order: Order): LedgerEntry[] {
  const {currency, occurredAt} = summarizeOrder(order);
  const entries: LedgerEntry[] = [
    {kind: 'store_paid', amount: -order.payStoreAmount, currency, occurredAt},
    {kind: 'cash_collected', amount: order.collectCustomerAmount, currency, occurredAt},
    {kind: 'fee', amount: order.fee, currency, occurredAt},
  ];
  return entries.filter(entry => order.state === 'delivered' || entry.kind === 'store_paid');
}

function filterByRange<Item extends {occurredAt: string}>(items: Item[], {from, to}: GetStatementParams): Item[] {
  return items.filter(({occurredAt}) => from <= occurredAt && occurredAt < to);
}

function listOrders(account: FakeAccount, range: GetStatementParams): StatementOrder[] {
  return filterByRange(account.orders.filter(hasLedgerEntries).map(summarizeOrder), range);
}

function sumEntries(entries: LedgerEntry[], ...kinds: LedgerEntryKind[]): number {
  return entries.filter(entry => kinds.includes(entry.kind)).reduce((total, entry) => total + entry.amount, 0);
}

function computeNetOwed(entries: LedgerEntry[]): number {
  return sumEntries(entries, 'cash_collected', 'store_paid') - sumEntries(entries, 'fee', 'settlement');
}

export function computeTotals(account: FakeAccount, range: GetStatementParams): StatementTotals[] {
  const orderEntries = account.orders.filter(hasLedgerEntries).flatMap(listOrderEntries);
  const ledger = [...orderEntries, ...account.manualEntries].filter(entry => entry.occurredAt < range.to);
  const deliveredOrders = listOrders(account, range).filter(order => order.state === 'delivered');

  return [...new Set(ledger.map(entry => entry.currency))].map(currency => {
    const allEntries = ledger.filter(entry => entry.currency === currency);
    const periodEntries = filterByRange(allEntries, range);
    return {
      currency,
      deliveredCount: deliveredOrders.filter(order => order.currency === currency).length,
      feeTotal: sumEntries(periodEntries, 'fee'),
      cashCollectedTotal: sumEntries(periodEntries, 'cash_collected'),
      storePaidTotal: sumEntries(periodEntries, 'store_paid'),
      settlementTotal: sumEntries(periodEntries, 'settlement'),
      netOwed: computeNetOwed(periodEntries),
      closingBalance: computeNetOwed(allEntries),
    };
  });
}

export function getStatement({account, body: range}: RouteRequest<GetStatementParams>): Statement {
  return {
    totals: computeTotals(account, range),
    orders: listOrders(account, range),
    manualEntries: filterByRange(account.manualEntries, range),
  };
}
