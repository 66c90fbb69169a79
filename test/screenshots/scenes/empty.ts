import { defineState, press, restartApp, waitForText, type Scene } from '../support/scene';

export const emptyScenes: Scene[] = [
  defineState('Calendar-empty', [waitForText('calendar:noAppointmentsYet')]),
  ...['Contacts', 'OpenWork', 'Documents'].map((tab) =>
    defineState(`${tab}-empty`, [press(`common:tabs.${tab}`, 'tab')]),
  ),
  defineState('Calendar-setupHidden', [
    press('common:tabs.Calendar', 'tab'),
    press('district:setup.hide'),
  ]),
  defineState('Lock', [
    press('common:tabs.Settings', 'tab'),
    press('account:biometricLock', 'switch'),
    waitForText(/^Match$/),
    press(/^Match$/),
    ({ page }) => page.getByRole('switch', { checked: true, name: /Biometric|Sperre/ }).waitFor(),
    restartApp,
    waitForText(/^Match$/),
    ({ page }) => page.locator('dialog').getByRole('button', { name: 'Close' }).click(),
  ]),
];
