export { expect } from '@playwright/test';
export { advanceClock, getNow, getToday } from './clock';
export { submitSignIn, VIEWPORTS } from './device';
export type { JourneyDistrict } from './district';
export { test } from './fixtures';
export { downloadFile, readPdf, readShownPdf } from './pdf';
export { goOffline, goOnline, queryDevice, setForeground, syncNow, waitForSync } from './sync';
