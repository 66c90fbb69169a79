import {
  createVisitFixture,
  FIRST_DAY,
  GAS_BOILER,
  LAST_YEAR,
  READINGS,
  STOVE,
  type VisitFixture,
} from '../../../test/support/visitFixture';
import { listCalendarEntriesFrom } from '../../database/queries/appointments';
import { getEntryState } from '../../domain/calendar/calendarEntry';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import { setAppointmentStatus } from '../calendar/appointmentActions';
import { finishVisitAsPlanned, saveWorkMarks, undoVisit } from './visitActions';

const FOLLOW_UP = { date: '2027-01-15', time: '10:00' };
const NO_ACCESS = { outcome: 'noAccess', noAccessReason: 'nobodyHome' } as const;
const LAST_WEEK = '2027-01-01';

let house: VisitFixture;

beforeEach(async () => {
  house = await createVisitFixture();
});
afterEach(() => house.session.store.close());

async function listPlannedAppointments() {
  return (await house.listRecords('appointment')).filter(({ status }) => status === 'planned');
}

async function listSweptIds() {
  const entries = (await house.listEntries()).filter(({ source }) => source === 'visit');
  return entries.map(({ installationId }) => installationId);
}

describe('with a stove that is due', () => {
  let stoveId: string;

  beforeEach(async () => {
    stoveId = await house.addFireplace(STOVE, ['sweep']);
  });

  test('a sweep moves the due date on by the interval', async () => {
    await house.makeVisit(['sweep']);

    expect(await house.getInstallation(stoveId)).toMatchObject({ sweepDueOn: '2027-07-08' });
  });

  test('no access records no work', async () => {
    await house.makeVisit(['sweep'], NO_ACCESS);

    expect(await listSweptIds()).toEqual([]);
  });

  test('a stove that is not due is left out', async () => {
    await house.addFireplace(STOVE, ['sweep'], LAST_WEEK);

    await house.makeVisit(['sweep']);

    expect(await listSweptIds()).toEqual([stoveId]);
  });

  test('unchecking a second due stove makes the visit partial', async () => {
    const skippedId = await house.addFireplace(STOVE, ['sweep']);
    const appointment = await house.planAppointment(['sweep']);
    await saveWorkMarks(house.session, appointment.id, [`sweep/${skippedId}`], false);

    const visit = await finishVisitAsPlanned(house.session, appointment);

    expect(visit.outcome).toBe('partial');
    expect(await listSweptIds()).toEqual([stoveId]);
  });

  test('an undo restores the last date and the appointment', async () => {
    const visit = await house.makeVisit(['sweep']);

    await undoVisit(house.session, visit.id);

    expect(await house.getInstallation(stoveId)).toMatchObject({ sweepDoneOn: LAST_YEAR });
    expect(await listPlannedAppointments()).toMatchObject([{ id: visit.appointmentId }]);
  });

  test('undoing two visits, the earlier one first, restores the date before both', async () => {
    const firstVisit = await house.makeVisit(['sweep']);
    house.advanceDays(180);
    const secondVisit = await house.makeVisit(['sweep']);

    await undoVisit(house.session, firstVisit.id);
    await undoVisit(house.session, secondVisit.id);

    expect(await house.getInstallation(stoveId)).toMatchObject({ sweepDoneOn: LAST_YEAR });
  });

  test('the follow-up has the remaining task', async () => {
    const result = { outcome: 'partial', tasks: ['sweep'], followUp: FOLLOW_UP } as const;

    await house.makeVisit(['sweep', 'energyLaw'], result);

    expect(await listPlannedAppointments()).toMatchObject([
      { tasks: ['energyLaw'], start: '2027-01-15T09:00:00.000Z' },
    ]);
  });

  test("an employee's visit does not count as a fireplace survey", async () => {
    const session = { ...house.session, user: { ...house.session.user, role: 'employee' } };

    await finishVisitAsPlanned(session, await house.planAppointment(['survey']));

    expect(await house.getInstallation(stoveId)).toMatchObject({ surveyDoneOn: null });
  });
});

describe('a sweep when nothing is due', () => {
  let stoveId: string;

  beforeEach(async () => {
    stoveId = await house.addFireplace(STOVE, ['sweep'], LAST_WEEK);
  });

  test('counts for the only stove', async () => {
    await house.makeVisit(['sweep']);

    expect(await listSweptIds()).toEqual([stoveId]);
  });

  test('states the same work when another stove is recorded afterwards', async () => {
    const { id: visitId } = await house.makeVisit(['sweep']);
    await house.readReport({ type: 'visitReport', visitId });
    await house.addFireplace(STOVE, []);

    await house.readReport({ type: 'visitReport', visitId });

    const reports = await house.listRecords('document');
    expect(new Set(reports.map(({ shownFacts }) => shownFacts.work)).size).toBe(1);
  });

  test('counts for neither of two stoves unasked', async () => {
    await house.addFireplace(STOVE, ['sweep'], LAST_WEEK);

    await house.makeVisit(['sweep']);

    expect(await listSweptIds()).toEqual([]);
  });

  test('counts for the one of two stoves that the sweep confirms', async () => {
    await house.addFireplace(STOVE, ['sweep'], LAST_WEEK);

    await house.makeVisit(['sweep'], {}, [`sweep/${stoveId}`]);

    expect(await listSweptIds()).toEqual([stoveId]);
  });
});

