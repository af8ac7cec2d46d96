import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createSequenceColumn, createTimestampColumn} from './columns.js';
import {courierStatus, navigationApp, vehicle} from './enums.js';

export const couriers = pgTable(
  'couriers',
  {
    id: uuid().primaryKey(),
    sequence: createSequenceColumn(),
    authUserId: text()
      .notNull()
      .unique('couriers_auth_user_id_unique')
      .default(sql`gen_random_uuid()::text`),
    fullName: text().notNull(),
    phone: text().notNull().unique(),
    vehicle: vehicle().notNull(),
    status: courierStatus().notNull().default('active'),
    preferredNav: navigationApp().notNull().default('google'),
    pushToken: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index('couriers_by_sequence').on(table.sequence)],
);

export const sessions = pgTable('sessions', {
  authUserId: text()
    .primaryKey()
    .references(() => couriers.authUserId),
  tokenHash: text().notNull().unique('sessions_token_hash_unique'),
  expiresAt: createTimestampColumn().notNull(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    codeHmac: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index('sign_in_codes_by_courier').on(table.courierId)],
);

export type CourierRow = typeof couriers.$inferSelect;
