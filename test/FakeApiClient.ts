import type {
  ApiClient,
  Endpoint,
  EndpointResponse,
} from '../src/services/api/ApiClient';
import {ApiError} from '../src/services/api/ApiError';

/** Holds fixtures, records calls, and injects delays and errors. It repeats no server rule. */
export class FakeApiClient implements ApiClient {
  calls = [];
  private handlers = new Map();

  setHandler(endpoint: Endpoint, handler) {
    this.handlers.set(endpoint, handler);
  }

  setResponse<Name extends Endpoint>(
    endpoint: Name,
    response: EndpointResponse<Name>,
  ) {
    this.setHandler(endpoint, () => response);
  }

  setFailure(endpoint: Endpoint, code, status = null) {
    this.setHandler(endpoint, () => Promise.reject(new ApiError(code, status)));
  }

  /** Holds requests to `endpoint` until the returned `resolve` or `reject` is called. */
  delayResponse(endpoint: Endpoint) {
    const controls = {};
    const response = new Promise((resolve, reject) =>
      Object.assign(controls, {resolve, reject}),
    );
    this.setHandler(endpoint, () => response);
    return controls;
  }

  getCalls(endpoint: Endpoint) {
    return this.calls.filter(call => call.endpoint === endpoint);
  }

  upload = (endpoint, input, {idempotencyKey, onProgress}) =>
    this.request(endpoint, {...input, onProgress}, idempotencyKey);

  request = async (endpoint, input, idempotencyKey?) => {
    this.calls.push({endpoint, idempotencyKey, ...input});
    const handler = this.handlers.get(endpoint);
    if (handler === undefined) {
      throw new ApiError(
        'network_error',
        null,
        `endpoint (${endpoint}) has no fixture`,
      );
    }
    return handler(input);
  };
}
