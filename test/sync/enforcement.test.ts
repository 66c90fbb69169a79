import { randomUUID } from 'node:crypto';
import { deliverEmail } from '../../server/mail/deliverEmail';
import { loadEnforcementSteps } from '../../src/database/queries/enforcementSteps';
import { listPropertyRecords } from '../../src/database/queries/records';
import { buildStepVoid } from '../../src/domain/enforcement/steps';
import { createReport } from '../../src/services/documents/storeReport';
import { withdrawEmail } from '../../src/services/mail/emailWithdrawal';
import { sendThroughServer } from '../../src/services/mail/sendDocuments';
import { toReference } from '../support/letterFixture';
import { startSmtpServer, type TestSmtpServer } from '../support/smtpServer';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate } from '../support/syncRequests';
import type { TestDevice } from '../support/testDevice';

const serverOptions = {};
let smtp: TestSmtpServer;
beforeAll(async () => {
  smtp = await startSmtpServer();
  Object.assign(serverOptions, { mail: smtp.config });
});
const { fixture, openDevice, pushAs } = setUpSyncFixture(serverOptions);
afterAll(() => smtp.stop());

describe('a mailed defect notice', () => {
  let employee: TestDevice;
  let propertyId: string;
  let notice: { id: string };
  beforeEach(async () => {
    employee = await openDevice('employee');
    propertyId = fixture.house.property.id;
    notice = await createReport(employee, {
      type: 'defectNotice',
      propertyId,
      defectIds: [fixture.house.defect.id],
    });
  });

  async function queueNotice(toAddress = 'anna@example.com') {
    await employee.updateRecord('contact', fixture.house.contact.id, { email: toAddress });
    await sendThroughServer(employee, {
      propertyId,
      toAddress,
      documents: [toReference(notice)],
      isConfirmed: true,
    });
    const emails = await listPropertyRecords(employee.store.db, 'email', propertyId);
    return emails.find(({ attachments }) => attachments.length > 0)!.id;
  }

  /** The e-mail's final status, and the steps that the master's device then holds. */
  async function deliverNotice(emailId: string) {
    await employee.sync.syncNow();
    await deliverEmail(fixture.server.context, emailId);
    const master = await openDevice('master');
    const { status } = (await master.findRecord('email', emailId))!;
    const { steps, queuedSteps } = await loadEnforcementSteps(master.store.db, propertyId);
    return { status, steps, queuedSteps };
  }

  test('is recorded by the server once it is sent', async () => {
    expect(await deliverNotice(await queueNotice())).toMatchObject({
      steps: [
        { stage: 'notified', channel: 'email', documentId: notice.id, userId: employee.user.id },
      ],
      queuedSteps: [],
    });
  });

  test('notifies nobody if its address is refused', async () => {
    smtp.refusals.set('unknown@example.com', '550 5.1.1 User unknown');
    const result = await deliverNotice(await queueNotice('unknown@example.com'));
    expect(result).toEqual({ status: 'failed', steps: [], queuedSteps: [] });
  });

  test('notifies nobody if it is withdrawn', async () => {
    const emailId = await queueNotice();
    await withdrawEmail(employee, emailId);
    expect(await deliverNotice(emailId)).toEqual({
      status: 'withdrawn',
      steps: [],
      queuedSteps: [],
    });
  });

  test('is sent without a step if its request is malformed', async () => {
    const emailId = await queueNotice();
    await employee.updateRecord('document', notice.id, {
      reportRequest: { type: 'defectNotice', defectIds: ['x'], matters: [null] },
    });
    expect(await deliverNotice(emailId)).toEqual({ status: 'sent', steps: [], queuedSteps: [] });
  });
});

describe('an employee', () => {
  const buildStep = (userId: string, values: object) => ({
    id: randomUUID(),
    propertyId: fixture.house.property.id,
    matterType: 'defect',
    sourceId: fixture.house.defect.id,
    date: '2026-03-02',
    channel: 'post',
    userId,
    ...values,
  });

  test.each([
    [{ stage: 'reported', isDanger: true }, 'applied'],
    [{ stage: 'reported' }, 'refused'],
    [{ stage: 'reported', isDanger: true, matterType: 'missingProof' }, 'refused'],
    [{ stage: 'reminded' }, 'refused'],
  ])('who records the step %j gets the status %s', async (values, status) => {
    const step = buildStep(fixture.employee.user.id, values);
    expect(await pushAs('employee', buildCreate('enforcementStep', step))).toMatchObject({
      status,
    });
  });

  test("cannot void the master's step", async () => {
    const step = buildStep(fixture.master.user.id, { stage: 'notified' });
    await pushAs('master', buildCreate('enforcementStep', step));
    const stepVoid = buildStepVoid(step, fixture.employee.user.id, new Date().toISOString());
    expect(await pushAs('employee', buildCreate('enforcementStep', stepVoid))).toMatchObject({
      code: 'forbidden',
    });
  });
});
