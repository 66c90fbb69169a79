import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { deliverEmail } from '../../../server/mail/deliverEmail';
import type { EntityName } from '../../../src/domain/entities/registry';
import { getFileHash } from '../../../src/domain/files/fileKey';
import type { TestServer } from '../../support/testServer';
import type { FinalState, WorkdayFeature } from './feature';
import {
  correctCo,
  mailInvoice,
  mailReport,
  markInvoiceRecipient,
  withdrawQueuedEmail,
} from './letterActions';

// Each correction adds its index, so that its value occurs once.
const PASSING_AND_FAILING_CO_PPM = [100, 3000];

interface Correction {
  measurementId: string;
  co_ppm: number;
}

export function createLetterFeature(): WorkdayFeature {
  const corrections: Correction[] = [];
  return {
    actions: {
      correctMeasurement: {
        weight: 18,
        async perform(context) {
          const co_ppm = context.random.pickItem(PASSING_AND_FAILING_CO_PPM) + corrections.length;
          const measurementId = await correctCo(context, co_ppm);
          if (measurementId) corrections.push({ measurementId, co_ppm });
          return measurementId && `${measurementId} to ${co_ppm} ppm`;
        },
      },
      mailReport: { weight: 18, perform: mailReport },
      mailInvoice: { weight: 6, perform: mailInvoice },
      withdrawEmail: { weight: 3, perform: withdrawQueuedEmail },
      markInvoiceRecipient: { weight: 4, perform: markInvoiceRecipient },
    },
    runServerJobs: deliverQueuedEmails,
    async checkFinalState(state) {
      checkSentFiles(state);
      checkAddressees(state);
      checkUniqueSuccessorsAndRecipients(state);
      await checkCorrectionsReadable(state, corrections);
    },
  };
}

async function deliverQueuedEmails({ context }: TestServer): Promise<void> {
  const query = context.db.selectFrom('email').select('id').where('status', '=', 'queued');
  for (const { id } of await query.orderBy('stamp').execute()) await deliverEmail(context, id);
}

export function listRows({ recordsById }: FinalState, entity: EntityName) {
  return [...recordsById.values()]
    .filter((record) => record.entity === entity)
    .map(({ row }) => row);
}

/** What arrived by SMTP is, byte for byte, what the attached records still refer to. */
function checkSentFiles(state: FinalState): void {
  for (const { id, status, attachments } of listRows(state, 'email')) {
    const receivedHashes = state.receivedMails
      .filter(({ messageId }) => messageId === `<${id}@kehrtag>`)
      .flatMap((mail) => mail.attachments)
      .filter(({ contentType }) => contentType !== 'text/calendar')
      .map(({ content }) => createHash('sha256').update(content).digest('hex'));
    const expectedHashes = (status === 'sent' ? attachments : []).map(({ recordId }) =>
      getFileHash(state.recordsById.get(recordId)!.row.pdfUri),
    );
    assert.deepEqual(
      receivedHashes,
      expectedHashes,
      `The files of the ${status} email ${id} differ`,
    );
  }
}

/** A report's flat is taken from its source records, and not from what the report stores. */
function checkAddressees(state: FinalState): void {
  const getRow = (id: string) => state.recordsById.get(id)?.row;
  for (const { id, reportRequest, recipient } of listRows(state, 'document')) {
    if (!reportRequest) continue;
    const sourceId = reportRequest.measurementId ?? reportRequest.defectIds?.[0];
    const unitId = reportRequest.unitId ?? getRow(getRow(sourceId)?.installationId)?.unitId;
    if (!unitId) continue;

    const owner = listRows(state, 'contact').find((contact) => contact.unitId === unitId)!;
    assert.equal(
      recipient.name,
      owner.name,
      `document ${id} for ${JSON.stringify(reportRequest)} is not addressed to its flat's owner`,
    );
    for (const { toAddress, attachments } of listRows(state, 'email')) {
      if (!attachments.some(({ recordId }) => recordId === id)) continue;
      assert.equal(toAddress, owner.email, `document ${id} was mailed to ${toAddress}`);
    }
  }
}

function checkUniqueSuccessorsAndRecipients(state: FinalState): void {
  const replacedIds = listRows(state, 'document')
    .filter(({ replacesDocumentId, duplicateOfId }) => replacesDocumentId && !duplicateOfId)
    .map(({ replacesDocumentId }) => replacesDocumentId);
  assert.equal(new Set(replacedIds).size, replacedIds.length, 'A version has two successors');

  const markedPropertyIds = listRows(state, 'contact')
    .filter(({ isInvoiceRecipient }) => isInvoiceRecipient)
    .map(({ propertyId }) => propertyId);
  assert.equal(
    new Set(markedPropertyIds).size,
    markedPropertyIds.length,
    'A property has two invoice recipients',
  );
}

/** Exempt is a measurement with a refused operation, which its device still lists. */
async function checkCorrectionsReadable(
  { recordsById, devices }: FinalState,
  corrections: Correction[],
) {
  const refusedIds = new Set<string>();
  for (const { app } of devices) {
    const operations = await app.store.db.selectFrom('syncOp').select('recordId').execute();
    for (const { recordId } of operations) refusedIds.add(recordId);
  }
  for (const { measurementId, co_ppm } of corrections) {
    if (refusedIds.has(measurementId)) continue;
    const { row } = recordsById.get(measurementId)!;
    const isReadable = [...row.revisions, row].some(({ values }) => values.co_ppm === co_ppm);
    assert(isReadable, `measurement ${measurementId} lost its correction to ${co_ppm} ppm`);
  }
}
