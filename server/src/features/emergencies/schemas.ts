import {z} from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const emergencyRequestSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    orderId: idSchema.nullish(),
    position: positionSchema.nullable(),
    occurredAt: timestampInputSchema,
  })
  .meta({id: 'EmergencyRequest'});

export const emergencyAlertSchema = z
  .object({
    id: idSchema,
    courierId: idSchema,
    shiftId: idSchema,
    orderId: idSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    occurredAt: timestampSchema.meta({description: 'When the courier raised the alert'}),
    createdAt: timestampSchema.meta({description: 'When the server received the alert'}),
    acknowledgedAt: timestampSchema.nullable(),
  })
  .meta({id: 'EmergencyAlert'});

export type EmergencyRequest = z.infer<typeof emergencyRequestSchema>;
export type EmergencyAlert = z.infer<typeof emergencyAlertSchema>;
