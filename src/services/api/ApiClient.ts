import type {paths} from './generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = {content: {'application/json': Body}};

/** Every operation in `openapi.json`, written as `'GET /nights/{nightId}'`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends {responses: unknown}
      ? `${Uppercase<Verb>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Declaration<Name> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method]
    : never;

type UrlInput<Name> =
  Declaration<Name> extends {parameters: infer Parameters}
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;
type BodyInput<Name> =
  Declaration<Name> extends {requestBody: JsonContent<infer Body>}
    ? {body: Body}
    : {body?: never};

export type EndpointInput<Name extends Endpoint> = UrlInput<Name> &
  BodyInput<Name> &
  RequestParts;
export type EndpointResponse<Name extends Endpoint> =
  Declaration<Name> extends {responses: {200: JsonContent<infer Body>}}
    ? Body
    : never;

export interface RequestParts {
  path?: object;
  query?: object;
  body?: unknown;
}

export interface Upload {
  form: FormData;
  idempotencyKey: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  request<Name extends Endpoint>(
    endpoint: Name,
    input: EndpointInput<Name>,
    idempotencyKey?: string,
  ): Promise<EndpointResponse<Name>>;
  upload<Name extends Endpoint>(
    endpoint: Name,
    input: EndpointInput<Name>,
    upload: Upload,
  ): Promise<EndpointResponse<Name>>;
}
