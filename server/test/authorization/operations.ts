import openApi from '../../openapi.json';
import {uploadPhoto} from './scenario';

const {schemas} = openApi.components;

function listFieldNames(schema) {
  const resolvedSchema = schema?.$ref
    ? schemas[schema.$ref.split('/').at(-1)]
    : schema;
  return Object.keys(resolvedSchema?.properties ?? {});
}

function listParameterNames({parameters = []}, location) {
  return parameters
    .filter(parameter => parameter.in === location)
    .map(parameter => parameter.name);
}

const routes = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, route]) => [
    `${method.toUpperCase()} ${path}`,
    {
      params: listParameterNames(route, 'path'),
      query: listParameterNames(route, 'query'),
      body: listFieldNames(
        route.requestBody?.content['application/json']?.schema,
      ),
    },
  ]),
);

const socketEvents = Object.entries(schemas.ClientEvents.properties).map(
  ([name, event]) => [
    `EMIT ${name}`,
    {body: listFieldNames(event.properties.payload)},
  ],
);

/** The input field names of every route (`GET /me`) and client socket event (`EMIT home`). */
export const FIELD_NAMES = Object.fromEntries([...routes, ...socketEvents]);
export const OPERATIONS = Object.keys(FIELD_NAMES);

/** Resolves with `{status, body}` for a route and for a socket event alike. */
export function callOperation(client, operation, input) {
  const [method, eventName] = operation.split(' ');
  return method === 'EMIT'
    ? emitEvent(client, eventName, input.body)
    : sendRequest(client, operation, input);
}

function sendRequest(
  client,
  operation,
  {params, query = {}, headers = {}, body, photo},
) {
  const [method, pathPattern] = operation.split(' ');
  const path = pathPattern.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const request = photo
    ? uploadPhoto(client, path, photo)
    : client
        .request(method.toLowerCase(), path, JSON.stringify(body))
        .type('json');
  return request.query(query).set(headers);
}

async function emitEvent(client, name, payload) {
  let socket;
  try {
    socket = await client.connectSocket();
  } catch (error) {
    if (error.message === 'unauthorized') {
      return {status: 401};
    }
    throw error;
  }
  const {status = 200, ...body} = await socket.emitWithAck(name, payload);
  socket.disconnect();
  return {status, body};
}
