import {z} from 'zod';
import {courierStatus, navigationApp, vehicle} from '../../db/schema/index.js';
import {
  createUpdateSchema,
  currencySchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {recordedPingSchema} from '../locations/schemas.js';

export const vehicleSchema = z.enum(vehicle.enumValues).meta({id: 'Vehicle'});
const navigationAppSchema = z.enum(navigationApp.enumValues).meta({id: 'NavigationApp'});
const courierStatusSchema = z.enum(courierStatus.enumValues).meta({id: 'CourierStatus'});

export const courierSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    phone: z.string(),
    vehicle: vehicleSchema,
    status: courierStatusSchema,
    preferredNav: navigationAppSchema,
  })
  .meta({id: 'Courier'});

export const profileSchema = z
  .object({
    courier: courierSchema,
    operationsPhone: z.string(),
    currencyFractionDigits: z.record(z.string(), z.int()).meta({description: 'By currency code, main currency first'}),
  })
  .meta({id: 'Profile'});

export const profileUpdateSchema = z.object({preferredNav: navigationAppSchema}).meta({id: 'ProfileUpdate'});

export const courierDetailSchema = courierSchema
  .extend({
    createdAt: timestampSchema,
    balances: z.array(z.object({currency: currencySchema, netOwed: z.int()}).meta({id: 'Balance'})),
    lastPing: recordedPingSchema.nullable(),
  })
  .meta({id: 'CourierDetail'});

// Strict, because ignoring a status of suspended would create an active courier.
export const newCourierSchema = z
  .strictObject({id: idSchema, fullName: nameSchema, phone: phoneInputSchema, vehicle: vehicleSchema})
  .meta({id: 'NewCourier'});

export const courierUpdateSchema = createUpdateSchema(
  newCourierSchema.omit({id: true}).extend({status: courierStatusSchema}),
).meta({id: 'CourierUpdate'});

export type Courier = z.infer<typeof courierSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type CourierDetail = z.infer<typeof courierDetailSchema>;
export type NewCourier = z.infer<typeof newCourierSchema>;
export type CourierUpdate = z.infer<typeof courierUpdateSchema>;
