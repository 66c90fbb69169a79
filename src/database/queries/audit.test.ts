import { createRandom } from '../../../dev/demo/random';
import { buildCheckDraft } from '../../../test/support/checkFixture';
import {
  createEnforcementFixture,
  STOVE,
  type EnforcementFixture,
} from '../../../test/support/enforcementFixture';
import { buildTestDecree, buildTestRow } from '../../../test/support/testDecrees';
import { TEST_ANALYZER } from '../../../test/support/testRecords';
import type { AuditCheck, HouseCheck } from '../../domain/audit/audit';
import { addDays } from '../../domain/dates/calendarDate';
import { findDueStage } from '../../domain/enforcement/matter';
import { ENFORCEMENT_STAGES } from '../../domain/entities/enforcementStep';
import { APPLIANCE_TYPES } from '../../domain/entities/installation';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import { recordQuarterlyCheck } from '../../services/audit/quarterlyCheck';
import { renderPendingPdfs } from '../../services/documents/pdfRendering';
import { recordOutsideLetter, voidSteps } from '../../services/enforcement/enforcementSteps';
import { recordCheck } from '../../services/statutoryChecks/recordCheck';
import { countFindings, findUndecreedUnitId, listFindings } from './audit';
import { listMatters } from './matters';

let house: EnforcementFixture;

beforeEach(async () => {
  house = await createEnforcementFixture();
});
afterEach(async () => {
  await renderPendingPdfs(house.session);
  await house.session.store.close();
});

const listCheckFindings = (check: HouseCheck) =>
  listFindings(house.db, check, house.calendar.today, 500);
const listSourceIds = async (check: HouseCheck) =>
  (await listCheckFindings(check)).map(({ sourceId }) => sourceId).sort();
const getCount = async (check: AuditCheck) =>
  (await countFindings(house.db, house.calendar.today)).find((item) => item.check === check)!.count;
const addStove = (values = {}) =>
  house.addRecord('installation', { ...STOVE, commissionedOn: '2025-01-01', ...values });

test('a sound house has no findings', async () => {
  const stove = await addStove();
  await house.addRecord('decree', buildTestDecree(house.propertyId, [buildTestRow([stove.id])]));
  expect(
    (await countFindings(house.db, house.calendar.today)).filter(({ count }) => count > 0),
  ).toEqual([]);
});

test.each([
  ['unreportedDanger', () => house.addDefect({ severity: 'danger' })],
  ['unreportedDanger', () => house.addCheck({}, 'shutDown')],
  ['unreportedCheck', () => house.addCheck({ kind: 'causeCheck', cause: 'Rauch' })],
  ['missingProof', async () => (await house.addUnprovenStoves([null, null]))[0]],
] as const)('%s counts one finding until its report has gone out', async (check, addSource) => {
  const source = await addSource();
  await house.prepareLetter(source, 'reported');
  const countBefore = await getCount(check);
  await house.postLetter(source, 'reported');
  expect([countBefore, await getCount(check)]).toEqual([1, 0]);
});

test('a voided check is no finding', async () => {
  const { id, version, updatedAt, ...check } = await house.addCheck({}, 'shutDown');
  await house.addRecord('statutoryCheck', { ...check, voidsId: id });
  expect(await getCount('unreportedDanger')).toBe(0);
});

test.each([
  ['2026-05-14', 0],
  ['2026-05-15', 1],
])('on %s a period that ended on 30 April has %i missing proofs', async (today, count) => {
  await house.addUnprovenStoves();
  house.calendar.today = today;
  expect([
    await getCount('missingProof'),
    (await listCheckFindings('missingProof')).length,
  ]).toEqual([count, count]);
});

