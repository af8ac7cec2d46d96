import {bigint, char, timestamp} from 'drizzle-orm/pg-core';

/** Without `name`, the column is named after its property. */
export const createTimestampColumn = (name = '') => timestamp(name, {withTimezone: true, precision: 3});

export const createCurrencyColumn = () => char({length: 3});

/** Insertion order. IDs are random and timestamps can be equal, so lists sort and paginate by this column. */
export const createSequenceColumn = () => bigint({mode: 'number'}).generatedAlwaysAsIdentity();
