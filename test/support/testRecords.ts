import { createHash, randomUUID } from 'node:crypto';
import type { EntityInput, EntityName, RecordBatch } from '../../src/domain/entities/registry';
import { buildFileKey } from '../../src/domain/files/fileKey';

export type HouseEntity = Exclude<
  EntityName,
  | 'district'
  | 'user'
  | 'workingTime'
  | 'priceItem'
  | 'feeRate'
  | 'acceptanceForm'
  | 'statutoryCheck'
  | 'analyzer'
  | 'notice'
  | 'noticeReply'
  | 'payment'
  | 'decree'
  | 'outsideProof'
  | 'mandateRevocation'
  | 'debitBatch'
  | 'debitCollection'
  | 'bankBooking'
  | 'debtor'
  | 'reminder'
  | 'workWaiver'
  | 'reviewFlag'
  | 'catalogueEntry'
  | 'quarterlyCheck'
  | 'registerClosing'
  | 'enforcementStep'
>;

/** A property with one record of each entity that a sweep creates, in dependency order. */
export type TestHouse = { [Name in HouseEntity]: EntityInput<Name> & { id: string } };

export const TEST_FILE_BYTES = new TextEncoder().encode('file content');
const TEST_FILE_HASH = createHash('sha256').update(TEST_FILE_BYTES).digest('hex');

const date = '2026-03-02';
const time = '2026-03-02T08:00:00.000Z';

export const TEST_ANALYZER = {
  label: 'testo 300',
  makerCode: 'TT',
  serialNo: '3661004711',
  testBody: 'SN1',
  checkedOn: '2026-11-16',
};

export function buildTestHouse(userId: string, createId: () => string = randomUUID): TestHouse {
  const [propertyId, installationId, detectorId] = [createId(), createId(), createId()];
  const buildChild = <const Values>(values: Values) => ({ id: createId(), propertyId, ...values });
  return {
    property: {
      id: propertyId,
      assignedUserId: userId,
      street: 'Lindenstraße',
      houseNo: '2',
      postcode: '01067',
      city: 'Dresden',
    },
    unit: buildChild({ label: 'EG links' }),
    contact: buildChild({ role: 'owner', name: 'Anna Albers' }),
    appointment: buildChild({ userId, start: time, end: '2026-03-02T09:00:00.000Z' }),
    installation: {
      id: installationId,
      propertyId,
      kind: 'fireplace',
      fuel: 'naturalGas',
      nominalKw: 20,
    },
    measurement: buildChild({
      installationId,
      type: 'routine',
      takenAt: time,
      values: { co_ppm: 20, o2_pct: 5, flueTemp_C: 120, ambientTemp_C: 20 },
    }),
    defect: buildChild({
      area: 'chimney',
      severity: 'minor',
      text: 'Riss',
      foundOn: date,
      deadline: date,
    }),
    photo: buildChild({
      installationId,
      area: 'fireplace',
      originalUri: buildFileKey(TEST_FILE_HASH, 'jpg'),
      takenAt: time,
    }),
    roofSketch: buildChild({}),
    detector: {
      id: detectorId,
      propertyId,
      type: 'smoke',
      room: 'Flur',
      installedOn: date,
      nextDue: date,
    },
    detectorLog: buildChild({ detectorId, date, result: 'ok' }),
    energyLawCheck: buildChild({ item: 'controls', status: 'met', checkedOn: date }),
    signature: buildChild({ signerName: 'Anna Albers', svgPath: 'M0 0L10 10', signedAt: time }),
    visit: buildChild({ userId, finishedAt: time, outcome: 'done' }),
    workEntry: buildChild({ task: 'acceptance', date, source: 'typed' }),
    invoice: {
      ...buildChild({ taxRate: '0.19', total: '11.90' }),
      items: [{ text: 'Kehren', qty: '1', unitPrice: '10.00' }],
    },
    formDoc: buildChild({ template: 'workOrder', fields: {} }),
    document: buildChild({
      title: 'Plan',
      kind: 'other',
      pdfUri: buildFileKey(TEST_FILE_HASH, 'pdf'),
    }),
    email: buildChild({
      userId,
      toAddress: 'anna@example.com',
      subject: 'Termin',
      body: '',
      createdAt: time,
    }),
  };
}

/** A card for the house's appointment, and the customer's confirmation. */
export function buildTestNotice({ appointment }: TestHouse) {
  const { id: appointmentId, propertyId, start, end } = appointment;
  const subject = {
    propertyId,
    appointmentId,
    addresseeRole: 'occupant',
    start,
    end,
    createdAt: time,
  } as const;
  const notice = { ...subject, id: randomUUID(), kind: 'announcement', channel: 'card' } as const;
  const noticeReply = {
    ...subject,
    id: randomUUID(),
    noticeId: notice.id,
    kind: 'confirmation',
  } as const;
  return { notice, noticeReply };
}

/** A stroke of a roof sketch. */
export function buildTestPath(id: string): NonNullable<TestHouse['roofSketch']['paths']>[number] {
  return { id, kind: 'line', color: 'black', size: 7, coordinates: [0, 0, 100, 100] };
}

export function toRecordBatch(records: Partial<TestHouse>): RecordBatch {
  return Object.fromEntries(Object.entries(records).map(([entity, record]) => [entity, [record]]));
}
