import { defineState, pressControl, restartApp, waitForText, type Scene } from '../support/scene';

export const emptyScenes: Scene[] = [
  defineState('Calendar-empty', [waitForText('calendar:noAppointmentsYet')]),
  ...['Contacts', 'OpenWork', 'Documents'].map((tab) =>
    defineState(`${tab}-empty`, [pressControl(`common:tabs.${tab}`, 'tab')]),
  ),
  defineState('Calendar-setupHidden', [
    pressControl('common:tabs.Calendar', 'tab'),
    pressControl('district:setup.hide'),
  ]),
  defineState('Lock', [
    pressControl('common:tabs.Settings', 'tab'),
    pressControl('account:biometricLock', 'switch'),
    waitForText(/^Match$/),
    pressControl(/^Match$/),
    ({ page }) => page.getByRole('switch', { checked: true, name: /Biometric|Sperre/ }).waitFor(),
    restartApp,
    waitForText(/^Match$/),
    ({ page }) => page.locator('dialog').getByRole('button', { name: 'Close' }).click(),
  ]),
];
