import { listDecrees, loadDecreeProposal } from '../../src/database/queries/decrees';
import { listMatters } from '../../src/database/queries/matters';
import { listMissingProofs } from '../../src/database/queries/missingProofs';
import { findWorkPage } from '../../src/database/queries/openWork';
import { listOpenReviewFlags } from '../../src/database/queries/reviewFlags';
import { loadVisitPlan } from '../../src/database/queries/visitPlan';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import type { DecreeRow } from '../../src/domain/decrees/decreeRow';
import { DEFAULT_WORK_FILTER } from '../../src/domain/openWork/openWork';
import { listRoundItems } from '../../src/domain/work/rounds';
import { enterDecree, issueDecree, voidDecree } from '../../src/services/decrees/decrees';
import { recordOutsideProof, voidOutsideProof } from '../../src/services/decrees/outsideProofs';
import {
  writeDocuments,
  type DocumentSession,
} from '../../src/services/documents/documentTransaction';
import { createReport } from '../../src/services/documents/storeReport';
import { findVersionState } from '../../src/services/documents/versionState';
import { recordOutsideLetter } from '../../src/services/enforcement/enforcementSteps';
import { issueDecreeFeeInvoice } from '../../src/services/fees/feeInvoices';
import { updateFirm } from '../../src/services/firm/firmSettings';
import { updateProperty } from '../../src/services/property/properties';
import { addProperty } from '../support/propertyFixture';
import { setUpSyncFixture } from '../support/syncFixture';
import { AUTUMN, buildTestDecree, buildTestRow, SPRING } from '../support/testDecrees';
import { syncDevices } from '../support/testDevice';
import { createVisitFixture, FIRST_DAY, STOVE, type VisitFixture } from '../support/visitFixture';

const SUMMER = { firstDay: '06-01', lastDay: '07-31' };

/** Issues the proposal with `rowValues` laid over each of its rows. */
function issueProposal(
  session: DocumentSession,
  propertyId: string,
  rowValues: Partial<DecreeRow> = { periods: [SPRING, AUTUMN] },
) {
  return writeDocuments(session, async (transaction) => {
    const { writer, today } = transaction;
    const proposal = await loadDecreeProposal(writer.db, propertyId, null, today);
    const decreeRows = proposal.decreeRows.map((row) => ({
      ...row,
      catchUpPeriod: null,
      ...rowValues,
    }));
    const draft = { ...proposal, decreeRows, heardName: 'Erika Müller', heardOn: today };
    return issueDecree(transaction, draft, { origin: 'register' });
  });
}

