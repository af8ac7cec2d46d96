import {and, eq, gte, lt, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {ledgerEntries} from '../../db/schema/index.js';
import type {LedgerEntry, Period, StatementTotals} from './schemas.js';

const {amount, currency, isManual, kind, occurredAt} = ledgerEntries;

// Net owed = cash_collected + store_paid - fee - settlement. A positive value is what the courier owes the platform.
const owedAmount = sql`case when ${kind} in ('cash_collected', 'store_paid') then ${amount} else -${amount}::bigint end`;
const balance = sql`sum(${owedAmount})`.mapWith(Number);

export function listBalances(db: Queryable, courierId: string): Promise<{currency: string; netOwed: number}[]> {
  return db
    .select({currency, netOwed: balance})
    .from(ledgerEntries)
    .where(eq(ledgerEntries.courierId, courierId))
    .groupBy(currency)
    .orderBy(currency);
}

/** Returns one element for each currency that has entries in the period or a balance at its end. */
export function listPeriodTotals(db: Queryable, courierId: string, {from, to}: Period): Promise<StatementTotals[]> {
  const isInPeriod = gte(occurredAt, from);
  const sumInPeriod = (value: SQL) => sql`coalesce(sum(${value}) filter (where ${isInPeriod}), 0)`.mapWith(Number);
  const sumKind = (entryKind: LedgerEntry['kind']) =>
    sumInPeriod(sql`case when ${eq(kind, entryKind)} then ${amount} end`);

  return db
    .select({
      currency,
      deliveredCount: sumInPeriod(sql`case when ${kind} = 'fee' and not ${isManual} then 1 end`),
      feeTotal: sumKind('fee'),
      cashCollectedTotal: sumKind('cash_collected'),
      storePaidTotal: sumKind('store_paid'),
      settlementTotal: sumKind('settlement'),
      netOwed: sumInPeriod(owedAmount),
      closingBalance: balance,
    })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.courierId, courierId), lt(occurredAt, to)))
    .groupBy(currency)
    .having(sql`bool_or(${isInPeriod}) or ${balance} <> 0`);
}
