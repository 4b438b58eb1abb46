import path from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { getStandInEnvironment, listStandIns, LOOPBACK_ADDRESS } from './dev/scripts/standIns';
import { getLaunchOptions } from './e2e/support/chromium';
import { APP_URL, DATABASE_URL, METRO_URL, SERVER_PORT, SERVER_URL } from './e2e/support/settings';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

const COLD_BUILD_TIMEOUT_MS = 20 * 60_000;

const reuseExistingServer = METRO_URL !== undefined;

/** Returns the stand-ins, and the server as built with `cargoProfile`. */
export function listWebServers(cargoProfile: 'dev' | 'release'): WebServer[] {
  const startServer = `cd server && cargo run --profile ${cargoProfile} --bin bellside-dev -- --reset-database --skip-recordings`;
  return [
    ...listStandIns(SERVER_PORT).map(({ name, command, port }) => ({
      name,
      command,
      port,
      reuseExistingServer,
    })),
    {
      name: 'server',
      command: METRO_URL ? startServer : `npm run export --workspace dev && ${startServer}`,
      url: `${SERVER_URL}/api/health`,
      timeout: COLD_BUILD_TIMEOUT_MS,
      reuseExistingServer,
      env: {
        DATABASE_URL,
        BIND_ADDRESS: LOOPBACK_ADDRESS,
        PORT: String(SERVER_PORT),
        PUBLIC_URL: APP_URL,
        MEDIA_DIRECTORY: path.join(__dirname, 'test-results', 'media'),
        WEB_DIRECTORY: path.join(__dirname, 'dev', 'dist'),
        ...getStandInEnvironment(SERVER_PORT),
      },
    },
  ];
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: listWebServers('dev'),
});
