import { createRandom } from '../../dev/demo/random';
import type { FileReference } from '../../src/domain/sync/protocol';
import { ensurePdf } from '../../src/services/documents/pdfRendering';
import { sendThroughServer } from '../../src/services/mail/sendDocuments';
import { addCustomer, FIRM } from './documentFixture';
import { insertTestHouse } from './syncRequests';
import { createTestDistrict } from './testAccounts';
import { createTestDevice, type TestDevice } from './testDevice';
import type { TestServer } from './testServer';
import { ThrottlingProxy, type LinkProfile } from './throttlingProxy';

export const PHOTO_BYTES = 4_000_000;
const PDF_BYTES = 100_000;
const SIGNATURE_POINT_COUNT = 150;

export type WeakLinkDevice = Awaited<ReturnType<typeof openWeakLinkDevice>>;

/** In a new district, an employee's synced device behind a proxy, and the master's without one. */
export async function openWeakLinkDevice(server: TestServer, seed: number) {
  const random = createRandom(`weakLink/${seed}`);
  const accounts = await createTestDistrict(server);
  const house = await insertTestHouse(server, accounts.employee);
  const master = await createTestDevice(server, accounts.master);
  await master.sync.syncNow();
  await master.updateRecord('district', master.user.districtId, FIRM);
  await master.sync.syncNow();

  const proxy = await ThrottlingProxy.start(server.url);
  const device = await createTestDevice(proxy, accounts.employee, {
    ...proxy.createDevicePorts(),
    printer: { renderPdf: async () => random.getBytes(PDF_BYTES), printPdf: async () => {} },
  });
  const customer = await addCustomer(device);
  await device.sync.syncNow();

  function drawSignature(): string {
    const drawCurve = () => `C${Array.from({ length: 6 }, () => random.getDecimal(0, 600))}`;
    return `M0 0${Array.from({ length: SIGNATURE_POINT_COUNT }, drawCurve).join('')}`;
  }

  return {
    proxy,
    device,
    master,
    house,
    droppingLink: {
      kilobitsPerSecond: 200,
      getDropIntervalMs: () => random.getInteger(30_000, 60_000),
    } satisfies LinkProfile,
    /** Queues signed visits with a measurement and an invoice, and returns their size as JSON. */
    async queueVisits(count: number): Promise<number> {
      await device.store.write(async (writer) => {
        for (let index = 0; index < count; index++) {
          const svgPath = drawSignature();
          await writer.createRecord('signature', { ...house.signature, id: undefined, svgPath });
          for (const entity of ['measurement', 'visit', 'invoice'] as const) {
            await writer.createRecord(entity, { ...house[entity], id: undefined });
          }
        }
      });
      const operations = await device.store.db
        .selectFrom('syncOp')
        .select(['id', 'entity', 'recordId', 'op', 'baseVersion', 'payload', 'createdAt'])
        .execute();
      return Buffer.byteLength(JSON.stringify(operations));
    },
    async takePhoto(photographer: TestDevice, byteCount = PHOTO_BYTES): Promise<FileReference> {
      const fileKey = await photographer.files.saveFile(random.getBytes(byteCount), 'jpg');
      const photo = { ...house.photo, id: undefined, originalUri: fileKey };
      const { id } = await photographer.createRecord('photo', photo);
      return { entity: 'photo', recordId: id, fileKey };
    },
    async mailInvoice(toAddress: string): Promise<void> {
      const { id } = await customer.issueSignedInvoice();
      const invoice = { entity: 'invoice', recordId: id } as const;
      await ensurePdf(device, invoice);
      const { propertyId } = customer;
      await sendThroughServer(device, { propertyId, toAddress, documents: [invoice] });
    },
    async close(): Promise<void> {
      await Promise.all([device.close(), master.close()]);
      await proxy.stop();
    },
  };
}
