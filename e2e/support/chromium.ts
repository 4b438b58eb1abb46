import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** The system's Chromium, which unlike Playwright's own build decodes H.264. */
export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-background-networking', ...extraArguments],
  };
}
