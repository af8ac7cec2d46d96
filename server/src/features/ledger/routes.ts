import {respondWithCreation, respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema, pageQuerySchema} from '../../http/schemas.js';
import {adminAccess, courierAccess} from '../auth/access.js';
import {createLedgerEntry, listLedgerEntries} from './admin-service.js';
import {ledgerEntrySchema, newLedgerEntrySchema, periodSchema, statementSchema} from './schemas.js';
import {getStatement} from './statement.js';

export const ledgerRoutes = [
  defineRoute({
    method: 'get',
    path: '/statement',
    operationId: 'getStatement',
    summary: 'Get totals, orders and manual entries for a period of at most 62 days',
    access: courierAccess,
    query: periodSchema,
    response: respondWithJson(statementSchema),
    handle: (context, {courierId, query}) => getStatement(context, courierId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/couriers/:id/ledger-entries',
    operationId: 'createLedgerEntry',
    summary: 'Record a settlement or a correction',
    access: adminAccess,
    params: idParamsSchema,
    body: newLedgerEntrySchema,
    response: respondWithCreation(ledgerEntrySchema),
    errors: ['id_conflict'],
    handle: (context, {params, body}) => createLedgerEntry(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/couriers/:id/ledger-entries',
    operationId: 'listLedgerEntries',
    summary: "List a courier's ledger entries, newest first",
    access: adminAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: respondWithJson(createPageSchema(ledgerEntrySchema)),
    handle: (context, {params, query}) => listLedgerEntries(context, params.id, query),
  }),
];