describe('on one device', () => {
  let house: VisitFixture;
  beforeEach(async () => {
    house = await createVisitFixture();
  });

  const issueHouseDecree = (rowValues?: Partial<DecreeRow>) =>
    issueProposal(house.session, house.propertyId, rowValues);

  async function listDueWork(today: string) {
    const filter = { ...DEFAULT_WORK_FILTER, kinds: ['dueWork'] };
    return (await findWorkPage(house.session.store.db, filter, today, 30)).items;
  }

  describe('a decree', () => {
    let stoveId: string;
    beforeEach(async () => {
      stoveId = await house.addFireplace(STOVE, ['sweep'], '2026-10-12');
    });

    test('has a letter with its rows, object number, hearing and deadline for proofs', async () => {
      const { decree } = await issueHouseDecree();

      const text = await house.readReport({ type: 'decree', decreeId: decree.id });

      expect(text).toContain(
        'Kehrung 2 × im Jahr Anlage 1 Nr. 1.6 KÜO 01.03. – 30.04. 01.10. – 30.11.',
      );
      expect(text).toContain('Objektnummer 10042');
      expect(text).toContain('Erika Müller wurde am 08.01.2027 angehört.');
      expect(text).toContain('spätestens 14 Tage nach dem letzten Tag');
    });

    test('keeps the legal remedy with which it was issued', async () => {
      await updateFirm(house.session, { legalRemedyText: 'Klage in Ansbach.' });
      const { decree } = await issueHouseDecree();
      await updateFirm(house.session, { legalRemedyText: 'Klage in Bayreuth.' });
      expect(await house.readReport({ type: 'decree', decreeId: decree.id })).toContain('Ansbach');
    });

    test("is proposed with a neighbour's periods", async () => {
      const { store } = house.session;
      const neighbour = await addProperty(store, { houseNo: '99' });
      const decree = buildTestDecree(neighbour.propertyId, [buildTestRow([neighbour.propertyId])]);
      await store.write((writer) => writer.createRecord('decree', decree));

      const { decreeRows } = await loadDecreeProposal(store.db, house.propertyId, null, FIRST_DAY);

      expect(decreeRows).toMatchObject([{ periods: [SPRING, AUTUMN] }]);
    });

    test.each([
      ['2027-02-28', []],
      ['2027-03-01', [{ dueAt: '2027-04-30', isOverdue: false }]],
      ['2027-05-01', [{ dueAt: '2027-04-30', isOverdue: true }]],
    ])('makes the open work of %s %j', async (today, items) => {
      await issueHouseDecree();
      expect(await listDueWork(today)).toMatchObject(items);
    });

    test('gives way to the interval once it is voided', async () => {
      await voidDecree(house.session, (await issueHouseDecree()).decree);
      expect(await house.getInstallation(stoveId)).toMatchObject({
        sweepDueFrom: null,
        sweepDueOn: '2027-04-12',
      });
    });

    test('has an outdated letter once it is voided', async () => {
      const { decree, letter } = await issueHouseDecree();
      await voidDecree(house.session, decree);
      expect(await findVersionState(house.session.store.db, letter.id)).toBe('outdated');
    });

    test('costs its owner 10 fee units', async () => {
      await house.addRecord('contact', { role: 'owner', name: 'Greta Voß' });
      const { decree } = await issueHouseDecree();

      const invoice = await writeDocuments(house.session, (transaction) =>
        issueDecreeFeeInvoice(transaction, decree),
      );

      expect(invoice).toMatchObject({ total: '16.66', recipient: { name: 'Greta Voß' } });
    });

    test('that is entered keeps the row numbers of the original', async () => {
      const draft = await loadDecreeProposal(
        house.session.store.db,
        house.propertyId,
        null,
        FIRST_DAY,
      );
      const decreeRows = [{ ...draft.decreeRows[0], number: 3 }];

      const decree = await enterDecree(house.session, { ...draft, decreeRows }, '2025-02-03');

      expect(decree.decreeRows).toMatchObject([{ number: 3 }]);
    });

    test('is refused to an employee', async () => {
      const session = { ...house.session, user: { ...house.session.user, role: 'employee' } };
      await expect(issueProposal(session, house.propertyId)).rejects.toMatchObject({
        code: 'forbidden',
      });
    });
  });

  describe('the round in a block', () => {
    let flatIds: string[];
    beforeEach(async () => {
      flatIds = await house.addFlats(3);
      for (const unitId of flatIds) {
        await house.addFireplace({ ...STOVE, unitId }, ['sweep'], '2026-10-12');
      }
      await issueHouseDecree();
      // 28 April.
      house.advanceDays(110);
    });

    const sweepFlat = (index: number) =>
      house.makeVisit(['sweep'], { outcome: 'partial' }, [flatIds[index]]);

    async function listOpenFlatIds() {
      const { store, platform } = house.session;
      const appointment = await house.planAppointment(['sweep']);
      const today = toLocalDate(platform.clock.getNow());
      const { rounds } = await loadVisitPlan(store.db, appointment, today, true);
      const openItems = listRoundItems(rounds[0]).filter(({ isOpen }) => isOpen);
      return flatIds.filter((id) => openItems.some(({ flatId }) => flatId === id));
    }

    test('continues after its period has ended', async () => {
      await sweepFlat(0);
      house.advanceDays(100);
      expect(await listOpenFlatIds()).toEqual(flatIds.slice(1));
    });

    test('ends with the next period, although the interval has not passed', async () => {
      await sweepFlat(0);
      house.advanceDays(130);
      expect(await listOpenFlatIds()).toEqual(flatIds);
    });

    test("stays in a visit's report when a later decree moves the periods", async () => {
      await sweepFlat(0);
      house.advanceDays(130);
      const { id: visitId } = await sweepFlat(1);
      const report = await createReport(house.session, { type: 'visitReport', visitId });
      house.advanceDays(1);

      await issueHouseDecree({ periods: [SUMMER] });

      expect(await findVersionState(house.session.store.db, report.id)).toBe('current');
    });
  });

  describe("another firm's house", () => {
    let stoveId: string;
    beforeEach(async () => {
      stoveId = await house.addFireplace(STOVE, ['sweep'], '2026-10-12');
      await issueHouseDecree();
      await updateProperty(house.session, house.propertyId, { outsideFirm: 'Huber' });
      house.advanceDays(70);
    });

    async function recordProof(cachedPhotoUri: string | null = null) {
      return recordOutsideProof(house.session, {
        propertyId: house.propertyId,
        firmName: 'Huber',
        date: '2027-03-15',
        receivedOn: '2027-03-19',
        jobs: [{ fireplace: await house.getInstallation(stoveId), task: 'sweep' }],
        defects: [{ text: 'Riss', area: 'chimney', severity: 'minor', installationId: null }],
        cachedPhotoUri,
        notes: null,
      });
    }

    async function findUnprovenEnd(today: string) {
      const [proof] = await listMissingProofs(house.session.store.db, today, house.propertyId);
      return proof?.periodEnd;
    }

    test('is no open work in its period', async () => {
      expect(await listDueWork('2027-03-19')).toEqual([]);
    });

    test('lacks its proof once 14 days have passed since the period', async () => {
      expect(await findUnprovenEnd('2027-05-14')).toBeUndefined();
      expect(await findUnprovenEnd('2027-05-15')).toBe('2027-04-30');
    });

    test("has the firm's work in its register after a proof", async () => {
      await recordProof();
      expect((await house.listEntries()).at(-1)).toMatchObject({
        source: 'proof',
        firmName: 'Huber',
        date: '2027-03-15',
        userId: null,
      });
    });

    test("has a proof's defect due six weeks after the period", async () => {
      await recordProof();
      expect(await house.listRecords('defect')).toMatchObject([{ deadline: '2027-06-11' }]);
    });

    test('loses the work and the defects of a voided proof', async () => {
      await voidOutsideProof(house.session, await recordProof());
      expect(await findUnprovenEnd('2027-05-15')).toBe('2027-04-30');
      expect(await house.listRecords('defect')).toEqual([]);
    });

    test("keeps a voided proof's defect of which the owner was notified", async () => {
      const proof = await recordProof();
      const matters = await listMatters(house.session.store.db, '2027-03-19', house.propertyId);
      const matter = matters.find(({ matterType }) => matterType === 'defect')!;
      const letter = { stage: 'notified', deadline: '2027-06-11' } as const;
      await recordOutsideLetter(house.session, matter, letter, {
        channel: 'post',
        date: '2027-03-19',
      });

      await voidOutsideProof(house.session, proof);

      expect(await house.listRecords('defect')).toMatchObject([{ text: 'Riss', closedOn: null }]);
    });

    test('stores no proof whose photo has left the cache', async () => {
      await expect(recordProof('file:///cache/gone.jpg')).rejects.toMatchObject({
        code: 'proofPhotoLost',
      });
      expect(await house.listRecords('outsideProof')).toEqual([]);
    });
  });
});

