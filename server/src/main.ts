import {createApp} from './app';
import {readConfig} from './config';
import {createDependencies} from './dependencies';
import {loadBundledVenues} from './modules/venues/import/bundledVenues';

async function main(): Promise<void> {
  const app = createApp(createDependencies(readConfig(process.env)));
  await loadBundledVenues(app.context);
  const port = await app.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close());
  }
  app.context.logger.info({port}, 'listening');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
