import type {ApiClient} from './api/ApiClient';
import {createHttpClient} from './api/httpClient';
import {
  createSocketConnection,
  type Connection,
  type ConnectionOptions,
} from './sync/connection';

export interface Backend {
  url: string;
  createApiClient(token?: string, onUnauthorized?: () => void): ApiClient;
  createConnection(options: ConnectionOptions): Connection;
}

export function createBackend(url: string): Backend {
  return {
    url,
    createApiClient: (token, onUnauthorized) =>
      createHttpClient(url, token, onUnauthorized),
    createConnection: options => createSocketConnection(url, options),
  };
}
