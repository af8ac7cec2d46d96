import {bigint, char, timestamp} from 'drizzle-orm/pg-core';

/** Without `name`, the column is named after its property. */
export const timestamptz = (name = '') => timestamp(name, {withTimezone: true, precision: 3});

export const currencyCode = () => char({length: 3});

/** Insertion order. IDs are random and timestamps can be equal, so lists sort and paginate by this column. */
export const sequenceNumber = () => bigint({mode: 'number'}).generatedAlwaysAsIdentity();
