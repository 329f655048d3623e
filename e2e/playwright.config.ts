import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
    )
      .toString()
      .trim()
  );
}

const SCREEN_VARIANTS = [
  {
    name: 'screens-dark-390',
    colorScheme: 'dark',
    viewport: {width: 390, height: 844},
  },
  {
    name: 'screens-light-390',
    colorScheme: 'light',
    viewport: {width: 390, height: 844},
  },
  {
    name: 'screens-dark-320',
    colorScheme: 'dark',
    viewport: {width: 320, height: 640},
  },
  {
    name: 'screens-light-320',
    colorScheme: 'light',
    viewport: {width: 320, height: 640},
  },
] as const;

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {name: 'simulation', testDir: 'simulation'},
    ...SCREEN_VARIANTS.map(({name, ...use}) => ({
      name,
      testDir: 'screens',
      use: {...use, deviceScaleFactor: 2},
    })),
    {name: 'bench', testDir: 'bench', timeout: 300_000},
  ],
});
