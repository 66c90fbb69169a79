import { DAY_MS } from '../../../src/domain/dates/durations';
import { getNow, syncNow } from '../../journeys/support';
import { setDeviceClockError } from '../../journeys/support/clock';
import {
  defineScreen,
  defineState,
  fillField,
  pressControl,
  restartApp,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const PUSH_URL = '**/sync/push';
const MAX_ATTEMPTS = 5;

function saveNotesWithoutServer(stopIndex: number, notes: string): Step[] {
  return [
    ({ page }) => page.route(PUSH_URL, (route) => route.abort()),
    pressControl('calendar:editAppointment', 'button', stopIndex),
    fillField('calendar:notes', notes),
    pressControl('common:save'),
    waitForText('sync:marks.pending'),
  ];
}

const openSyncScreen = pressControl(/Not sent|Nicht gesendet/);

const changeNotesOnServer: Step = async ({ page, district }) => {
  const propertyId = district.batch.property![0].id;
  const { id } = district.batch.appointment!.find((record) => record.propertyId === propertyId)!;
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { notes: 'Schlüssel liegt beim Nachbarn' }),
  );
  await page.unroute(PUSH_URL);
};

const exhaustAttempts: Step = async (tour) => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    await Promise.all([
      tour.page.waitForEvent('requestfailed'),
      pressControl('sync:syncNow')(tour),
    ]);
  }
};

const addFailedEmail: Step = ({ district }) =>
  district.write((writer) =>
    writer.createRecord('email', {
      propertyId: district.batch.property![0].id,
      userId: district.employee.id,
      toAddress: 'jan.mueller@example.com',
      subject: 'Ihr Termin: Lindenstraße 1',
      body: '',
      createdAt: getNow().toISOString(),
      status: 'failed',
      failureReason: 'recipientRejected',
    }),
  );

function receivePhone(phone: string): Step {
  return async ({ page, district }) => {
    const { id } = district.batch.contact![0];
    await district.write((writer) => writer.updateRecord('contact', id, { phone }));
    await syncNow(page);
  };
}

const addAttachmentWithoutFile: Step = ({ district }) =>
  district.write((writer) =>
    writer.createRecord('document', {
      propertyId: district.batch.property![0].id,
      title: 'Grundriss',
      kind: 'other',
      pdfUri: `${'a'.repeat(64)}.pdf`,
    }),
  );

export const syncScenes: Scene[] = [
  defineState(
    'Calendar-wrongClock',
    [({ page }) => setDeviceClockError(page, 365 * DAY_MS), waitForText('sync:wrongClock.title')],
    [defineState('Calendar-correctedClock', [({ page }) => setDeviceClockError(page, 0)])],
  ),
  defineScreen(
    'Sync-changedAgain',
    [
      pressControl(/Müller/),
      pressControl(/Müller (Operator|Betreiber)/),
      fillField('records:fields.phone', '040 111111'),
      receivePhone('040 222222'),
      pressControl('common:save'),
      waitForText('common:saved'),
      pressControl('common:back'),
      pressControl(/^1 (conflict|Konflikt)/),
      receivePhone('040 333333'),
      waitForText('sync:earlier'),
    ],
    [defineState('Sync-resolved', [pressControl('sync:takeTheirs')])],
  ),
  defineScreen(
    'Sync-failedEmail',
    [addFailedEmail, restartApp, pressControl('sync:status.failedEmails_one')],
    [defineState('Sync-dismissedEmail', [pressControl('sync:dismiss')])],
  ),
  defineState('Calendar-unsent', saveNotesWithoutServer(0, 'Bitte zweimal klingeln'), [
    defineState(
      'Sync-problems',
      [
        openSyncScreen,
        changeNotesOnServer,
        pressControl('sync:syncNow'),
        waitForText('sync:applyAgain'),
        pressControl('common:back'),
        ...saveNotesWithoutServer(1, 'Hintereingang nehmen'),
        openSyncScreen,
        exhaustAttempts,
        waitForText(/keeps trying|von selbst weiter/),
      ],
      [
        defineState(
          'Calendar-problems',
          [pressControl('common:back')],
          [defineState('Settings-employee', [pressControl('common:tabs.Settings', 'tab')])],
        ),
      ],
    ),
  ]),
  defineState(
    'Calendar-unfinished',
    [
      ({ page }) => page.unroute(PUSH_URL),
      addAttachmentWithoutFile,
      restartApp,
      waitForText(/for the next days|für die nächsten Tage/),
    ],
    [defineState('Sync-unfinished', [pressControl(/for the next days|für die nächsten Tage/)])],
  ),
];
