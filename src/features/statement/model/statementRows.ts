import {containsInstant, listDays, type Period} from '@/entities/statement/model/period';
import type {ManualEntry, Statement, StatementOrder} from '@/shared/api/generated';

export type StatementItem = StatementOrder | ManualEntry;

export type StatementRow =
  | {type: 'day'; key: string; dayStart: number; deliveredCount: number}
  | {type: 'item'; key: string; item: StatementItem; isFirstOfDay: boolean; isLastOfDay: boolean};

export interface StatementDay {
  period: Period;
  /** Newest first. */
  items: StatementItem[];
}

export function isOrderItem(item: StatementItem): item is StatementOrder {
  return 'storeName' in item;
}

/** Returns every day of `period` in calendar order, empty days included. */
export function groupByDay({orders, manualEntries}: Statement, period: Period): StatementDay[] {
  const timedItems = [...orders, ...manualEntries]
    .map(item => ({item, instant: Date.parse(item.occurredAt)}))
    .sort((first, second) => second.instant - first.instant);

  return listDays(period).map(day => ({
    period: day,
    items: timedItems.filter(({instant}) => containsInstant(day, instant)).map(({item}) => item),
  }));
}

/** Includes fee corrections, so that the days add up to the period's earnings. */
export function sumEarnings(items: StatementItem[], currency: string): number {
  return items.filter(item => item.currency === currency).reduce((total, item) => total + getEarnedAmount(item), 0);
}

function getEarnedAmount(item: StatementItem): number {
  if (isOrderItem(item)) {
    return item.fee;
  }
  return item.kind === 'fee' ? item.amount : 0;
}

/** Flattens the days into list rows, newest first. A single day needs no heading. */
export function buildRows(days: StatementDay[]): StatementRow[] {
  const rows = days
    .filter(day => day.items.length > 0)
    .reverse()
    .flatMap(buildDayRows);
  return days.length > 1 ? rows : rows.filter(row => row.type === 'item');
}

function buildDayRows({period, items}: StatementDay): StatementRow[] {
  const deliveredCount = items.filter(item => isOrderItem(item) && item.state === 'delivered').length;
  const itemRows = items.map((item, index): StatementRow => ({
    type: 'item',
    key: item.id,
    item,
    isFirstOfDay: index === 0,
    isLastOfDay: index === items.length - 1,
  }));
  return [{type: 'day', key: String(period.start), dayStart: period.start, deliveredCount}, ...itemRows];
}
