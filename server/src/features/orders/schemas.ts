import {z} from 'zod';
import {orderState} from '../../db/schema/index.js';
import {
  amountSchema,
  currencySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {vehicleSchema} from '../couriers/schemas.js';

export const orderStateSchema = z.enum(orderState.enumValues).meta({id: 'OrderState'});

const stepStateSchema = orderStateSchema
  .extract(['heading_to_store', 'at_store', 'picked_up', 'heading_to_customer'])
  .meta({id: 'StepState'});

export const orderEventSchema = z
  .object({fromState: orderStateSchema, toState: orderStateSchema, occurredAt: timestampSchema})
  .meta({id: 'OrderEvent'});

export const orderSchema = z
  .object({
    id: idSchema,
    reference: z.string(),
    state: orderStateSchema,
    storeName: z.string(),
    storePhone: z.string(),
    storeLat: latitudeSchema,
    storeLng: longitudeSchema,
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    customerAddress: z.string().nullable(),
    customerLat: latitudeSchema.nullable(),
    customerLng: longitudeSchema.nullable(),
    payStoreAmount: amountSchema,
    collectCustomerAmount: amountSchema,
    fee: amountSchema,
    currency: currencySchema,
    transportMode: vehicleSchema,
    hasProof: z.boolean(),
    deliveredAt: timestampSchema.nullable(),
    events: z.array(orderEventSchema).meta({description: 'Oldest first'}),
  })
  .meta({
    id: 'Order',
    description: "The customer's phone, address and position are null after delivery or cancellation",
  });

export const stepRequestSchema = z
  .object({
    toState: stepStateSchema,
    occurredAt: timestampInputSchema,
    position: positionSchema.nullable(),
    isDistanceOverride: z.boolean().optional(),
  })
  .meta({id: 'StepRequest'});

// z.coerce would turn a blank field into 0, which is a valid coordinate.
function parseFormNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const proofRequestSchema = z
  .object({
    photo: z.instanceof(Buffer).meta({override: {type: 'string', format: 'binary'}}),
    occurredAt: timestampInputSchema,
    lat: z.preprocess(parseFormNumber, latitudeSchema).optional(),
    lng: z.preprocess(parseFormNumber, longitudeSchema).optional(),
  })
  .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), 'lat and lng must be sent together')
  .meta({id: 'ProofRequest'});

const photoSizeSchema = z.enum(['thumbnail', 'full']);
export const photoQuerySchema = z.object({size: photoSizeSchema.default('full')});

export type OrderState = z.infer<typeof orderStateSchema>;
export type Order = z.infer<typeof orderSchema>;
export type StepRequest = z.infer<typeof stepRequestSchema>;
export type ProofRequest = z.infer<typeof proofRequestSchema>;
export type PhotoSize = z.infer<typeof photoSizeSchema>;
