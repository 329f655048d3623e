import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';
import {REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS} from '../../config/network';
import type {ApiClient, Endpoint, RequestParts, Upload} from './ApiClient';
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
      parts: RequestParts,
      idempotencyKey?: string,
    ) {
      const response = await client.request({
        ...buildRequest(endpoint, parts),
        data: parts.body,
        headers: {'Idempotency-Key': idempotencyKey},
      });
      return response.data;
    },
    async upload(
      endpoint: Endpoint,
      parts: RequestParts,
      {form, idempotencyKey, onProgress}: Upload,
    ) {
      const response = await client.request({
        ...buildRequest(endpoint, parts),
        data: form,
        headers: {
          'Idempotency-Key': idempotencyKey,
          'Content-Type': 'multipart/form-data',
        },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress(event.progress ?? 0),
      });
      return response.data;
    },
  };
}

function buildRequest(
  endpoint: Endpoint,
  {path = {}, query}: RequestParts,
): AxiosRequestConfig {
  const [method, pathTemplate = ''] = endpoint.split(' ');
  const url = Object.entries(path).reduce(
    (template, [name, value]) =>
      template.replace(`{${name}}`, encodeURIComponent(value)),
    pathTemplate,
  );
  return {method, url, params: query};
}

/** A response without our error body came from a proxy. Only its size limit, which photos alone reach, is a refusal. */
function convertAxiosError({
  response,
  message,
}: AxiosError<Partial<ErrorBody> | null>): ApiError {
  const error = response?.data?.error;
  if (response && error?.code) {
    return new ApiError(error.code, response.status, error.message);
  }
  return response?.status === 413
    ? new ApiError('photo_too_large', 413, message)
    : new ApiError('network_error', null, message);
}
