import cors from 'cors';
import {createApp, type App} from '../src/app';
import {readConfig} from '../src/config';
import {createDependencies} from '../src/dependencies';
import {loadBundledVenues} from '../src/modules/venues/import/bundledVenues';
import {AdjustableClock} from './clock';
import {createDevRouter} from './devRouter';
import {createLoggingPushService} from './loggingPushService';
import {startMailbox} from './mailbox';
import {seedDatabase} from './seed';

interface DevServerOptions {
  /** The production variables, all optional, and `DEV_START_TIME`, which sets the clock. */
  environment: NodeJS.ProcessEnv;
  log: (line: string) => void;
}

const DEFAULT_PORT = '3000';
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function startDevServer({
  environment,
  log,
}: DevServerOptions): Promise<{url: string; close: () => Promise<void>}> {
  const mailbox = await startMailbox(mail =>
    log(`Mail to ${mail.to}: code ${mail.code}, link ${mail.link}`),
  );
  const config = readConfig({
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? DEFAULT_PORT}`,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Nightjar <hello@nightjar.example>',
    DATA_DIRECTORY: 'var/dev',
    LOG_LEVEL: 'warn',
    OPERATOR_EMAILS: 'operator@example.com',
    ...environment,
  });
  const clock = new AdjustableClock(environment.DEV_START_TIME);
  const dependencies = createDependencies(config, clock);
  const app: App = createApp(
    {
      ...dependencies,
      pushService: createLoggingPushService(dependencies.pushService, log),
    },
    [
      cors({origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600}),
      createDevRouter(() => app.context, mailbox, clock),
    ],
  );
  await loadBundledVenues(app.context);
  await seedDatabase(app.context);
  await app.listen();
  return {
    url: config.PUBLIC_URL,
    async close() {
      await app.close();
      await mailbox.close();
    },
  };
}
