import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {createUpdateSchema, idSchema, nameSchema, positionSchema} from '../../http/schemas.js';

const vertexSchema = z
  .array(z.number())
  .min(2)
  .max(3)
  .refine(([lng, lat]) => positionSchema.safeParse({lat, lng}).success, 'must be [longitude, latitude] within range');

const linearRingSchema = z
  .array(vertexSchema)
  .min(4)
  .refine(ring => isDeepStrictEqual(ring.at(0), ring.at(-1)), 'must end with its first position');

const ringsSchema = z.array(linearRingSchema).min(1);

const polygonSchema = z
  .discriminatedUnion('type', [
    z.object({type: z.literal('Polygon'), coordinates: ringsSchema}),
    z.object({type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1)}),
  ])
  .meta({id: 'ZonePolygon', description: 'A GeoJSON Polygon or MultiPolygon'});

export const zoneSchema = z.object({id: idSchema, name: nameSchema, polygon: polygonSchema}).meta({id: 'Zone'});
export const zoneUpdateSchema = createUpdateSchema(zoneSchema.omit({id: true})).meta({id: 'ZoneUpdate'});

export type Zone = z.infer<typeof zoneSchema>;
export type ZoneUpdate = z.infer<typeof zoneUpdateSchema>;
