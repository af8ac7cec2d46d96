import {z} from 'zod';
import {shiftState} from '../../db/schema/index.js';
import {
  createUpdateSchema,
  currencySchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const shiftStateSchema = z.enum(shiftState.enumValues).meta({id: 'ShiftState'});

const breakSchema = z
  .object({id: idSchema, startedAt: timestampSchema, endedAt: timestampSchema.nullable()})
  .meta({id: 'ShiftBreak'});

const earningsSchema = z
  .object({currency: currencySchema, deliveredCount: z.int(), feeTotal: z.int()})
  .meta({id: 'ShiftEarnings'});

export const shiftListItemSchema = z
  .object({
    id: idSchema,
    courierId: idSchema,
    date: z.iso.date(),
    plannedStart: timestampSchema,
    plannedEnd: timestampSchema,
    zoneIds: z.array(idSchema),
    state: shiftStateSchema,
    actualStart: timestampSchema.nullable(),
    actualEnd: timestampSchema.nullable(),
  })
  .meta({id: 'ShiftListItem'});

export const shiftSchema = shiftListItemSchema
  .extend({zoneNames: z.array(z.string()), breaks: z.array(breakSchema), earnings: z.array(earningsSchema)})
  .meta({id: 'Shift'});

export const todayShiftSchema = z
  .object({serverTime: timestampSchema, shift: shiftSchema.nullable(), nextShift: shiftSchema.nullable()})
  .meta({id: 'TodayShift'});

export const breakRequestSchema = z.object({isOnBreak: z.boolean()}).meta({id: 'BreakRequest'});

const shiftPlanSchema = z.object({
  plannedStart: timestampInputSchema,
  plannedEnd: timestampInputSchema,
  zoneIds: z
    .array(idSchema)
    .min(1)
    .max(100)
    .refine(ids => new Set(ids).size === ids.length, 'must not repeat an ID'),
});

export const newShiftSchema = z
  .object({id: idSchema, courierId: idSchema, ...shiftPlanSchema.shape})
  .meta({id: 'NewShift'});
export const shiftUpdateSchema = createUpdateSchema(shiftPlanSchema).meta({id: 'ShiftUpdate'});
export const shiftListQuerySchema = pageQuerySchema.extend({courierId: idSchema.optional()});

export type ShiftListItem = z.infer<typeof shiftListItemSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type TodayShift = z.infer<typeof todayShiftSchema>;
export type NewShift = z.infer<typeof newShiftSchema>;
export type ShiftUpdate = z.infer<typeof shiftUpdateSchema>;
export type ShiftListQuery = z.infer<typeof shiftListQuerySchema>;