describe('after a spring without a proof', () => {
  let stove: { id: string };
  beforeEach(async () => {
    [stove] = await house.addUnprovenStoves();
  });

  async function listPeriodEndsInWinter() {
    house.calendar.today = '2026-12-20';
    return (await listCheckFindings('missingProof')).map(({ periodEnd }) => periodEnd);
  }

  test("the autumn's proof leaves it missing", async () => {
    const work = { installationId: stove.id, task: 'sweep', date: '2026-10-12' };
    await house.addRecord('workEntry', { ...work, source: 'proof' });
    expect(await listPeriodEndsInWinter()).toEqual(['2026-04-30']);
  });

  test('a decree with other periods leaves it missing', async () => {
    const rows = [buildTestRow([stove.id], { firstYear: 2027 })];
    await house.addRecord(
      'decree',
      buildTestDecree(house.propertyId, rows, { issuedOn: '2026-06-01' }),
    );
    expect(await listPeriodEndsInWinter()).toEqual(['2026-04-30']);
  });

  test("its report does not hide the autumn's missing proof", async () => {
    await house.postLetter(stove, 'reported');
    expect(await listPeriodEndsInWinter()).toEqual(['2026-11-30']);
  });
});

test('the audit lists exactly the matters with a due letter, after any steps', async () => {
  const random = createRandom('audit');
  const { calendar, session } = house;
  await house.addDefect();
  await house.addBreach();
  await house.addBreach({ item: 'controls', deadline: null, checkedOn: '2026-05-01' });
  await house.addOldStove();

  for (let round = 0; round < 80; round++) {
    calendar.today = addDays(calendar.today, random.getInteger(0, 6));
    const matters = await listMatters(house.db, calendar.today, house.propertyId);
    const dueIds = matters
      .filter((matter) => findDueStage(matter, calendar.today))
      .map(({ sourceId }) => sourceId);
    const listedIds = await Promise.all(
      (['overdueDefect', 'energyLaw', 'oldAppliance'] as const).map(listSourceIds),
    );
    expect(listedIds.flat().sort()).toEqual(dueIds.sort());

    const matter = random.pickItem(matters);
    const stage = random.pickItem(ENFORCEMENT_STAGES);
    const deadline =
      stage === 'reported' ? null : addDays(calendar.today, random.getInteger(1, 20));
    if (random.getBoolean(0.35)) await voidSteps(session, matter.steps);
    else
      await recordOutsideLetter(
        session,
        matter,
        { stage, deadline },
        { channel: 'post', date: calendar.today },
      );
  }
});

test('the undated old appliances are those that need a ground', async () => {
  const expectedIds = [];
  for (const applianceType of [null, ...APPLIANCE_TYPES]) {
    for (const values of [{}, { nominalKw: 3 }, { nominalKw: 0 }, { fuel: 'oil' }]) {
      const stove = await addStove({ commissionedOn: null, applianceType, ...values });
      if (assessOldAppliance(stove)?.ground === null) expectedIds.push(stove.id);
    }
  }
  expect(await listSourceIds('oldAppliance')).toEqual(expectedIds.sort());
});

test.each([
  ['a survey five years ago', '2000-01-01', '2021-06-01', 0],
  ['a survey over five years ago', '2000-01-01', '2021-05-31', 1],
  ['no survey of a new fireplace', '2025-01-01', null, 0],
  ['no date at all', null, null, 1],
])(
  'a house with %s has the late surveys that the law counts',
  async (_name, commissionedOn, date, count) => {
    const { id: installationId } = await addStove({ commissionedOn });
    if (date)
      await house.addRecord('workEntry', { installationId, task: 'survey', date, source: 'typed' });
    expect(await getCount('lateSurvey')).toBe(count);
  },
);

test('a replaced fireplace does not postpone the survey of its house', async () => {
  const { id: installationId } = await addStove({ decommissionedOn: '2025-01-01' });
  await house.addRecord('workEntry', {
    installationId,
    task: 'survey',
    date: '2020-03-02',
    source: 'typed',
  });
  await addStove();
  expect(await getCount('lateSurvey')).toBe(1);
});

