import {z} from 'zod';
import {lateSubmissionKind} from '../../db/schema/index.js';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  phoneInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {vehicleSchema} from '../couriers/schemas.js';
import {ledgerEntrySchema} from '../ledger/schemas.js';
import {adminOfferSchema} from '../offers/schemas.js';
import {orderEventSchema, orderStateSchema} from './schemas.js';

export const newOrderSchema = z
  .object({
    id: idSchema,
    zoneId: idSchema,
    storeName: nameSchema,
    storePhone: phoneInputSchema,
    storeLat: latitudeSchema,
    storeLng: longitudeSchema,
    customerName: nameSchema,
    customerPhone: phoneInputSchema,
    customerAddress: createTextSchema(500).min(1),
    customerLat: latitudeSchema,
    customerLng: longitudeSchema,
    payStoreAmount: amountSchema,
    collectCustomerAmount: amountSchema,
    currency: currencySchema,
    fee: amountSchema,
    transportMode: vehicleSchema,
  })
  .meta({id: 'NewOrder'});

export const adminOrderSchema = newOrderSchema
  .extend({
    reference: z.string(),
    state: orderStateSchema,
    courierId: idSchema.nullable(),
    shiftId: idSchema.nullable(),
    proofPhotoKey: z.string().nullable(),
    deliveredAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({id: 'AdminOrder'});

const adminOrderEventSchema = orderEventSchema
  .extend({
    id: idSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    distanceToStoreM: z.int().nullable(),
    isDistanceOverride: z.boolean(),
  })
  .meta({id: 'AdminOrderEvent'});

const lateSubmissionSchema = z
  .object({
    kind: z.enum(lateSubmissionKind.enumValues),
    occurredAt: timestampSchema,
    receivedAt: timestampSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    proofPhotoKey: z.string().nullable(),
  })
  .meta({id: 'LateSubmission'});

export const adminOrderDetailSchema = adminOrderSchema
  .extend({
    events: z.array(adminOrderEventSchema),
    offers: z.array(adminOfferSchema),
    ledgerEntries: z.array(ledgerEntrySchema),
    lateSubmissions: z.array(lateSubmissionSchema),
  })
  .meta({id: 'AdminOrderDetail'});

export const orderListQuerySchema = pageQuerySchema.extend({state: orderStateSchema.optional()});

export type NewOrder = z.infer<typeof newOrderSchema>;
export type AdminOrder = z.infer<typeof adminOrderSchema>;
export type AdminOrderDetail = z.infer<typeof adminOrderDetailSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
