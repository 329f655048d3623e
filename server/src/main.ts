import {createApp} from './app';
import {readConfig} from './config';
import {createDependencies} from './dependencies';
import {loadBundledVenues} from './modules/venues/import/bundledVenues';

async function main(): Promise<void> {
  const app = createApp(createDependencies(readConfig(process.env)));
  await loadBundledVenues(app.context);
  const port = await app.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The WebSocket of an unreachable phone would keep the event loop alive for 30 seconds.
    process.once(signal, () => {
      app.close().then(() => process.exit(0), exitWithError);
    });
  }
  app.context.logger.info({port}, 'listening');
}

function exitWithError(error: Error): never {
  console.error(error.message);
  if (error.cause instanceof Error) {
    console.error(error.cause.message);
  }
  process.exit(1);
}

main().catch(exitWithError);
