import axios, {type AxiosError} from 'axios';
import {REQUEST_TIMEOUT_MS} from '../../config/network';
import type {ApiClient, Endpoint, RequestParts} from './ApiClient';
import {ApiError} from './ApiError';
import type {ErrorBody} from './generated';

export function createHttpClient(
  baseURL: string,
  token?: string,
  onUnauthorized?: () => void,
): ApiClient {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });

  client.interceptors.response.use(
    response => {
      // A captive portal answers 200 with its own page.
      if (typeof response.data !== 'object') {
        throw new ApiError('network_error', null, 'response body is not JSON');
      }
      return response;
    },
    (error: AxiosError<Partial<ErrorBody> | null>) => {
      const apiError = convertAxiosError(error);
      if (apiError.code === 'unauthorized') {
        onUnauthorized?.();
      }
      throw apiError;
    },
  );

  return {
    async request(
      endpoint: Endpoint,
      {path = {}, query, body}: RequestParts,
      idempotencyKey?: string,
    ) {
      const [method, pathTemplate = ''] = endpoint.split(' ');
      const response = await client.request({
        method,
        url: fillPathTemplate(pathTemplate, path),
        params: query,
        data: body,
        headers: {'Idempotency-Key': idempotencyKey},
      });
      return response.data;
    },
  };
}

function fillPathTemplate(template: string, parameters: object): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

/** A response without our error body came from a proxy, so it counts as a network failure. */
function convertAxiosError({
  response,
  message,
}: AxiosError<Partial<ErrorBody> | null>): ApiError {
  const error = response?.data?.error;
  return response && error?.code
    ? new ApiError(error.code, response.status, error.message)
    : new ApiError('network_error', null, message);
}
