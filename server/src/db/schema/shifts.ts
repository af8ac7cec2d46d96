import {sql} from 'drizzle-orm';
import {check, date, doublePrecision, index, pgTable, primaryKey, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {createSequenceColumn, createTimestampColumn} from './columns.js';
import {couriers} from './couriers.js';
import {shiftState} from './enums.js';

// PostgreSQL uses a partial index only when the query has its predicate as a literal, so both share these conditions.
export const isShiftScheduled = sql`"shifts"."state" = 'scheduled'`;
export const isShiftActive = sql`"shifts"."state" = 'active'`;
export const isShiftRunning = sql`"shifts"."state" in ('active', 'on_break')`;

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    sequence: createSequenceColumn(),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    date: date().notNull(),
    plannedStart: createTimestampColumn().notNull(),
    plannedEnd: createTimestampColumn().notNull(),
    zoneIds: uuid().array().notNull(),
    state: shiftState().notNull().default('scheduled'),
    actualStart: createTimestampColumn(),
    actualEnd: createTimestampColumn(),
  },
  table => [
    uniqueIndex('shifts_one_running_per_courier').on(table.courierId).where(isShiftRunning),
    index('shifts_scheduled_by_courier').on(table.courierId).where(isShiftScheduled),
    index('shifts_active_by_zone').using('gin', table.zoneIds).with({fastupdate: false}).where(isShiftActive),
    index('shifts_by_courier').on(table.courierId, table.sequence),
    index('shifts_by_date').on(table.date, table.courierId),
    index('shifts_by_sequence').on(table.sequence),
    check('shifts_end_after_start', sql`${table.plannedEnd} > ${table.plannedStart}`),
  ],
);

export const breaks = pgTable(
  'breaks',
  {
    id: uuid().primaryKey().defaultRandom(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    startedAt: createTimestampColumn().notNull(),
    endedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('breaks_one_open_per_shift')
      .on(table.shiftId)
      .where(sql`${table.endedAt} is null`),
    index('breaks_by_shift').on(table.shiftId),
  ],
);

export const locationPings = pgTable(
  'location_pings',
  {
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    // A foreign key would need a third index on the largest table. Only shifts that have no pings can be deleted.
    shiftId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    occurredAt: createTimestampColumn('at').notNull(),
  },
  table => [
    primaryKey({columns: [table.courierId, table.occurredAt]}),
    index('location_pings_by_time').on(table.occurredAt),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
