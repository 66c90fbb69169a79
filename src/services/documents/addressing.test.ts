import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import {
  createCertificate,
  LEAK_RATES,
  measureLeak,
  toReference,
} from '../../../test/support/letterFixture';
import { listPropertyRecords } from '../../database/queries/records';
import type { DocumentReference } from '../../domain/entities/email';
import { updateContact } from '../contacts/contacts';
import { groupOpenDefectsByFlat } from '../defects/defectNotices';
import { groupByAddressee } from '../mail/emailRecipient';
import { queueForAddressees } from '../mail/queueEmail';
import { writeDocuments } from './documentTransaction';
import { createReport } from './storeReport';

let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
});

async function findAddresseeName(reference: DocumentReference) {
  const [group] = await groupByAddressee(fixture.session.store.db, fixture.propertyId, [reference]);
  return group.addressee?.name ?? null;
}

describe('in a block of flats', () => {
  let flats: Awaited<ReturnType<typeof addFlat>>[];
  beforeEach(async () => {
    flats = [await addFlat(1), await addFlat(2), await addFlat(3)];
  });

  async function addFlat(number: number) {
    const { addRecord, origin } = fixture;
    const { id: unitId } = await addRecord('unit', { label: `WE ${number}` });
    const email = `owner${number}@example.com`;
    const owner = await addRecord('contact', {
      unitId,
      role: 'owner',
      name: `Owner ${number}`,
      email,
    });
    const boiler = await addRecord('installation', {
      unitId,
      kind: 'fireplace',
      fuel: 'naturalGas',
    });
    await addRecord('detector', { unitId, type: 'smoke', room: 'Flur', installedOn: origin.today });
    const defect = await addRecord('defect', {
      installationId: boiler.id,
      area: 'fireplace',
      severity: 'minor',
      text: 'Türdichtung defekt',
      foundOn: origin.today,
      deadline: origin.today,
    });
    return { unitId, owner, boiler, defect };
  }

  const createNotice = (...notifiedFlats: typeof flats) =>
    createReport(fixture.session, {
      type: 'defectNotice',
      propertyId: fixture.propertyId,
      defectIds: notifiedFlats.map(({ defect }) => defect.id),
    });
  const createDetectorReport = ({ unitId }: (typeof flats)[number]) =>
    createReport(fixture.session, {
      type: 'detectorReport',
      propertyId: fixture.propertyId,
      unitId,
    });
  async function createFlatCertificate({ boiler }: (typeof flats)[number]) {
    const { id } = await measureLeak(fixture.session, boiler.id, LEAK_RATES.tight);
    return createCertificate(fixture.session, id);
  }

  describe.each([
    ['defect notice', createNotice],
    ['detector report', createDetectorReport],
    ['certificate', createFlatCertificate],
  ])('a %s for flat 2', (_name, createLetter) => {
    test('names that flat and its owner, and no other', async () => {
      const page = String(
        await fixture.readPdfBytes('document', (await createLetter(flats[1])).id),
      );
      expect(new Set(page.match(/(WE|Owner) \d/g))).toEqual(new Set(['WE 2', 'Owner 2']));
    });

    test("is e-mailed to that flat's owner", async () => {
      expect(await findAddresseeName(toReference(await createLetter(flats[1])))).toBe('Owner 2');
    });
  });

  test('the same defect in another flat gets its own letter, also to the same addressee', async () => {
    for (const { owner } of flats)
      await updateContact(fixture.session, owner.id, { role: 'tenant' });
    const notices = [await createNotice(flats[1]), await createNotice(flats[2])];
    expect(notices).toMatchObject([
      { title: 'Mängelmeldung WE 2', replacesDocumentId: null },
      { title: 'Mängelmeldung WE 3', replacesDocumentId: null },
    ]);
  });

  test('the open defects are offered as one notice per flat', async () => {
    expect(
      await groupOpenDefectsByFlat(fixture.session.store.db, fixture.propertyId),
    ).toMatchObject(
      flats.map(({ unitId, defect }) => ({ unit: { id: unitId }, defectIds: [defect.id] })),
    );
  });

  test('a notice about two flats goes to a contact of the house', async () => {
    const notice = await createNotice(flats[0], flats[1]);
    expect(await findAddresseeName(toReference(notice))).toBe('Erika Müller');
  });

  test("two flats' certificates are queued in two e-mails", async () => {
    const { session, propertyId } = fixture;
    const first = toReference(await createFlatCertificate(flats[0]));
    const second = toReference(await createFlatCertificate(flats[1]));
    await writeDocuments(session, (transaction) =>
      queueForAddressees(transaction, propertyId, [first, second]),
    );
    const emails = await listPropertyRecords(session.store.db, 'email', propertyId);
    expect(
      Object.fromEntries(emails.map((email) => [email.toAddress, email.attachments])),
    ).toMatchObject({
      'owner1@example.com': [first],
      'owner2@example.com': [second],
    });
  });

  test('a document that names nobody is proposed to no resident', async () => {
    await updateContact(fixture.session, fixture.contactId, {
      unitId: flats[0].unitId,
      isInvoiceRecipient: true,
    });
    const report = await fixture.addRecord('document', { title: 'Bericht', kind: 'report' });
    expect(await findAddresseeName(toReference(report))).toBeNull();
  });
});

describe('the addressee of an invoice', () => {
  async function issueInvoiceTo(name: string) {
    const { recipient } = await fixture.buildDraft();
    const { id } = await fixture.issueSignedInvoice({ recipient: { ...recipient!, name } });
    return { entity: 'invoice', recordId: id } as const;
  }

  test.each([
    ['Dr. Erika Müller', 'Erika Müller'],
    ['Erika und Hans Mueller', 'Erika Müller'],
    ['Hans Müller', null],
  ])('whose recipient was edited to %s is %s', async (name, expected) => {
    expect(await findAddresseeName(await issueInvoiceTo(name))).toBe(expected);
  });

  test('stays after the contact is renamed', async () => {
    const invoice = await issueInvoiceTo('Erika Müller');
    await updateContact(fixture.session, fixture.contactId, {
      givenName: 'Erika',
      familyName: 'Voß',
    });
    expect(await findAddresseeName(invoice)).toBe('Erika Voß');
  });

  test('stays after an owner is added', async () => {
    const invoice = await issueInvoiceTo('Erika Müller');
    await fixture.addRecord('contact', { role: 'owner', name: 'Hans Eigner' });
    expect(await findAddresseeName(invoice)).toBe('Erika Müller');
  });
});
