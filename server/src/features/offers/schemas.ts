import {z} from 'zod';
import {declineReason, offerResponse} from '../../db/schema/index.js';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {vehicleSchema} from '../couriers/schemas.js';
import {orderStateSchema} from '../orders/schemas.js';
import {shiftStateSchema} from '../shifts/schemas.js';

const declineReasonSchema = z.enum(declineReason.enumValues).meta({id: 'DeclineReason'});

const offerSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    expiresAt: timestampSchema,
    storeName: z.string(),
    storeLat: latitudeSchema,
    storeLng: longitudeSchema,
    zoneName: z.string(),
    storeToCustomerKm: z.number(),
    fee: amountSchema,
    payStoreAmount: amountSchema,
    currency: currencySchema,
    transportMode: vehicleSchema,
  })
  .meta({id: 'Offer'});

export const offerPollSchema = z
  .object({
    serverTime: timestampSchema,
    offers: z.array(offerSchema).meta({description: 'Oldest first'}),
    shift: z.object({id: idSchema, state: shiftStateSchema}).meta({id: 'PolledShift'}).nullable(),
    currentOrder: z.object({id: idSchema, state: orderStateSchema}).meta({id: 'PolledOrder'}).nullable(),
    latestEmergencyAlert: z
      .object({id: idSchema, acknowledgedAt: timestampSchema.nullable()})
      .meta({id: 'PolledEmergencyAlert'})
      .nullable(),
  })
  .meta({id: 'OfferPoll'});

export const acceptRequestSchema = z.object({position: positionSchema.nullish()}).meta({id: 'AcceptRequest'});

export const declineRequestSchema = z
  .object({reason: declineReasonSchema, note: createTextSchema(200).optional()})
  .meta({id: 'DeclineRequest'});

export const adminOfferSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    courierId: idSchema,
    expiresAt: timestampSchema,
    response: z.enum(offerResponse.enumValues),
    declineReason: declineReasonSchema.nullable(),
    declineNote: z.string().nullable(),
  })
  .meta({id: 'AdminOffer'});

export type Offer = z.infer<typeof offerSchema>;
export type OfferPoll = z.infer<typeof offerPollSchema>;
export type AcceptRequest = z.infer<typeof acceptRequestSchema>;
export type DeclineRequest = z.infer<typeof declineRequestSchema>;
