import {z} from 'zod';
import {ledgerEntryKind} from '../../db/schema/index.js';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {addMilliseconds, DAY_MS} from '../../lib/time.js';
import {orderStateSchema} from '../orders/schemas.js';

const MAX_STATEMENT_DAYS = 62;

const ledgerEntryKindSchema = z.enum(ledgerEntryKind.enumValues).meta({id: 'LedgerEntryKind'});

export const periodSchema = z
  .object({
    from: timestampInputSchema.meta({description: 'Inclusive'}),
    to: timestampInputSchema.meta({description: 'Exclusive'}),
  })
  .refine(({from, to}) => from < to && to <= addMilliseconds(from, MAX_STATEMENT_DAYS * DAY_MS), {
    path: ['to'],
    error: `must be after from, by at most ${MAX_STATEMENT_DAYS} days`,
    when: ({issues}) => issues.length === 0,
  });

const statementTotalsSchema = z
  .object({
    currency: currencySchema,
    deliveredCount: z.int(),
    feeTotal: z.int(),
    cashCollectedTotal: z.int(),
    storePaidTotal: z.int().meta({description: 'Negative, as in the ledger'}),
    settlementTotal: z.int().meta({description: 'Positive for cash handed in, negative for a payout'}),
    netOwed: z.int().meta({description: 'For the period. Positive when the courier owes the platform.'}),
    closingBalance: z.int().meta({description: 'Net owed over all entries before the end of the period'}),
  })
  .meta({id: 'StatementTotals'});

const statementOrderSchema = z
  .object({
    id: idSchema,
    state: orderStateSchema,
    storeName: z.string(),
    occurredAt: timestampSchema,
    fee: amountSchema,
    currency: currencySchema,
    hasProof: z.boolean(),
  })
  .meta({id: 'StatementOrder'});

const manualEntrySchema = z
  .object({
    id: idSchema,
    kind: ledgerEntryKindSchema,
    amount: z.int32(),
    currency: currencySchema,
    note: z.string().nullable(),
    occurredAt: timestampSchema,
  })
  .meta({id: 'ManualEntry'});

export const statementSchema = z
  .object({
    totals: z.array(statementTotalsSchema),
    orders: z.array(statementOrderSchema).meta({description: 'Newest first'}),
    manualEntries: z.array(manualEntrySchema).meta({description: 'Newest first'}),
  })
  .meta({id: 'Statement'});

export const ledgerEntrySchema = manualEntrySchema
  .extend({courierId: idSchema, orderId: idSchema.nullable(), isManual: z.boolean()})
  .meta({id: 'LedgerEntry'});

// Strict, because an entry that is stored without a misspelled field can never be changed.
export const newLedgerEntrySchema = z
  .strictObject({
    id: idSchema,
    kind: ledgerEntryKindSchema,
    amount: z.int32().refine(amount => amount !== 0, 'must not be 0'),
    currency: currencySchema,
    orderId: idSchema.nullable().default(null),
    note: createTextSchema(500).nullable().default(null),
  })
  .meta({id: 'NewLedgerEntry'});

export type Period = z.infer<typeof periodSchema>;
export type StatementTotals = z.infer<typeof statementTotalsSchema>;
export type StatementOrder = z.infer<typeof statementOrderSchema>;
export type Statement = z.infer<typeof statementSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type NewLedgerEntry = z.infer<typeof newLedgerEntrySchema>;
