import {bigint, bigserial, customType, integer, pgTable, primaryKey, text, uuid, varchar} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from './columns.js';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** Distinguishes a repeated back-office creation from a reused ID, also after the resource has changed. */
export const creationRequests = pgTable(
  'creation_requests',
  {
    resourceType: text({enum: ['zone', 'courier', 'shift', 'order', 'ledger_entry']}).notNull(),
    resourceId: uuid().notNull(),
    bodyHash: text().notNull(),
  },
  table => [primaryKey({columns: [table.resourceType, table.resourceId]})],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});

/** The Socket.IO PostgreSQL adapter defines this table, for messages that exceed the size limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: createTimestampColumn().defaultNow(),
  payload: bytea(),
});
