import type {Response} from 'express';
import type {z} from 'zod';
import type {ZodOpenApiResponsesObject} from 'zod-openapi';

/** How a handler's result is documented and sent. */
export interface ResponseFormat<Result> {
  documentation: ZodOpenApiResponsesObject;
  send(response: Response, result: Result): void;
}

export interface Creation<Resource> {
  resource: Resource;
  isNew: boolean;
}

export function describeJson(description: string, schema: z.ZodType) {
  return {description, content: {'application/json': {schema}}};
}

/** Parsing removes every field that `schema` does not declare, so a handler can return a database row. */
export function respondWithJson<Body>(schema: z.ZodType<Body>): ResponseFormat<Body> {
  return {
    documentation: {200: describeJson('Success', schema)},
    send: (response, body) => response.json(schema.parse(body)),
  };
}

export function respondWithCreation<Resource>(schema: z.ZodType<Resource>): ResponseFormat<Creation<Resource>> {
  return {
    documentation: {
      200: describeJson('An identical request has already created the resource', schema),
      201: describeJson('Created', schema),
    },
    send: (response, {resource, isNew}) => response.status(isNew ? 201 : 200).json(schema.parse(resource)),
  };
}

export function respondWithNoContent(): ResponseFormat<void> {
  return {
    documentation: {204: {description: 'Success'}},
    send: response => response.status(204).end(),
  };
}

export function respondWithJpeg(): ResponseFormat<Buffer> {
  return {
    documentation: {
      200: {description: 'Success', content: {'image/jpeg': {schema: {type: 'string', format: 'binary'}}}},
    },
    send: (response, jpeg) =>
      response.type('jpeg').set('Cache-Control', 'private, max-age=86400, immutable').vary('Authorization').send(jpeg),
  };
}
