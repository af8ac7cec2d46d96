import {sql} from 'drizzle-orm';
import {doublePrecision, index, pgTable, uuid} from 'drizzle-orm/pg-core';
import {createSequenceColumn, createTimestampColumn} from './columns.js';
import {couriers} from './couriers.js';
import {orders} from './orders.js';
import {shifts} from './shifts.js';

// The predicate of a partial index, which queries must repeat as a literal.
export const isAlertUnhandled = sql`"emergency_alerts"."acknowledged_at" is null and "emergency_alerts"."escalated_at" is null`;

export const emergencyAlerts = pgTable(
  'emergency_alerts',
  {
    id: uuid().primaryKey(),
    sequence: createSequenceColumn(),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    orderId: uuid().references(() => orders.id),
    lat: doublePrecision(),
    lng: doublePrecision(),
    occurredAt: createTimestampColumn('at').notNull(),
    createdAt: createTimestampColumn().notNull(),
    acknowledgedAt: createTimestampColumn(),
    escalatedAt: createTimestampColumn(),
  },
  table => [
    index('emergency_alerts_unhandled_by_time').on(table.createdAt).where(isAlertUnhandled),
    index('emergency_alerts_by_shift').on(table.shiftId, table.sequence),
    index('emergency_alerts_by_sequence').on(table.sequence),
  ],
);
