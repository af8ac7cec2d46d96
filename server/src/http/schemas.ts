import {z} from 'zod';
import {STATUS_BY_ERROR_CODE} from './errors.js';

// PostgreSQL cannot store either in a text column.
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !NUL_OR_LONE_SURROGATE.test(text), 'must not contain a NUL character or a lone surrogate');
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const nameSchema = createTextSchema(200).min(1);
export const e164PhoneSchema = z.e164();
export const phoneInputSchema = createTextSchema(40).meta({description: 'National or international format'});
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const amountSchema = z.int32().min(0).meta({description: 'In minor units of the currency'});

export const timestampSchema = z.date().meta({format: 'date-time'});
export const timestampInputSchema = z.iso
  .datetime({offset: true})
  .transform(text => new Date(text))
  .refine(date => date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 2999, 'year must be from 1900 to 2999');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({lat: latitudeSchema, lng: longitudeSchema}).meta({id: 'Position'});

export const errorResponseSchema = z
  .object({code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({id: 'ErrorCode'}), message: z.string()})
  .meta({id: 'ErrorResponse'});

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of the previous page')
    .transform(Number)
    .optional(),
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** The body of a PATCH request. It rejects unknown fields, so that a change is never ignored silently. */
export function createUpdateSchema<Shape extends z.ZodRawShape>(fieldsSchema: z.ZodObject<Shape>) {
  return fieldsSchema
    .partial()
    .strict()
    .refine(update => Object.keys(update).length > 0, 'must have at least one field');
}

export type PageQuery = z.infer<typeof pageQuerySchema>;
