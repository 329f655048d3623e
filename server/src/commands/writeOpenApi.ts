import {writeFileSync} from 'node:fs';
import {createOpenApiDocument} from '../http/openApi';
import {clientEvents, routes, serverEvents} from '../modules';

const document = createOpenApiDocument(routes, clientEvents, serverEvents);
writeFileSync('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
