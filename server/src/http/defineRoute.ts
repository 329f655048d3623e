import type {Request, Response} from 'express';
import {z} from 'zod';
import type {AppContext, SessionContext, WriteContext} from '../context';
import {runIdempotentTransaction, type OperationKey} from '../db/transactions';
import {parseInput} from '../errors';
import {authenticateRequest} from './authentication';

/** What `openapi.json` is generated from. `path` uses OpenAPI's `{parameter}` syntax. */
export interface RouteDeclaration<
  Params = z.ZodObject,
  Query = z.ZodObject,
  Body = z.ZodType,
  Result = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  response: Result;
}

export interface Route extends RouteDeclaration {
  access: 'public' | 'session' | 'write';
  /** Media types, where they are not JSON. */
  bodyType?: string;
  responseType?: string;
  respond: (
    context: AppContext,
    request: Request,
    response: Response,
  ) => Awaitable<void>;
}

interface RouteInput<Params, Query, Body> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

type Awaitable<Value> = Value | Promise<Value>;

const headersSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
});

/** A route that needs no session. */
export function definePublicRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (
    context: AppContext,
    input: RouteInput<Params, Query, Body>,
  ) => Awaitable<z.output<Result>>,
): Route {
  return {
    ...declaration,
    access: 'public',
    respond: async (context, request, response) => {
      response.json(
        await handle(context, parseRequest(declaration, request, response)),
      );
    },
  };
}

/** A route for a signed-in user. It runs outside a transaction. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (
    context: SessionContext,
    input: RouteInput<Params, Query, Body>,
  ) => Awaitable<z.output<Result>>,
): Route {
  return {
    ...declaration,
    access: 'session',
    respond: async (context, request, response) => {
      const sessionContext = await authenticateRequest(context, request);
      response.json(
        await handle(
          sessionContext,
          parseRequest(declaration, request, response),
        ),
      );
    },
  };
}

/** A route for a signed-in user that runs in one transaction and honours `Idempotency-Key`. */
export function defineWriteRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (
    context: WriteContext,
    input: RouteInput<Params, Query, Body>,
  ) => z.output<Result>,
): Route {
  const name = `${declaration.method} ${declaration.path}`;
  return {
    ...defineRoute(declaration, (context, input) =>
      runIdempotentTransaction(
        context,
        getOperationKey(input.request, name),
        writeContext => handle(writeContext, input),
      ),
    ),
    access: 'write',
  };
}

export function getOperationKey(request: Request, name: string): OperationKey {
  return {
    id: parseInput(headersSchema, request.headers)['idempotency-key'],
    name,
  };
}

function parseRequest<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
>(
  {params, query, body}: RouteDeclaration<Params, Query, Body>,
  request: Request,
  response: Response,
): RouteInput<Params, Query, Body> {
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, omitEmptyValues(request.query)),
    body: body && parseInput(body, request.body ?? {}),
    request,
    response,
  } as RouteInput<Params, Query, Body>;
}

/** `?category=` means that the parameter is absent. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}
