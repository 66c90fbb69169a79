import { randomUUID } from 'node:crypto';
import { openStore } from '../../src/database/openStore';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import type { DocumentReference } from '../../src/domain/entities/email';
import type { EntityInput, EntityName } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import type { FormTemplateName, FormValues } from '../../src/domain/forms/formTemplates';
import type { InvoiceDraft } from '../../src/domain/invoices/invoiceDraft';
import type { Platform } from '../../src/ports/platform';
import {
  createSignature,
  writeDocuments,
  type DocumentSession,
} from '../../src/services/documents/documentTransaction';
import { ensurePdf } from '../../src/services/documents/pdfRendering';
import { createFileStore } from '../../src/services/files/createFileStore';
import { proposeForm } from '../../src/services/forms/formDrafts';
import { signForm } from '../../src/services/forms/signForm';
import { issueInvoice } from '../../src/services/invoices/issueInvoice';
import { proposeInvoice } from '../../src/services/invoices/proposeInvoice';
import { addProperty } from './propertyFixture';
import { createTestPlatform } from './testPlatform';

export const FIRM = {
  firmName: 'Schornsteinfegerbetrieb Rußmann',
  street: 'Handwerkerhof',
  houseNo: '4',
  postcode: '22359',
  city: 'Hamburg',
  email: 'buero@example.com',
  taxNumber: '50/123/45678',
  iban: 'DE89370400440532013000',
  creditorId: 'DE98ZZZ09999999999',
};
export const SIGNATURE = {
  signerName: 'Erika Müller',
  svgPath: 'M40 150C90 20 140 190 220 90S400 170 560 80',
};
export const ITEMS = [
  { text: 'Anfahrt', qty: '2', unitPrice: '10.50' },
  { text: 'Material', qty: '1', unitPrice: '3.00' },
];

export type DocumentFixture = Awaited<ReturnType<typeof addCustomer>>;

/** A device without a server, with a complete firm and one customer. */
export async function createDocumentFixture(overrides: Partial<Platform> = {}) {
  const platform = createTestPlatform(overrides);
  const store = await openStore(await platform.sqlite.openDatabase('test'), platform);
  const api = { sendRequest: () => Promise.reject(new AppError('serverUnreachable', 'No server')) };
  const districtId = randomUUID();
  const user = {
    id: 'U12',
    districtId,
    email: 'jonas@example.com',
    name: 'Jonas Albers',
    role: 'master',
  } as const;
  await store.write(async (writer) => {
    await writer.createRecord('district', { id: districtId, name: 'Walddörfer', ...FIRM });
    await writer.createRecord('user', user);
  });
  const files = createFileStore({ platform, store, api, directoryPath: 'files' });
  return addCustomer({ platform, store, files, user, device: { id: randomUUID(), number: 2 } });
}

/** Adds a property with its operator, and returns shortcuts for making its documents. */
export async function addCustomer(session: DocumentSession) {
  const { store, user, files } = session;
  const { propertyId, contactIds } = await addProperty(
    store,
    { assignedUserId: user.id, customerNo: '10042' },
    [{ name: 'Erika Müller' }],
  );
  const origin = {
    districtId: user.districtId,
    propertyId,
    today: toLocalDate(session.platform.clock.getNow()),
  };

  async function buildDraft(changes: Partial<InvoiceDraft> = {}) {
    return {
      ...(await proposeInvoice(store.db, origin)),
      items: ITEMS,
      paidCash: true,
      ...changes,
    };
  }

  return {
    session,
    origin,
    propertyId,
    contactId: contactIds[0],
    buildDraft,
    addRecord: <Name extends EntityName>(
      entity: Name,
      input: Omit<EntityInput<Name>, 'propertyId'>,
    ) =>
      store.write((writer) =>
        writer.createRecord(entity, { propertyId, ...input } as EntityInput<Name>),
      ),
    async issueSignedInvoice(changes: Partial<InvoiceDraft> = {}) {
      const draft = await buildDraft(changes);
      return writeDocuments(session, async (transaction) => {
        const signature = await createSignature(transaction, propertyId, SIGNATURE);
        return issueInvoice(transaction, draft, signature.id);
      });
    },
    async createSignedForm(template: FormTemplateName, fields: FormValues = {}) {
      const draft = await proposeForm(store.db, origin, template, randomUUID());
      return writeDocuments(session, async (transaction) => {
        const signature = await createSignature(transaction, propertyId, SIGNATURE);
        return signForm(
          transaction,
          { ...draft, fields: { ...draft.fields, ...fields } },
          signature.id,
        );
      });
    },
    /** With the test platform's printer, the text of the PDF is its HTML. */
    async readPdfBytes(entity: DocumentReference['entity'], recordId: string) {
      const fileKey = await ensurePdf(session, { entity, recordId });
      return Buffer.from(await files.readFile({ entity, recordId, fileKey }));
    },
  };
}

/** Adds flats with three inspected detectors each. The second detector has a defect. */
export async function addDetectorBlock({ addRecord, origin }: DocumentFixture, flatCount: number) {
  const units = [];
  for (let flatNumber = 1; flatNumber <= flatCount; flatNumber++) {
    const unit = await addRecord('unit', { label: `WE ${flatNumber}` });
    units.push(unit);
    for (const room of ['Flur', 'Kinderzimmer', 'Schlafzimmer']) {
      const detector = await addRecord('detector', {
        unitId: unit.id,
        type: 'smoke',
        room,
        installedOn: origin.today,
      });
      const hasDefect = flatNumber === 1 && room === 'Kinderzimmer';
      await addRecord('detectorLog', {
        detectorId: detector.id,
        date: origin.today,
        result: hasDefect ? 'defect' : 'ok',
        failedChecks: hasDefect ? ['battery'] : [],
      });
    }
  }
  return units;
}
