import {
  defineScreen,
  defineState,
  goBack,
  pressControl,
  restartApp,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const openSettings = pressControl('common:tabs.Settings', 'tab');

/** The preview's bar is hidden, so its checkbox cannot take a real click. */
const toggleAirplaneMode: Step = ({ page }) =>
  page.getByLabel('Airplane mode').dispatchEvent('click');

export const emptyScenes: Scene[] = [
  defineState('Calendar-empty', [waitForText('calendar:noAppointmentsYet')]),
  ...['Contacts', 'OpenWork', 'Documents'].map((tab) =>
    defineState(`${tab}-empty`, [pressControl(`common:tabs.${tab}`, 'tab')]),
  ),
  defineState('Calendar-setupHidden', [
    pressControl('common:tabs.Calendar', 'tab'),
    pressControl('district:setup.hide'),
  ]),
  defineScreen('Assignment-empty', [openSettings, pressControl('settings:assignment')]),
  defineScreen('HandOver-empty', [openSettings, pressControl('settings:handOver')]),
  defineScreen('DefectStatistics-empty', [openSettings, pressControl('settings:defectStatistics')]),
  {
    name: 'Team-offline',
    steps: [
      openSettings,
      toggleAirplaneMode,
      pressControl('settings:team'),
      waitForText('common:needsConnection'),
    ],
    close: async (tour) => {
      await goBack(tour);
      await toggleAirplaneMode(tour);
    },
  },
  defineState('Lock', [
    openSettings,
    pressControl('account:biometricLock', 'switch'),
    waitForText(/^Match$/),
    pressControl(/^Match$/),
    ({ page }) => page.getByRole('switch', { checked: true, name: /Biometric|Sperre/ }).waitFor(),
    restartApp,
    waitForText(/^Match$/),
    ({ page }) => page.locator('dialog').getByRole('button', { name: 'Close' }).click(),
  ]),
];
