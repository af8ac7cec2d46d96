import {getPeriod} from '@/entities/statement/model/period';

import {buildManualEntry, getLocalTime, TEST_START_TIME} from '../../../../dev/testing/fixtures';
import {buildRows, groupByDay, sumEarnings} from './statementRows';

const WEEK = getPeriod('week', Date.parse(TEST_START_TIME));

function buildStatementOrder(overrides) {
  const order = {id: 'order-1', state: 'delivered', storeName: 'Dijla Grill', fee: 3_000, currency: 'IQD'};
  return {...order, occurredAt: TEST_START_TIME, ...overrides};
}

it('lists orders and manual entries newest first, under a heading for each local day', () => {
  const orders = [
    buildStatementOrder({id: 'at-midnight', occurredAt: getLocalTime('00:00')}),
    buildStatementOrder({id: 'before-midnight', occurredAt: getLocalTime('23:59:59', '2027-01-11')}),
  ];
  const manualEntries = [buildManualEntry({id: 'settlement', occurredAt: getLocalTime('09:00')})];

  const rows = buildRows(groupByDay({orders, manualEntries}, WEEK));

  expect(rows.map(row => row.item?.id ?? row.type)).toEqual([
    'day',
    'settlement',
    'at-midnight',
    'day',
    'before-midnight',
  ]);
});

it("counts only delivered orders in a day's heading", () => {
  const orders = [buildStatementOrder(), buildStatementOrder({id: 'order-2', state: 'cancelled', fee: 0})];

  const [heading] = buildRows(groupByDay({orders, manualEntries: [buildManualEntry()]}, WEEK));

  expect(heading.deliveredCount).toBe(1);
});

it('sums the fees and fee corrections of one currency', () => {
  const items = [
    buildStatementOrder({fee: 3_000}),
    buildStatementOrder({fee: 250, currency: 'USD'}),
    buildManualEntry({kind: 'fee', amount: -500}),
    buildManualEntry({kind: 'settlement', amount: 2_000}),
  ];

  expect(sumEarnings(items, 'IQD')).toBe(2_500);
});
