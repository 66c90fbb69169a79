import {
  addSampleAppliance,
  createCertificate,
  SAMPLES,
  saveCheckedMeasurement,
} from '../../../test/support/certificateFixture';
import {
  createDocumentFixture,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { toReference } from '../../../test/support/letterFixture';
import { saveSweepSignature } from '../../database/queries/sweepSignature';
import { saveContactEmail } from '../mail/emailRecipient';
import { queueForAddressees } from '../mail/queueEmail';
import { sendThroughServer } from '../mail/sendDocuments';
import { writeDocuments } from './documentTransaction';
import { shareDocument } from './pdfFiles';
import { renewReport } from './storeReport';
import { loadSigningState } from './unsignedDocuments';

const toAddress = 'erika@example.com';

let fixture: DocumentFixture;
let certificate: { id: string };

beforeEach(async () => {
  fixture = await createDocumentFixture();
  await saveContactEmail(fixture.session, fixture.contactId, toAddress);
  const appliance = await addSampleAppliance(fixture, 'gas');
  certificate = await createCertificate(
    fixture,
    await saveCheckedMeasurement(fixture, appliance, SAMPLES.gas.entry),
  );
});

async function signCertificate() {
  await saveSweepSignature(fixture.session, SIGNATURE.svgPath);
  return renewReport(fixture.session, certificate.id);
}

function queueUnasked(document: { id: string }) {
  return writeDocuments(fixture.session, (transaction) =>
    queueForAddressees(transaction, fixture.propertyId, [toReference(document)]),
  );
}

describe('an unsigned certificate', () => {
  test('is not e-mailed, even after a confirmation', async () => {
    const dispatch = {
      propertyId: fixture.propertyId,
      toAddress,
      documents: [toReference(certificate)],
      isConfirmed: true,
    };
    await expect(sendThroughServer(fixture.session, dispatch)).rejects.toMatchObject({
      code: 'certificateUnsigned',
    });
  });

  test('is not shared', async () => {
    await expect(shareDocument(fixture.session, toReference(certificate))).rejects.toMatchObject({
      code: 'certificateUnsigned',
    });
  });

  test("is held back from a visit's e-mail", async () => {
    expect(await queueUnasked(certificate)).toEqual([toReference(certificate)]);
  });

  test('is replaced by its signed version for sending', async () => {
    const signed = await signCertificate();
    expect(await loadSigningState(fixture.session.store.db, [toReference(certificate)])).toEqual({
      sendableDocuments: [toReference(signed)],
      unsignedDocuments: [],
    });
  });
});

test('a signed certificate is queued', async () => {
  expect(await queueUnasked(await signCertificate())).toEqual([]);
});
