import type { LaunchOptions } from 'playwright-core';
import which from 'which';
import { AppError } from '../../src/domain/errors/appError';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumOptions(): LaunchOptions {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new AppError(
      'invalidConfig',
      `Chromium was not found as ${names[0]}. Install it, or set CHROMIUM_PATH.`,
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
