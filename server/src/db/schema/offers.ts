import {sql} from 'drizzle-orm';
import {index, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from './columns.js';
import {couriers} from './couriers.js';
import {declineReason, offerResponse} from './enums.js';
import {orders} from './orders.js';

// The predicate of a partial index, which queries must repeat as a literal.
export const isOfferPending = sql`"offers"."response" = 'pending'`;

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    expiresAt: createTimestampColumn().notNull(),
    response: offerResponse().notNull().default('pending'),
    declineReason: declineReason(),
    declineNote: text(),
  },
  table => [
    uniqueIndex('offers_one_pending_per_courier_and_order').on(table.courierId, table.orderId).where(isOfferPending),
    index('offers_by_order').on(table.orderId, table.courierId),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
