import {eq} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {createOnce} from '../../db/idempotency.js';
import {selectPage, type Page} from '../../db/pagination.js';
import {ledgerEntries} from '../../db/schema/index.js';
import {requireFound} from '../../http/errors.js';
import type {Creation} from '../../http/responses.js';
import type {PageQuery} from '../../http/schemas.js';
import {withCourierLock} from '../couriers/lock.js';
import {getCourier} from '../couriers/queries.js';
import {getOrderRow} from '../orders/queries.js';
import {assertCurrencyIsConfigured} from './currencies.js';
import type {LedgerEntry, NewLedgerEntry} from './schemas.js';

export function createLedgerEntry(
  context: Context,
  courierId: string,
  request: NewLedgerEntry,
): Promise<Creation<LedgerEntry>> {
  assertCurrencyIsConfigured(context.config, request.currency);
  const entry = {...request, courierId};

  return withCourierLock(context, courierId, async ({tx, now}) => {
    const isNew = await createOnce(tx, 'ledger_entry', entry, async () => {
      const order = entry.orderId ? await getOrderRow(tx, entry.orderId, courierId) : undefined;
      await tx.insert(ledgerEntries).values({...entry, orderId: order?.id, isManual: true, occurredAt: now});
    });
    const [storedEntry] = await tx.select().from(ledgerEntries).where(eq(ledgerEntries.id, entry.id));
    return {isNew, resource: requireFound(storedEntry, `Ledger entry ${entry.id}`)};
  });
}

export async function listLedgerEntries(
  {db}: Context,
  courierId: string,
  query: PageQuery,
): Promise<Page<LedgerEntry>> {
  const courier = await getCourier(db, courierId);
  return selectPage(db, ledgerEntries, query, eq(ledgerEntries.courierId, courier.id));
}
