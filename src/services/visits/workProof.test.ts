import {
  addInspectionVisit,
  addSampleAppliance,
  readDocumentText,
} from '../../../test/support/certificateFixture';
import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { getRecord } from '../../database/queries/records';
import { addToDate } from '../../domain/dates/calendarDate';
import { writeDocuments } from '../documents/documentTransaction';
import { findVersionState } from '../documents/versionState';
import { undoVisit } from './visitActions';
import { createWorkProof, storeWorkProofIfComplete } from './workProof';

let fixture: DocumentFixture;
let boiler, visit, decree;

beforeEach(async () => {
  fixture = await createDocumentFixture();
  boiler = await addSampleAppliance(fixture, 'gas');
  ({ visit, decree } = await addInspectionVisit(fixture, boiler));
});

const createProof = (changes = {}) =>
  createWorkProof(fixture.session, visit, { ...decree, ...changes });
const storeIfComplete = (visitId: string) =>
  writeDocuments(fixture.session, (transaction) => storeWorkProofIfComplete(transaction, visitId));

test("quotes the decree and lists the visit's job", async () => {
  expect(await readDocumentText(fixture, await createProof())).toMatch(
    /03\.06\.2024.*0412\.007.*Hein Kröger.* 2 Überprüfung Heizkessel, Buderus Logano G144, Heizraum [\d.]+ nein/,
  );
});

test("lists the appliance's open defect", async () => {
  const { today } = fixture.origin;
  await fixture.addRecord('defect', {
    installationId: boiler.id,
    area: 'fireplace',
    severity: 'major',
    text: 'Abgasaustritt',
    foundOn: today,
    deadline: today,
  });
  expect(await readDocumentText(fixture, await createProof())).toContain(' ja Abgasaustritt');
});

test('keeps the rows of other jobs in the stored decree', async () => {
  await createProof();
  await createProof({ decreeRows: [{ jobKey: `${boiler.id}/measurement`, number: '3' }] });
  const property = await getRecord(fixture.session.store.db, 'property', fixture.propertyId);
  expect(property.foreignDecree.decreeRows.map(({ number }) => number)).toEqual(['2', '3']);
});

test('is not made unasked without a decree', async () => {
  expect(await storeIfComplete(visit.id)).toBeNull();
});

test('is made unasked at the next visit', async () => {
  await createProof();
  const next = await addInspectionVisit(fixture, boiler);
  expect(await storeIfComplete(next.visit.id)).toMatchObject({ reportType: 'workProof' });
});

test('is outdated once its visit is undone', async () => {
  const { id } = await createProof();
  await undoVisit(fixture.session, visit.id);
  expect(await findVersionState(fixture.session.store.db, id)).toBe('outdated');
});

test('stays current after a later decree', async () => {
  const { id } = await createProof();
  const foreignDecree = {
    ...decree,
    objectNo: '9',
    issuedOn: addToDate(fixture.origin.today, 1, 'years'),
  };
  await fixture.session.store.write((writer) =>
    writer.updateRecord('property', fixture.propertyId, { foreignDecree }),
  );
  expect(await findVersionState(fixture.session.store.db, id)).toBe('current');
});
