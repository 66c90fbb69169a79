import { randomUUID } from 'node:crypto';
import { listOperations } from '../../../../src/database/sync/statusQueries';
import type { VisitOutcome } from '../../../../src/domain/entities/visit';
import { resolveLimits } from '../../../../src/domain/measurement/resolveLimits';
import { finishVisit } from '../../../../src/services/visits/finishVisit';
import { undoVisit } from '../../../../src/services/visits/visitActions';
import { setUpOfficeFixture } from '../../../../test/support/officeFixture';
import { buildCreate, buildUpdate, listPulledRecords } from '../../../../test/support/syncRequests';

const { fixture, pushAs, pullAs, openDevice, findOnServer, issueInvoice } = setUpOfficeFixture();

async function listFlagReasons() {
  return listPulledRecords(await pullAs('master'), 'reviewFlag').map(({ reason }) => reason);
}

describe('a measurement', () => {
  async function pushExcessiveLoss() {
    const id = randomUUID();
    const values = { o2_pct: 5, co_ppm: 20, flueTemp_C: 320, ambientTemp_C: 20 };
    const limits = resolveLimits({ fuel: 'naturalGas', nominalKw: 20, condensing: true });
    const measurement = { ...fixture.house.measurement, id, values, limits };
    await pushAs('employee', buildCreate('measurement', measurement));
    return findOnServer('measurement', id);
  }

  test('does not pass by limits that are too lenient for its appliance', async () => {
    expect(await pushExcessiveLoss()).toMatchObject({ verdict: 'fail', passed: false });
  });

  test('whose verdict the server changed names the exceeded limit', async () => {
    expect(await pushExcessiveLoss()).toMatchObject({
      defects: [expect.stringContaining('Abgasverlust')],
    });
  });

  test('whose verdict the server changed is flagged', async () => {
    await pushExcessiveLoss();
    expect(await listFlagReasons()).toEqual(['verdictChanged']);
  });

  test('keeps its verdict when its notes are edited after the limits were tightened', async () => {
    const { id } = fixture.house.measurement;
    const lossLimits = [{ fuel: 'naturalGas', limit_pct: 4 }];
    await pushAs('master', buildUpdate('district', fixture.districtId, { lossLimits }));
    await pushAs('employee', buildUpdate('measurement', id, { notes: 'Keller' }));
    expect(await findOnServer('measurement', id)).toMatchObject({ notes: 'Keller', passed: true });
  });
});

test.each([
  [1, []],
  [2, ['cancelledTwice']],
])('%i cancellations of one invoice give the flags %j', async (count, expected) => {
  const { id: cancelsInvoiceId } = await issueInvoice();
  for (let index = 0; index < count; index++) {
    const values = { id: randomUUID(), status: 'issued', number: `S-${index}`, cancelsInvoiceId };
    await pushAs('employee', buildCreate('invoice', { ...fixture.house.invoice, ...values }));
  }
  expect(await listFlagReasons()).toEqual(expected);
});

describe('a visit finished offline', () => {
  async function finishOffline(outcome: VisitOutcome) {
    const device = await openDevice('employee');
    const appointment = (await device.findRecord('appointment', fixture.house.appointment.id))!;
    const visit = await device.store.write((writer) =>
      finishVisit({ writer, user: device.user, timestamp: appointment.end }, appointment, {
        outcome,
      }),
    );
    return { device, visit };
  }

  function moveAppointment() {
    const span = { start: '2026-03-05T08:00:00.000Z', end: '2026-03-05T09:00:00.000Z' };
    return pushAs('master', buildUpdate('appointment', fixture.house.appointment.id, span));
  }

  function reassignProperty() {
    const assignedUserId = fixture.colleague.user.id;
    return pushAs('master', buildUpdate('property', fixture.house.property.id, { assignedUserId }));
  }

  async function getStatus() {
    return (await findOnServer('appointment', fixture.house.appointment.id))!.status;
  }

  test.each([
    ['done', 'done'],
    ['noAccess', 'planned'],
  ] as const)('as %s leaves a moved appointment %s', async (outcome, expected) => {
    const { device } = await finishOffline(outcome);
    await moveAppointment();
    await device.sync.syncNow();
    expect(await getStatus()).toBe(expected);
  });

  test('refuses no operation for a moved appointment', async () => {
    const { device } = await finishOffline('done');
    await moveAppointment();
    await device.sync.syncNow();
    expect(await listOperations(device.store.db, ['superseded', 'refused'], 10)).toEqual([]);
  });

  test('and reverted leaves a moved appointment planned', async () => {
    const { device, visit } = await finishOffline('done');
    await undoVisit(device, visit.id);
    await moveAppointment();
    await device.sync.syncNow();
    expect(await getStatus()).toBe('planned');
  });

  test('closes an appointment that was handed over', async () => {
    const { device } = await finishOffline('done');
    await reassignProperty();
    await device.sync.syncNow();
    expect(await getStatus()).toBe('done');
  });
});
