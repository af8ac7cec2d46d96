import {sql, type SQL} from 'drizzle-orm';

/**
 * An EXISTS that runs as an index lookup for each outer row, because OFFSET keeps PostgreSQL from making it a join.
 * Open orders and offers are too rare to appear in the table statistics, so a join can scan all of them for each row.
 */
export function existsForRow(subquery: SQL): SQL<boolean> {
  return sql`exists (${subquery} offset 0)`;
}
