import type { Page } from '@playwright/test';
import { CLOCK_OFFSET_KEY } from '../../../dev/storageKeys';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { setForeground, syncNow } from './sync';

/** Every journey starts on this Wednesday morning, whenever it runs. */
const START_TIME = '2027-03-10T09:00:00+01:00';

// A worker process runs one journey at a time, with its own server.
let offsetMs = 0;
resetClock();

export function resetClock(): void {
  offsetMs = Date.parse(START_TIME) - Date.now();
}

export function getClockOffsetMs(): number {
  return offsetMs;
}

/** The time of the journey's server and devices. */
export function getNow(): Date {
  return new Date(Date.now() + offsetMs);
}

export function getToday(): string {
  return toLocalDate(getNow());
}

/** Lets time pass for the server, for later devices, and for `pages` while they are in the background. */
export async function advanceClock(durationMs: number, ...pages: Page[]): Promise<void> {
  for (const page of pages) await setForeground(page, false);
  offsetMs += durationMs;
  for (const page of pages) {
    await setDeviceOffset(page, offsetMs);
    await setForeground(page, true);
  }
}

/** Sets one device's clock wrong, and lets it reach the server. */
export async function setDeviceClockError(page: Page, errorMs: number): Promise<void> {
  await setDeviceOffset(page, offsetMs + errorMs);
  await syncNow(page);
}

function setDeviceOffset(page: Page, deviceOffsetMs: number): Promise<void> {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [CLOCK_OFFSET_KEY, String(deviceOffsetMs)],
  );
}