describe('a decree is missing', () => {
  test("after a survey while only another owner's has followed", async () => {
    await house.addRecord('unit', { label: 'WE 1' });
    const { id: unitId } = await house.addRecord('unit', { label: 'WE 2' });
    await house.addRecord('contact', { unitId, role: 'owner', name: 'Otto Sonder' });
    const stoves = [await addStove(), await addStove({ unitId })];
    const addDecree = (stove, issuedOn: string) =>
      house.addRecord(
        'decree',
        buildTestDecree(house.propertyId, [buildTestRow([stove.id])], {
          unitId: stove.unitId,
          issuedOn,
        }),
      );
    for (const stove of stoves) await addDecree(stove, '2026-01-15');
    const { check } = await recordCheck(
      house.session,
      await buildCheckDraft(house.session, house.propertyId),
    );

    await addDecree(stoves[0], house.calendar.today);

    expect(await listSourceIds('missingDecree')).toEqual([check.id]);
  });

  test('once for a house with two fireplaces', async () => {
    await addStove();
    await addStove();
    expect(await listCheckFindings('missingDecree')).toMatchObject([{ sourceId: null }]);
  });

  test.each([
    ['2026-01-15', 1],
    ['2026-06-01', 0],
  ])('after a survey, with a decree of %s, %i times', async (issuedOn, count) => {
    const check = await house.addCheck({});
    const row = buildTestRow([check.installationResults[0].installationId]);
    await house.addRecord('decree', buildTestDecree(house.propertyId, [row], { issuedOn }));
    expect(await listSourceIds('missingDecree')).toEqual(Array(count).fill(check.id));
  });

  test('for the flat that has an owner of its own', async () => {
    await house.addRecord('unit', { label: 'WE 1' });
    const { id: unitId } = await house.addRecord('unit', { label: 'WE 2' });
    await house.addRecord('contact', { unitId, role: 'owner', name: 'Otto Sonder' });
    await addStove({ unitId });
    expect(await findUndecreedUnitId(house.db, house.propertyId, house.calendar.today)).toBe(
      unitId,
    );
  });
});

describe('with an operator alone', () => {
  beforeEach(() => house.updateRecord('contact', house.contactId, { role: 'operator' }));

  test.each([
    [{}, 1],
    [{ decommissionedOn: '2026-01-01' }, 0],
  ])('a house with the fireplace %j lacks %i owners', async (values, count) => {
    await addStove(values);
    expect(await getCount('missingOwner')).toBe(count);
  });

  test.each([
    [1, 1],
    [2, 0],
  ])(
    'a block in which %i of two flats have an owner counts %i times',
    async (ownerCount, count) => {
      await addStove();
      for (const number of [1, 2]) {
        const { id: unitId } = await house.addRecord('unit', { label: `WE ${number}` });
        if (number <= ownerCount)
          await house.addRecord('contact', { unitId, role: 'owner', name: 'Otto Sonder' });
      }
      expect(await getCount('missingOwner')).toBe(count);
    },
  );
});

test("in another master's district only a danger counts", async () => {
  const foreignDecree = {
    issuedOn: '2025-01-01',
    objectNo: '7',
    districtMaster: 'Hans Huber',
    decreeRows: [],
  };
  await house.updateRecord('property', house.propertyId, { foreignDecree });
  await house.addOldStove();
  await house.addDefect();
  await house.addDefect({ severity: 'danger' });
  const counts = await countFindings(house.db, house.calendar.today);
  expect(counts.filter(({ count }) => count > 0)).toEqual([
    { check: 'unreportedDanger', count: 1 },
  ]);
});

test('a quarterly check keeps the counts as found', async () => {
  await house.session.store.write((writer) =>
    writer.createRecord('analyzer', { ...TEST_ANALYZER, checkedOn: '2025-11-30' }),
  );
  const { date, findingCounts } = await recordQuarterlyCheck(house.session);
  expect([date, findingCounts.filter(({ count }) => count > 0)]).toEqual([
    '2026-06-01',
    [{ check: 'expiredAnalyzer', count: 1 }],
  ]);
});
