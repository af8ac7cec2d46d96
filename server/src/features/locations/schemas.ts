import {z} from 'zod';
import {idSchema, positionSchema, timestampInputSchema, timestampSchema} from '../../http/schemas.js';

const MAX_PINGS_PER_REQUEST = 240;

const pingSchema = positionSchema
  .extend({accuracyM: z.number().min(0), occurredAt: timestampInputSchema})
  .meta({id: 'Ping'});

export const pingsRequestSchema = z
  .object({shiftId: idSchema, pings: z.array(pingSchema).max(MAX_PINGS_PER_REQUEST)})
  .meta({id: 'PingsRequest'});

export const recordedPingSchema = pingSchema
  .extend({shiftId: idSchema, occurredAt: timestampSchema})
  .meta({id: 'RecordedPing'});

export type PingsRequest = z.infer<typeof pingsRequestSchema>;
export type RecordedPing = z.infer<typeof recordedPingSchema>;
