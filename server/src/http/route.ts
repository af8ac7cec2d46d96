import express, {type Request, type Response, type Router} from 'express';
import type {z} from 'zod';
import type {Context} from '../context.js';
import {formatIssues} from '../lib/validation.js';
import {ApiError, type ErrorCode} from './errors.js';
import {readMultipartBody} from './multipart.js';
import type {ResponseFormat} from './responses.js';

/** Who may call a route. `Caller` is what the handler learns about them. */
export interface Access<Caller> {
  tag: 'courier' | 'back-office';
  securityScheme?: 'sessionToken' | 'adminApiKey';
  maxJsonSize: string;
  errors: ErrorCode[];
  authenticate(context: Context, request: Request): Caller | Promise<Caller>;
}

interface RouteContract<Caller = unknown, Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: Access<Caller>;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  body?: z.ZodType<Body>;
  /** Makes the body a multipart form with one file in this field. */
  fileField?: string;
  response: ResponseFormat<Result>;
  /** Errors other than those that follow from `access` and from the input schemas. */
  errors?: ErrorCode[];
}

interface RouteDefinition<Caller, Params, Query, Body, Result> extends RouteContract<
  Caller,
  Params,
  Query,
  Body,
  Result
> {
  handle(context: Context, input: Caller & {params: Params; query: Query; body: Body}): Promise<NoInfer<Result>>;
}

export interface Route extends RouteContract {
  serveRequest(context: Context, request: Request, response: Response): Promise<void>;
}

/** One definition provides a route's validation, its handler's types and its OpenAPI operation. */
export function defineRoute<Caller, Params, Query, Body, Result>(
  definition: RouteDefinition<Caller, Params, Query, Body, Result>,
): Route {
  async function serveRequest(context: Context, request: Request, response: Response): Promise<void> {
    const {access, fileField} = definition;
    const caller = await access.authenticate(context, request);
    const body: unknown = fileField ? await readMultipartBody(request, response, fileField) : request.body;
    const result = await definition.handle(context, {
      ...caller,
      params: parseInput('params', definition.params, request.params),
      query: parseInput('query', definition.query, request.query),
      body: parseInput('body', definition.body, body ?? {}),
    });
    definition.response.send(response, result);
  }
  return {...definition, serveRequest};
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const parsers = route.body && !route.fileField ? [express.json({limit: route.access.maxJsonSize})] : [];
    router[route.method](route.path, ...parsers, (request, response) => route.serveRequest(context, request, response));
  }
  return router;
}

function parseInput<Input>(location: string, schema: z.ZodType<Input> | undefined, value: unknown): Input {
  if (!schema) {
    // Without a schema, Input is inferred as unknown.
    return undefined as Input;
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ApiError('validation_failed', formatIssues(result.error, [location]));
  }
  return result.data;
}
