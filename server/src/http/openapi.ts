import {
  createDocument,
  type CreateDocumentOptions,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import {STATUS_BY_ERROR_CODE, type ErrorCode} from './errors.js';
import {describeJson} from './responses.js';
import type {Route} from './route.js';
import {errorResponseSchema} from './schemas.js';

const documentOptions: CreateDocumentOptions = {
  override: ({jsonSchema, io}) => {
    // A later version may add response fields.
    if (io === 'output' && jsonSchema.additionalProperties === false) {
      delete jsonSchema.additionalProperties;
    }
    // zod repeats each format as a long regular expression.
    if (jsonSchema.format) {
      delete jsonSchema.pattern;
    }
  },
};

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: {title: 'Wardiya API', version: '1.0.0'},
      paths,
      components: {
        securitySchemes: {
          sessionToken: {type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify'},
          adminApiKey: {type: 'http', scheme: 'bearer', description: "The server's ADMIN_API_KEY"},
        },
      },
    },
    documentOptions,
  );
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const {tag, securityScheme} = route.access;
  const mediaType = route.fileField ? 'multipart/form-data' : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [tag],
    security: securityScheme ? [{[securityScheme]: []}] : [],
    requestParams: {...(route.params && {path: route.params}), ...(route.query && {query: route.query})},
    requestBody: route.body && {required: true, content: {[mediaType]: {schema: route.body}}},
    responses: {...route.response.documentation, ...describeErrors(listErrorCodes(route))},
  };
}

function listErrorCodes({access, params, query, body, errors = []}: Route): ErrorCode[] {
  const codes = new Set([...access.errors, ...errors]);
  if (params ?? query ?? body) {
    codes.add('validation_failed');
  }
  if (params) {
    codes.add('not_found');
  }
  if (body) {
    codes.add('payload_too_large');
  }
  return [...codes];
}

function describeErrors(codes: ErrorCode[]) {
  const statuses = codes.map(code => STATUS_BY_ERROR_CODE[code]);
  return Object.fromEntries(
    statuses.map(status => {
      const description = codes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', ');
      return [status, describeJson(description, errorResponseSchema)];
    }),
  );
}
