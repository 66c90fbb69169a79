import { signInUntilCalendar } from '../../journeys/support/device';
import { interruptBackfill } from '../../journeys/support/sync';
import {
  defineScreen,
  defineState,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

/** Leaves the backfill's second request unanswered. */
const signInWithoutBackfill: Step = async ({ page, district }) => {
  await interruptBackfill(page);
  await page.route(/since=2.*removals=false/, () => {});
  await signInUntilCalendar(page, district.master);
};

export const firstSyncScenes: Scene[] = [
  defineState(
    'Calendar-loading',
    [signInWithoutBackfill, waitForText(/^[1-9]\d?\s?%/)],
    [
      defineScreen('AppointmentEditor-loading', [pressControl('calendar:editAppointment')]),
      defineState('Contacts-loading', [pressControl('common:tabs.Contacts', 'tab')]),
    ],
  ),
];
