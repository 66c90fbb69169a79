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

const DISABLED_FEATURES = [
  // Each new window would load the address bar's popups, for about a second of CPU time.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // A spare renderer belongs to one context, so most would be started in vain.
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own. These of its entries use the network or affect tests.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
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
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
