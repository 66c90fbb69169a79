import type { Locator, Page } from '@playwright/test';
import { getButton } from './controls';
import type { JourneyDistrict } from './district';

/** The operators of the first two stops of every user's day in the demo district. */
export const GAS_CUSTOMER = /Müller/;
export const OIL_CUSTOMER = /Petersen/;

const KEY_LABELS: Record<string, string> = { '.': 'Decimal point', '-': 'Minus', ' ': 'Next' };

export function getKeypad(page: Page): Locator {
  return page.getByRole('group', { name: 'Keypad' });
}

export async function openMeasurementTab(page: Page, customer: RegExp): Promise<void> {
  await getButton(page, customer).first().click();
  await page.getByRole('tab', { name: 'Measurement' }).click();
}

export async function openRoutineForm(page: Page, customer: RegExp): Promise<void> {
  await getButton(page, customer).first().click();
  await getButton(page, 'Measure').click();
}

/** Types on the keypad. A space moves to the next field. */
export async function pressKeys(page: Page, keys: string): Promise<void> {
  for (const key of keys) await getButton(getKeypad(page), KEY_LABELS[key] ?? key).click();
}

/** The measurements in PostgreSQL that a journey took, oldest first. Seeded ones have no appointment. */
export async function readVisitMeasurements(district: JourneyDistrict): Promise<object[]> {
  const rows = await district.readRows<{ appointmentId: string | null; takenAt: string }>(
    'measurement',
  );
  return rows
    .filter(({ appointmentId }) => appointmentId !== null)
    .sort((first, second) => Number(new Date(first.takenAt)) - Number(new Date(second.takenAt)));
}
