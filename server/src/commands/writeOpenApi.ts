import {writeFileSync} from 'node:fs';
import {createOpenApiDocument} from '../http/openApi';
import {routes, serverEvents} from '../modules';
import {clientEvents} from '../realtime/clientEvents';

const document = createOpenApiDocument(routes, clientEvents, serverEvents);
writeFileSync('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
