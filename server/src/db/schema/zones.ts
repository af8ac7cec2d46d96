import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createSequenceColumn} from './columns.js';

type LinearRing = number[][];
type ZonePolygon = {type: 'Polygon'; coordinates: LinearRing[]} | {type: 'MultiPolygon'; coordinates: LinearRing[][]};

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey(),
    sequence: createSequenceColumn(),
    name: text().notNull(),
    polygon: jsonb().$type<ZonePolygon>().notNull(),
  },
  table => [index('zones_by_sequence').on(table.sequence)],
);
