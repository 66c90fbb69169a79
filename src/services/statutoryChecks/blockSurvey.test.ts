import { OWNER, setUpSurveyFixture } from '../../../test/support/surveyFixture';
import { buildTestDecree, buildTestRow, SPRING } from '../../../test/support/testDecrees';
import { FIRST_DAY, GAS_BOILER } from '../../../test/support/visitFixture';
import { listCurrentDecrees } from '../../domain/decrees/decreeHistory';

const { fixture, recordTestCheck, issueDocuments, listInvoices, listUnbilledRows } =
  setUpSurveyFixture();

describe('a block with 18 m of flue and a boiler in each flat', () => {
  async function addBlock(flatCount: number) {
    await fixture.house.addRecord('contact', OWNER);
    const { id: chimneyId } = await fixture.house.addRecord('installation', {
      kind: 'chimney',
      length_m: 18,
    });
    const flatIds = await fixture.house.addFlats(flatCount);
    const boilerIds: string[] = [];
    for (const unitId of flatIds) {
      boilerIds.push(await fixture.house.addFireplace({ ...GAS_BOILER, unitId, chimneyId }, []));
    }
    return { chimneyId, flatIds, boilerIds };
  }

  test('is listed at month’s end until each owner is billed', async () => {
    const [unitId] = (await addBlock(2)).flatIds;
    await fixture.house.addRecord('contact', { role: 'owner', name: 'Anna Albers', unitId });
    const check = await recordTestCheck();
    await issueDocuments(check, { [unitId]: { issuesInvoice: false } });
    expect(await listUnbilledRows()).toHaveLength(1);

    await issueDocuments(check);

    expect(await listUnbilledRows()).toEqual([]);
  });

  test('costs 455.7 AW, or 637.98 € net, with 40 flats', async () => {
    await addBlock(40);

    await issueDocuments(await recordTestCheck());

    expect(await listInvoices()).toMatchObject([{ net: '637.98' }]);
  });

  test('a follow-up continues the survey, and needs no reason', async () => {
    const { chimneyId, boilerIds } = await addBlock(3);
    const first = await recordTestCheck({ checkedIds: [chimneyId, boilerIds[0]] });
    fixture.house.advanceDays(14);

    const second = await recordTestCheck({ checkedIds: boilerIds.slice(1) });

    expect(second).toMatchObject({ continuesId: first.id, openInstallationIds: [] });
  });

  test('the decree and the fees wait for the follow-up', async () => {
    const { boilerIds } = await addBlock(3);

    await issueDocuments(await recordTestCheck({ checkedIds: [boilerIds[0]] }));

    expect([await fixture.house.listRecords('decree'), await listInvoices()]).toEqual([[], []]);
  });

  test('two visits that are billed apart cost the base fee once', async () => {
    const { chimneyId, boilerIds } = await addBlock(3);
    const first = await recordTestCheck({ checkedIds: [chimneyId, boilerIds[0]] });
    await issueDocuments(first, { house: { issuesInvoice: true } });
    fixture.house.advanceDays(14);

    await issueDocuments(await recordTestCheck({ checkedIds: boilerIds.slice(1) }));

    // 11.7 + 18 + 6 AW, and then 8 + 12 + 10 AW.
    expect(await listInvoices()).toMatchObject([{ net: '49.98' }, { net: '42.00' }]);
  });

  test('the decree replaces imported ones of flats without an owner, and keeps their periods', async () => {
    const { flatIds, boilerIds } = await addBlock(2);
    for (const [index, unitId] of flatIds.entries()) {
      const row = buildTestRow([boilerIds[index]], {
        task: 'inspection',
        suggestedMonths: 12,
        periods: [SPRING],
      });
      await fixture.house.addRecord(
        'decree',
        buildTestDecree(fixture.house.propertyId, [row], { unitId, origin: 'import' }),
      );
    }

    await issueDocuments(await recordTestCheck());

    const keptRow = { task: 'inspection', periods: [SPRING], firstYear: 2026 };
    expect(listCurrentDecrees(await fixture.house.listRecords('decree'))).toMatchObject([
      { origin: 'survey', decreeRows: [keptRow, keptRow, { task: 'measurement' }] },
    ]);
  });

  test('the buyer of a flat is not billed for its survey again', async () => {
    const { flatIds } = await addBlock(3);
    const check = await recordTestCheck();
    await issueDocuments(check);
    await fixture.house.addRecord('contact', {
      role: 'owner',
      name: 'Sven Sonder',
      unitId: flatIds[2],
    });

    await issueDocuments(check);

    expect(await listInvoices()).toHaveLength(1);
  });

  test('the invoice of a flat’s owner has the day of that flat’s visit', async () => {
    const { chimneyId, flatIds, boilerIds } = await addBlock(2);
    await fixture.house.addRecord('contact', {
      role: 'owner',
      name: 'Sven Sonder',
      unitId: flatIds[0],
    });
    await recordTestCheck({ checkedIds: [boilerIds[0]] });
    fixture.house.advanceDays(14);

    await issueDocuments(await recordTestCheck({ checkedIds: [chimneyId, boilerIds[1]] }));

    expect(await listInvoices()).toMatchObject([
      { serviceDate: '2027-01-22' },
      { serviceDate: FIRST_DAY },
    ]);
  });

  test('the owner of a flat gets a decree and an invoice for that flat alone', async () => {
    const { flatIds } = await addBlock(3);
    await fixture.house.addRecord('contact', {
      role: 'owner',
      name: 'Sven Sonder',
      unitId: flatIds[2],
    });

    await issueDocuments(await recordTestCheck());

    const decrees = await fixture.house.listRecords('decree');
    expect(new Set(decrees.map(({ unitId }) => unitId))).toEqual(new Set([null, flatIds[2]]));
    // 10 + 11.7 + 4 + 18 + 12 AW, and 10 + 11.7 + 6 AW.
    expect(await listInvoices()).toMatchObject([
      { recipient: { name: OWNER.name }, net: '77.98' },
      { recipient: { name: 'Sven Sonder' }, net: '38.78' },
    ]);
  });
});
