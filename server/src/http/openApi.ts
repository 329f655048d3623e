import {z} from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import {ERROR_STATUSES} from '../errors';
import type {ClientEvent} from '../realtime/defineClientEvent';
import type {ServerEvent} from '../realtime/realtime';
import type {Route} from './defineRoute';

const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).meta({id: 'ErrorCode'}),
      message: z.string(),
      field: z.string().optional(),
    }),
  })
  .meta({id: 'ErrorBody'});

const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z
    .string()
    .optional()
    .meta({description: 'A replay with the same key changes nothing'}),
});

export function createOpenApiDocument(
  routes: Route[],
  clientEvents: ClientEvent[],
  serverEvents: ServerEvent[],
): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: describeRoute(route),
    };
  }
  const clientEventEntries = clientEvents.map(
    ({name, payload, acknowledgement}) =>
      [name, z.object({payload, acknowledgement})] as const,
  );
  const serverEventEntries = serverEvents.map(
    ({name, payload}) => [name, payload] as const,
  );

  return createDocument(
    {
      openapi: '3.1.0',
      info: {title: 'Nightjar API', version: '1.0.0'},
      paths,
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
        schemas: {
          ClientEvents: z.object(Object.fromEntries(clientEventEntries)).meta({
            description: 'Socket.IO events that the app emits',
            unusedIO: 'input',
          }),
          ServerEvents: z
            .object(Object.fromEntries(serverEventEntries))
            .meta({description: 'Socket.IO events that the server emits'}),
        },
      },
    },
    {
      // `format` already states what zod's generated pattern repeats.
      override: ({jsonSchema}) => {
        if (jsonSchema.format !== undefined) {
          delete jsonSchema.pattern;
        }
      },
    },
  );
}

function describeRoute(route: Route): ZodOpenApiOperationObject {
  const {bodyType = 'application/json', responseType = 'application/json'} =
    route;
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{session: []}],
    requestParams: {
      ...(route.params && {path: route.params}),
      ...(route.query && {query: route.query}),
      ...(route.access === 'write' && {header: idempotencyHeaderSchema}),
    },
    ...(route.body && {
      requestBody: {
        required: true,
        content: {[bodyType]: {schema: route.body}},
      },
    }),
    responses: {
      200: {
        description: 'Success',
        content: {[responseType]: {schema: route.response}},
      },
      default: {
        description: 'Error',
        content: {'application/json': {schema: errorSchema}},
      },
    },
  };
}