describe('on several devices', () => {
  const { fixture, openDevice, findOnServer } = setUpSyncFixture();

  test("the server and an employee's device get the master's periods", async () => {
    const { property, installation } = fixture.house;
    const [master, employee] = [await openDevice('master'), await openDevice('employee')];
    await issueProposal(master, property.id, { periods: [SUMMER], firstYear: 2090 });

    await syncDevices(master, employee);

    const period = { inspectionDueFrom: '2090-06-01', inspectionDueOn: '2090-07-31' };
    expect(await findOnServer('installation', installation.id)).toMatchObject(period);
    expect(await employee.findRecord('installation', installation.id)).toMatchObject(period);
  });

  test('the later of two offline decrees binds, whichever arrives first, and is flagged', async () => {
    const { property, installation } = fixture.house;
    const [phone, tablet] = [await openDevice('master'), await openDevice('master')];
    await issueProposal(phone, property.id, { periods: [SPRING], firstYear: 2090 });
    await issueProposal(tablet, property.id, { periods: [SUMMER], firstYear: 2090 });

    await syncDevices(tablet, phone, tablet);

    for (const device of [phone, tablet]) {
      const fireplace = await device.findRecord('installation', installation.id);
      expect(fireplace?.inspectionDueFrom).toBe('2090-06-01');
    }
    expect(await listOpenReviewFlags(tablet.store.db)).toMatchObject([{ reason: 'decreedTwice' }]);
  });

  test('an older decree that is entered afterwards raises no flag', async () => {
    const propertyId = fixture.house.property.id;
    const master = await openDevice('master');
    const { decree } = await issueProposal(master, propertyId, { periods: [SUMMER] });
    const draft = await loadDecreeProposal(master.store.db, propertyId, null, decree.issuedOn);
    await enterDecree(master, draft, '2020-02-03');

    await syncDevices(master);

    expect(await listDecrees(master.store.db, propertyId)).toMatchObject([
      { version: 1 },
      { version: 1 },
    ]);
    expect(await listOpenReviewFlags(master.store.db)).toEqual([]);
  });
});
