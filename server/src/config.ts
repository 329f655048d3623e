import path from 'node:path';
import {z} from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform(value =>
    value
      .split(',')
      .map(entry => entry.trim())
      .filter(entry => entry !== ''),
  );

const dataDirectorySchema = z
  .string()
  .min(1)
  .default('var/data')
  .transform(directory => path.resolve(directory));

const APPLE_VARIABLES = [
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const configSchema = z
  .object({
    PUBLIC_URL: z
      .url({protocol: /^https?$/})
      .transform(url => new URL(url).origin),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().includes('@'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIRECTORY: dataDirectorySchema,
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
    OPERATOR_EMAILS: listSchema.pipe(z.array(z.email().toLowerCase())),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
    SUPPORT_EMAIL: z.email().optional(),
    IOS_BUNDLE_ID: z.string().default('app.nightjar'),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .includes('BEGIN PRIVATE KEY')
      .transform(pem => pem.replaceAll('\\n', '\n'))
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().default('app.nightjar'),
    ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(
            /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
            'Expected a colon-separated SHA-256 fingerprint',
          ),
      ),
    ),
    APP_STORE_URL: z.url({protocol: /^https$/}).optional(),
    PLAY_STORE_URL: z.url({protocol: /^https$/}).optional(),
  })
  .superRefine((config, context) => {
    if (
      config.APPLE_KEY_ID !== undefined ||
      config.APPLE_PRIVATE_KEY !== undefined
    ) {
      for (const name of APPLE_VARIABLES.filter(
        variable => config[variable] === undefined,
      )) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'Required for Sign in with Apple',
        });
      }
    }
  });

export type Config = z.output<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const definedEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = configSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid environment\n${problems.join('\n')}`);
  }
  return result.data;
}

/** For commands that open the database and need no other setting. */
export function readDataDirectory(environment: NodeJS.ProcessEnv): string {
  return dataDirectorySchema.parse(environment.DATA_DIRECTORY);
}
