import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createCurrencyColumn, createSequenceColumn, createTimestampColumn} from './columns.js';
import {couriers} from './couriers.js';
import {lateSubmissionKind, orderState, vehicle} from './enums.js';
import {shifts} from './shifts.js';
import {zones} from './zones.js';

// Predicates of partial indexes, which queries must repeat as literals.
export const isOrderUnassigned = sql`"orders"."state" = 'offered'`;
export const isOrderInProgress = sql`"orders"."state" in ('accepted', 'heading_to_store', 'at_store', 'picked_up', 'heading_to_customer')`;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    sequence: createSequenceColumn(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    courierId: uuid().references(() => couriers.id),
    shiftId: uuid().references(() => shifts.id),
    storeName: text().notNull(),
    storePhone: text().notNull(),
    storeLat: doublePrecision().notNull(),
    storeLng: doublePrecision().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    customerAddress: text().notNull(),
    customerLat: doublePrecision().notNull(),
    customerLng: doublePrecision().notNull(),
    payStoreAmount: integer().notNull(),
    collectCustomerAmount: integer().notNull(),
    currency: createCurrencyColumn().notNull(),
    fee: integer().notNull(),
    transportMode: vehicle().notNull(),
    state: orderState().notNull().default('offered'),
    proofPhotoKey: text(),
    deliveredAt: createTimestampColumn(),
    reportedUnassignedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('orders_one_in_progress_per_courier').on(table.courierId).where(isOrderInProgress),
    index('orders_unassigned_by_time').on(table.createdAt).where(isOrderUnassigned),
    index('orders_by_shift').on(table.shiftId),
    index('orders_by_state').on(table.state, table.sequence),
    index('orders_by_sequence').on(table.sequence),
    check('orders_delivered_has_proof', sql`${table.state} <> 'delivered' or ${table.proofPhotoKey} is not null`),
    check(
      'orders_accepted_has_courier',
      sql`${table.state} in ('offered', 'cancelled') or ${table.courierId} is not null`,
    ),
    check(
      'orders_amounts_not_negative',
      sql`least(${table.payStoreAmount}, ${table.collectCustomerAmount}, ${table.fee}) >= 0`,
    ),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: createSequenceColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    fromState: orderState().notNull(),
    toState: orderState().notNull(),
    occurredAt: createTimestampColumn('at').notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    distanceToStoreM: integer(),
    isDistanceOverride: boolean().notNull().default(false),
  },
  table => [uniqueIndex('order_events_one_per_state').on(table.orderId, table.toState)],
);

/** A pickup or a proof that first reached the server after its order was cancelled. */
export const lateSubmissions = pgTable(
  'late_submissions',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    kind: lateSubmissionKind().notNull(),
    occurredAt: createTimestampColumn('at').notNull(),
    receivedAt: createTimestampColumn().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    proofPhotoKey: text(),
  },
  table => [primaryKey({columns: [table.orderId, table.kind]})],
);

export type OrderRow = typeof orders.$inferSelect;
export type OrderEventRow = typeof orderEvents.$inferSelect;
export type LateSubmissionRow = typeof lateSubmissions.$inferSelect;
