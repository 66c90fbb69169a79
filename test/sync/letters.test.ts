import { AxiosError, getAdapter } from 'axios';
import { listPropertyRecords } from '../../src/database/queries/records';
import { listOpenReviewFlags } from '../../src/database/queries/reviewFlags';
import { updateContact } from '../../src/services/contacts/contacts';
import { findVersionState } from '../../src/services/documents/versionState';
import { recordProposedDefect } from '../../src/services/measurement/measurements';
import { correctLeak, createCertificate, LEAK_RATES, measureLeak } from '../support/letterFixture';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildUpdate } from '../support/syncRequests';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, findOnServer, pushAs, assignProperty } = setUpSyncFixture();

let master: TestDevice;
let employee: TestDevice;
beforeEach(async () => {
  master = await openDevice('master');
  employee = await openDevice('employee');
});

const syncMasterFirst = () => syncDevices(master, employee, master);
const listFlagReasons = async () =>
  (await listOpenReviewFlags(master.store.db)).map(({ reason }) => reason);

describe('a failed measurement on two devices', () => {
  let measurementId: string;
  beforeEach(async () => {
    measurementId = (await measureLeak(employee, fixture.house.installation.id, LEAK_RATES.reduced))
      .id;
    await syncDevices(employee, master);
  });

  async function listLeakRates() {
    const measurement = (await master.findRecord('measurement', measurementId))!;
    return [...measurement.revisions, measurement].map(({ values }) => values.leakRate_lh);
  }

  test('keeps every correction of both', async () => {
    await correctLeak(master, measurementId, '3');
    await correctLeak(employee, measurementId, '4');
    await correctLeak(employee, measurementId, '4,5');
    await syncMasterFirst();
    expect(await listLeakRates()).toEqual([2.5, 3, 4, 4.5]);
  });

  test('lists the same correction once', async () => {
    await correctLeak(master, measurementId, '3');
    await correctLeak(employee, measurementId, '3');
    await syncMasterFirst();
    expect(await listLeakRates()).toEqual([2.5, 3]);
  });

  test('is flagged for the master if the later correction makes it a pass', async () => {
    await correctLeak(master, measurementId, LEAK_RATES.dangerous);
    await correctLeak(employee, measurementId, LEAK_RATES.tight);
    await syncMasterFirst();
    expect(await listFlagReasons()).toEqual(['failureCorrected']);
  });

  test.each([
    ['before', () => syncDevices(employee, master)],
    ['after', syncMasterFirst],
  ])('revises an unseen defect that arrives %s the correction', async (_order, syncInOrder) => {
    const { id } = await recordProposedDefect(employee, measurementId);
    await correctLeak(master, measurementId, LEAK_RATES.dangerous);
    await syncInOrder();
    expect(await findOnServer('defect', id)).toMatchObject({
      severity: 'danger',
      text: expect.stringContaining('6,5'),
    });
  });

  describe('whose certificate both replace', () => {
    let versionIds: string[];
    beforeEach(async () => {
      await createCertificate(employee, measurementId);
      await correctLeak(employee, measurementId, '3');
      await syncDevices(employee, master);
      versionIds = [
        (await createCertificate(master, measurementId)).id,
        (await createCertificate(employee, measurementId)).id,
      ];
      await syncMasterFirst();
    });

    test('has the first to reach the server as its current version', async () => {
      const states = versionIds.map((id) => findVersionState(employee.store.db, id));
      expect(await Promise.all(states)).toEqual(['current', 'replaced']);
    });

    test('has the other flagged', async () => {
      expect(await listOpenReviewFlags(master.store.db)).toMatchObject([
        { reason: 'replacedTwice', recordId: versionIds[1] },
      ]);
    });
  });
});

test("the server refuses to replace a document's PDF", async () => {
  const edit = buildUpdate('document', fixture.house.document.id, {
    pdfUri: `${'a'.repeat(64)}.pdf`,
  });
  expect(await pushAs('master', edit)).toMatchObject({ status: 'refused', code: 'recordFinal' });
});

describe('the invoice recipient', () => {
  let tenantId: string;
  beforeEach(async () => {
    const tenant = { propertyId: fixture.house.property.id, role: 'tenant', name: 'Tina' } as const;
    tenantId = (await employee.createRecord('contact', tenant)).id;
    await syncDevices(employee, master);
    await updateContact(master, fixture.house.contact.id, { isInvoiceRecipient: true });
  });

  async function markTenantAndSync() {
    await updateContact(employee, tenantId, { isInvoiceRecipient: true });
    await syncMasterFirst();
  }

  test('is the later of two that two devices mark', async () => {
    await markTenantAndSync();
    const contacts = await listPropertyRecords(
      master.store.db,
      'contact',
      fixture.house.property.id,
    );
    expect(contacts.filter(({ isInvoiceRecipient }) => isInvoiceRecipient)).toMatchObject([
      { id: tenantId },
    ]);
  });

  test('is flagged if it replaces a mark that its device had not seen', async () => {
    await markTenantAndSync();
    expect(await listFlagReasons()).toEqual(['recipientMarkedTwice']);
  });

  test('is not flagged if it replaces a known mark', async () => {
    await syncMasterFirst();
    await markTenantAndSync();
    expect(await listFlagReasons()).toEqual([]);
  });
});

describe('an owner who is edited on a reassigned property, when only the push succeeds,', () => {
  let device: TestDevice;
  let failsPull: boolean;
  const adapter = (config) =>
    failsPull && config.url === '/sync/pull'
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : getAdapter('http')(config);

  beforeEach(async () => {
    failsPull = false;
    device = await openDevice('employee', { http: { ...employee.platform.http, adapter } });
    await device.updateRecord('contact', fixture.house.contact.id, { phone: '0351 123456' });
    await assignProperty('colleague');
    failsPull = true;
    await device.sync.syncNow();
  });

  test("is still a certificate's addressee", async () => {
    const { recipient } = await createCertificate(device, fixture.house.measurement.id);
    expect(recipient?.name).toBe('Anna Albers');
  });

  test('is removed by the next pull', async () => {
    failsPull = false;
    await device.sync.syncNow();
    expect(await device.findRecord('contact', fixture.house.contact.id)).toBeNull();
  });
});
