import { randomUUID } from 'node:crypto';
import { saveFile } from '../../server/files/fileStorage';
import { createOfficeKey } from '../../server/office/officeKeys';
import { writeToDistrict, type DistrictWriter } from '../../server/sync/districtWriter';
import type { EntityInput } from '../../src/domain/entities/registry';
import { setUpSyncFixture } from './syncFixture';
import { insertTestHouse } from './syncRequests';
import { createTestDistrict } from './testAccounts';
import { TEST_FILE_BYTES } from './testRecords';

type Method = 'GET' | 'PUT' | 'PATCH';

/** Extends `setUpSyncFixture` with an office key of each test's district. */
export function setUpOfficeFixture() {
  const syncFixture = setUpSyncFixture();
  const { fixture } = syncFixture;
  const officeKey = { id: '', secret: '' };

  beforeEach(async () => {
    Object.assign(
      officeKey,
      await createOfficeKey(fixture.server.context, fixture.master.principal, 'PC'),
    );
  });

  function writeAsMaster<Result>(work: (writer: DistrictWriter) => Promise<Result>) {
    const author = { kind: 'server', userId: fixture.master.user.id } as const;
    return writeToDistrict(fixture.server.context, fixture.districtId, author, work);
  }

  return {
    ...syncFixture,
    officeKey,
    writeAsMaster,
    callOfficeApi(method: Method, path: string, payload?: object, secret = officeKey.secret) {
      const headers = { authorization: `Bearer ${secret}` };
      return fixture.server.app.inject({ method, url: `/office/v1${path}`, payload, headers });
    },
    /** Its PDF is `TEST_FILE_BYTES`, and is not uploaded yet. */
    issueInvoice: (values: Partial<EntityInput<'invoice'>> = {}) =>
      writeAsMaster((writer) =>
        writer.createRecord('invoice', {
          ...fixture.house.invoice,
          id: randomUUID(),
          status: 'issued',
          number: 'U2-1-00001',
          issuedOn: '2026-03-02',
          pdfUri: fixture.house.document.pdfUri,
          ...values,
        }),
      ),
    async uploadPdf(entity: 'invoice' | 'document', recordId: string, bytes = TEST_FILE_BYTES) {
      const fileKey = await saveFile(fixture.server.context, bytes, 'pdf');
      await writeAsMaster((writer) => writer.confirmFiles([{ entity, recordId, fileKey }]));
      return fileKey;
    },
    async createOtherDistrict() {
      const district = await createTestDistrict(fixture.server);
      const house = await insertTestHouse(fixture.server, district.employee);
      const { secret } = await createOfficeKey(
        fixture.server.context,
        district.master.principal,
        'PC',
      );
      return { ...district, house, secret };
    },
  };
}