describe('an inspection with a measurement', () => {
  const TASKS = ['inspection', 'measurement'];
  let boilerId: string;

  beforeEach(async () => {
    boilerId = await house.addFireplace(GAS_BOILER, TASKS, '2024-01-10');
  });

  test('is done with a complete reading', async () => {
    await house.saveReading(boilerId, READINGS.pass);

    expect(await house.makeVisit(TASKS)).toMatchObject({ outcome: 'done', tasks: TASKS });
  });

  test('is partial with an incomplete reading', async () => {
    await house.saveReading(boilerId, READINGS.incomplete);

    expect(await house.makeVisit(TASKS)).toMatchObject({
      outcome: 'partial',
      tasks: ['inspection'],
    });
  });

  test('reports the measurement as open without a reading', async () => {
    const { id: visitId } = await house.makeVisit(TASKS);

    expect(await house.readReport({ type: 'visitReport', visitId })).toMatch(
      /Ausgeführte Arbeiten Überprüfung \([^)]*\) Noch offen Messung/,
    );
  });

  test('keeps the reading for the next visit after an undo', async () => {
    await house.saveReading(boilerId, READINGS.pass);
    await undoVisit(house.session, (await house.makeVisit(TASKS)).id);

    expect(await house.makeVisit(TASKS)).toMatchObject({ outcome: 'done' });
  });

  test('records the defect of a failed reading once', async () => {
    await house.saveReading(boilerId, READINGS.fail);
    await undoVisit(house.session, (await house.makeVisit(TASKS)).id);

    await house.makeVisit(TASKS);

    expect(await house.listRecords('defect')).toMatchObject([{ deadline: '2027-02-19' }]);
  });

  test('records the repeat check beside an unrelated defect of the same day', async () => {
    const { id: measurementId } = await house.saveReading(boilerId, READINGS.fail);
    await house.addRecord('defect', {
      installationId: boilerId,
      area: 'fireplace',
      severity: 'minor',
      text: 'Verkleidung lose',
      foundOn: FIRST_DAY,
      deadline: '2027-12-01',
    });

    await house.makeVisit(TASKS);

    expect(await house.listRecords('defect')).toContainEqual(
      expect.objectContaining({ measurementId, deadline: '2027-02-19' }),
    );
  });
});

test('refuses the same visit a second time', async () => {
  const appointment = await house.planAppointment(['measurement']);
  await finishVisitAsPlanned(house.session, appointment);

  await expect(finishVisitAsPlanned(house.session, appointment)).rejects.toMatchObject({
    code: 'visitAlreadyFinished',
  });
});

test('no access, an undo and no access again leave one follow-up', async () => {
  const appointment = await house.planAppointment(['sweep']);
  const result = { ...NO_ACCESS, followUp: FOLLOW_UP };
  await undoVisit(house.session, (await house.finishAppointment(appointment, result)).id);

  const { followUpId } = await house.finishAppointment(appointment, result);

  expect(await listPlannedAppointments()).toMatchObject([{ id: followUpId, tasks: ['sweep'] }]);
});

test.each(['done', 'noAccess'])(
  'an appointment that was %s, planned again, moved and cancelled shows as cancelled',
  async (outcome) => {
    const { store } = house.session;
    const { appointmentId } = await house.makeVisit(['sweep'], { outcome });
    const span = { start: '2027-02-01T08:00:00.000Z', end: '2027-02-01T09:00:00.000Z' };
    await setAppointmentStatus(house.session, appointmentId, 'planned');
    await store.write((writer) => writer.updateRecord('appointment', appointmentId, span));

    await setAppointmentStatus(house.session, appointmentId, 'cancelled');

    const entries = await listCalendarEntriesFrom(store.db, null, span.start, 1);
    expect(entries.map(getEntryState)).toEqual(['cancelled']);
  },
);

test('counts the failed attempts since the last access', async () => {
  for (const result of [NO_ACCESS, {}, NO_ACCESS, NO_ACCESS]) {
    await house.makeVisit(['sweep'], result);
  }

  expect(countFailedAttempts(await house.listRecords('visit'))).toBe(2);
});
