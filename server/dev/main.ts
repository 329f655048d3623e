import {startDevServer} from './devServer';

const server = await startDevServer({
  environment: process.env,
  log: console.log,
});
console.log(`API and pages  ${server.url}`);
console.log(`Console        ${server.url}/admin (operator@example.com)`);
console.log(`Mailbox        ${server.url}/dev/mails (also printed here)`);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
