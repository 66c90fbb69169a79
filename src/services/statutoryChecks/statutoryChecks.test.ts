import { buildCheckDraft } from '../../../test/support/checkFixture';
import { SIGNATURE } from '../../../test/support/documentFixture';
import { issueReplacement, writeAndRender } from '../../../test/support/invoiceSteps';
import { buildTestDecree, buildTestRow, SPRING } from '../../../test/support/testDecrees';
import {
  createVisitFixture,
  FIRST_DAY,
  GAS_BOILER,
  STOVE,
  type VisitFixture,
} from '../../../test/support/visitFixture';
import { saveSweepSignature } from '../../database/queries/sweepSignature';
import { listUnbilledChecks } from '../../database/queries/unbilledFees';
import { listCurrentDecrees } from '../../domain/decrees/decreeHistory';
import type { CheckDraft } from '../../domain/statutoryChecks/checkFindings';
import { planDocuments, type DocumentChoices } from '../../domain/statutoryChecks/documentPlan';
import { isSurveyNoticeShort } from '../../domain/statutoryChecks/surveyNotice';
import { calculateTotals } from '../../domain/invoices/invoiceTotals';
import { buildNoticeText } from '../../domain/notices/noticeText';
import { voidDecree } from '../decrees/decrees';
import { closeDefect } from '../defects/defects';
import { saveFeeRate } from '../fees/feeRates';
import { cancelInvoice } from '../invoices/cancelInvoice';
import { proposeInvoice } from '../invoices/proposeInvoice';
import { listNotices } from '../notices/listNotices';
import { issueCheckDocuments } from './issueCheckDocuments';
import { loadCheckFile } from './loadCheckFile';
import { recordCheck, voidCheck } from './recordCheck';

const OWNER = { role: 'owner', name: 'Olga Eigner' } as const;

let house: VisitFixture;

beforeEach(async () => {
  house = await createVisitFixture();
  await saveSweepSignature(house.session, SIGNATURE.svgPath);
});
afterEach(() => house.session.store.close());

async function recordTestCheck(
  changes: Partial<CheckDraft> = {},
  appointmentId?: string,
  session = house.session,
) {
  const draft = await buildCheckDraft(session, house.propertyId, changes);
  return (await recordCheck(session, draft, appointmentId)).check;
}

function issueDocuments(
  { id }: { id: string },
  choices?: DocumentChoices,
  session = house.session,
) {
  return writeAndRender(session, (transaction) => issueCheckDocuments(transaction, id, choices));
}

/** In the order of their numbers. */
async function listInvoices() {
  const invoices = await house.listRecords('invoice');
  return invoices
    .sort((first, second) => first.number.localeCompare(second.number))
    .map((invoice) => ({ ...invoice, net: calculateTotals(invoice.items, '0').net }));
}

const listUnbilledRows = () => listUnbilledChecks(house.session.store.db, FIRST_DAY);

async function readCertificate() {
  const documents = await house.listRecords('document');
  const certificate = documents.find(({ reportType }) => reportType.endsWith('Certificate'));
  return house.readReport(certificate.reportRequest);
}

function addDefect(installationId: string, severity: 'minor' | 'danger') {
  const dates = { foundOn: FIRST_DAY, deadline: '2027-02-19' };
  return house.addRecord('defect', {
    installationId,
    severity,
    area: 'fireplace',
    text: 'Riss',
    ...dates,
  });
}

async function addEmployee(isDeputy: boolean) {
  const user = { ...house.session.user, id: 'U13', name: 'Lena Brodersen', role: 'employee' };
  await house.session.store.write((writer) => writer.createRecord('user', { ...user, isDeputy }));
  return { ...house.session, user };
}

describe('a house with 9 m of flue and one stove', () => {
  let stoveId: string;

  beforeEach(async () => {
    await house.addRecord('contact', OWNER);
    const { id: chimneyId } = await house.addRecord('installation', {
      kind: 'chimney',
      length_m: 9,
    });
    stoveId = await house.addFireplace({ ...STOVE, chimneyId }, ['sweep']);
  });

  test('owes no fee for a check for cause that finds no defects', async () => {
    await recordTestCheck({ kind: 'causeCheck', cause: 'Rauch', minutes: 20 });

    expect(await listUnbilledRows()).toEqual([]);
  });

  describe('its survey', () => {
    test('is listed at month’s end until it is billed', async () => {
      const check = await recordTestCheck();
      expect(await listUnbilledRows()).toMatchObject([{ check: { id: check.id } }]);

      await issueDocuments(check);

      expect(await listUnbilledRows()).toEqual([]);
    });

    test('dates the stove’s last survey', async () => {
      await recordTestCheck();

      expect(await house.getInstallation(stoveId)).toMatchObject({ surveyDoneOn: FIRST_DAY });
    });

    test('finishes an appointment that has no other task', async () => {
      await recordTestCheck({}, (await house.planAppointment(['survey'])).id);

      expect(await house.listRecords('visit')).toMatchObject([
        { outcome: 'done', tasks: ['survey'] },
      ]);
    });

    test('that is backdated leaves the appointment planned', async () => {
      await recordTestCheck({ date: '2023-05-02' }, (await house.planAppointment(['survey'])).id);

      expect(await house.listRecords('appointment')).toMatchObject([{ status: 'planned' }]);
    });

    test('needs no reason if it is backdated to three years before the last', async () => {
      await recordTestCheck();

      expect(await recordTestCheck({ date: '2023-05-02' })).toMatchObject({ earlyReason: null });
    });

    test('counts for the visit that does the other tasks', async () => {
      const appointment = await house.planAppointment(['sweep', 'survey']);
      await recordTestCheck({}, appointment.id);

      const visit = await house.finishAppointment(appointment, { outcome: 'done' });

      expect(visit).toMatchObject({ outcome: 'done', tasks: ['sweep', 'survey'] });
    });

    test('stays open if the visit is finished without it', async () => {
      expect(await house.makeVisit(['sweep', 'survey'])).toMatchObject({
        outcome: 'partial',
        tasks: ['sweep'],
      });
    });

    test('is refused to an employee who is no deputy', async () => {
      const result = recordTestCheck({}, undefined, await addEmployee(false));

      await expect(result).rejects.toMatchObject({ code: 'checkNotPermitted' });
    });

    test('needs a reason within three years of an imported one', async () => {
      await house.addFireplace(STOVE, ['survey'], '2024-01-09');

      await expect(recordTestCheck()).rejects.toMatchObject({ code: 'earlyReasonMissing' });
    });

    test('needs no reason exactly three years later', async () => {
      await house.addFireplace(STOVE, ['survey'], '2024-01-08');

      expect(await recordTestCheck()).toMatchObject({ earlyReason: null });
    });

    test('records a shutdown as a defect that is a danger', async () => {
      const check = await recordTestCheck({ banReasons: { [stoveId]: 'Abgas tritt aus' } });

      expect(check.result).toBe('shutDown');
      expect(await house.listRecords('defect')).toMatchObject([
        { id: check.defectIds[0], installationId: stoveId, severity: 'danger' },
      ]);
    });
  });

  describe('its documents', () => {
    test('are a certificate, a decree and a fee invoice, all to the owner', async () => {
      const references = await issueDocuments(await recordTestCheck());

      const letters = [...(await house.listRecords('document')), ...(await listInvoices())];
      const recipient = { name: OWNER.name };
      expect(
        references.map(({ recordId }) => letters.find(({ id }) => id === recordId)),
      ).toMatchObject([
        { reportType: 'surveyCertificate', recipient },
        { reportType: 'decree', recipient },
        { isStatutoryFee: true, recipient },
      ]);
    });

    test('are issued once', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);

      expect(await issueDocuments(check)).toEqual([]);
    });

    test('name the owner as heard only if the master says so', async () => {
      await issueDocuments(await recordTestCheck(), { house: { isHeard: true } });

      expect(await house.listRecords('decree')).toMatchObject([
        { heardName: OWNER.name, heardOn: FIRST_DAY },
      ]);
    });

    test('state wood that is too moist', async () => {
      await issueDocuments(await recordTestCheck({ moistures: { [stoveId]: 25 } }));

      expect(await readCertificate()).toMatch(/Holzfeuchte 25 %.*§ 3 Abs\. 3/);
    });

    test('do not demand the repair of a defect that has been fixed since', async () => {
      const defect = await addDefect(stoveId, 'minor');
      const check = await recordTestCheck();
      await closeDefect(house.session, defect.id);

      await issueDocuments(check);

      expect(await readCertificate()).toMatch(/Behoben am 08\.01\.2027 Jonas Albers/);
    });

    test('leave a deputy’s decree and its fee to the master', async () => {
      const deputySession = await addEmployee(true);
      const check = await recordTestCheck({}, undefined, deputySession);
      await issueDocuments(check, {}, deputySession);
      expect(await house.listRecords('decree')).toEqual([]);

      await issueDocuments(check);

      expect(await house.listRecords('decree')).toMatchObject([{ sourceId: check.id }]);
      expect(await listInvoices()).toMatchObject([{ net: '14.00' }, { net: '37.38' }]);
    });
  });

  describe('its fees', () => {
    test('are 36.7 AW, or 51.38 € net', async () => {
      await issueDocuments(await recordTestCheck());

      const [{ items, net }] = await listInvoices();
      expect(items.map(({ qty }) => qty)).toEqual(['10', '11.7', '9', '6']);
      expect(net).toBe('51.38');
    });

    test.each([
      [FIRST_DAY, '55.05'],
      ['2027-01-09', '51.38'],
    ])(
      'with a fee unit of 1.50 € from %s are %s €, though billed later',
      async (validFrom, net) => {
        const check = await recordTestCheck();
        await saveFeeRate(house.session, { rowNo: 'AW', rate: '1.50', validFrom });
        house.advanceDays(5);

        await issueDocuments(check);

        expect(await listInvoices()).toMatchObject([{ net }]);
      },
    );

    test('count 3 m of a further flue outside the building', async () => {
      await house.addRecord('installation', { kind: 'chimney', length_m: 8, isExterior: true });

      await issueDocuments(await recordTestCheck());

      expect((await listInvoices())[0].items.map(({ qty }) => qty)).toEqual([
        '10',
        '11.7',
        '12',
        '6',
      ]);
    });

    test.each([
      [{}, 1],
      [{ '2.3.1': 15 }, 0],
    ])(
      'with the chosen quantities %j name %i chimney without a length',
      async (quantities, count) => {
        await house.addRecord('installation', { kind: 'chimney' });
        const { id } = await recordTestCheck();
        const file = (await loadCheckFile(house.session.store.db, id, FIRST_DAY))!;

        const { fee } = planDocuments(file, file.owners[0], 'master', { quantities });

        expect(fee).toMatchObject({ unmeasuredChimneyCount: count });
      },
    );

    test('are not due for the replacement of a voided decree', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);
      await voidDecree(house.session, (await house.listRecords('decree'))[0]);

      await issueDocuments(check);

      expect(listCurrentDecrees(await house.listRecords('decree'))).toHaveLength(1);
      expect(await listInvoices()).toHaveLength(1);
    });

    test('omit an energy-law check that the same day’s acceptance has recorded', async () => {
      await house.addRecord('energyLawCheck', {
        item: 'noWorsening',
        status: 'met',
        checkedOn: FIRST_DAY,
      });
      await recordTestCheck({ kind: 'acceptance' });

      await issueDocuments(await recordTestCheck());

      expect(await listInvoices()).toMatchObject([{ net: '51.38' }]);
    });

    test('take a surcharge on the survey’s rows, and not on the decree', async () => {
      await issueDocuments(await recordTestCheck(), { house: { quantities: { '2.7.2': 1 } } });

      expect((await listInvoices())[0].items.at(-1)).toMatchObject({ qty: '26.7' });
    });

    test('are not proposed with the visit’s free work', async () => {
      await house.session.store.write(async (writer) => {
        for (const task of ['sweep', 'survey']) {
          await writer.createRecord('priceItem', { text: task, task, unitPrice: '20.00' });
        }
      });
      await recordTestCheck();
      const { appointmentId, propertyId } = await house.makeVisit(['sweep', 'survey']);
      const { store, user } = house.session;

      const origin = { districtId: user.districtId, propertyId, appointmentId, today: FIRST_DAY };

      expect((await proposeInvoice(store.db, origin)).items).toMatchObject([{ task: 'sweep' }]);
    });

    test('cannot be readdressed to the operator', async () => {
      await issueDocuments(await recordTestCheck());
      const [{ id, recipient }] = await listInvoices();

      const result = issueReplacement(house.session, id, {
        recipient: { ...recipient, contactId: null, name: 'Erika Müller' },
      });

      await expect(result).rejects.toMatchObject({ code: 'feeRecipientNotOwner' });
    });

    test('stay billed after a correction of the invoice', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);

      await issueReplacement(house.session, (await listInvoices())[0].id);

      expect(await issueDocuments(check)).toEqual([]);
    });

    test('are due again after a cancellation', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);
      const [{ id }] = await listInvoices();
      await writeAndRender(house.session, (transaction) => cancelInvoice(transaction, id));

      await issueDocuments(check);

      expect((await listInvoices()).map(({ net }) => net)).toEqual(['51.38', '-51.38', '51.38']);
    });
  });

  describe('taking the survey back', () => {
    test('restores the stove’s date and the appointment', async () => {
      const check = await recordTestCheck({}, (await house.planAppointment(['survey'])).id);

      await voidCheck(house.session, check);

      expect(await house.getInstallation(stoveId)).toMatchObject({ surveyDoneOn: null });
      expect(await house.listRecords('appointment')).toMatchObject([{ status: 'planned' }]);
    });

    test('lets it be entered again without a reason', async () => {
      await voidCheck(house.session, await recordTestCheck());

      expect(await recordTestCheck()).toMatchObject({ earlyReason: null, continuesId: null });
    });

    test('is refused to a deputy who did not do it', async () => {
      const result = voidCheck(await addEmployee(true), await recordTestCheck());

      await expect(result).rejects.toMatchObject({ code: 'checkNotPermitted' });
    });

    test('is refused while it is billed', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);

      await expect(voidCheck(house.session, check)).rejects.toMatchObject({
        code: 'checkIsBilled',
      });
    });
  });

  describe('an acceptance', () => {
    const usedForm = {
      title: 'Schlussabnahme',
      text: 'Sicher benutzbar nach HBauO.',
      isFinalStage: true,
    };

    beforeEach(() =>
      house.session.store.write((writer) =>
        writer.createRecord('priceItem', {
          text: 'Abnahme',
          task: 'acceptance',
          unitPrice: '95.00',
        }),
      ),
    );

    test('is certified with the master’s wording', async () => {
      await issueDocuments(await recordTestCheck({ kind: 'acceptance', usedForm }));

      expect(await readCertificate()).toMatch(/Schlussabnahme.*Sicher benutzbar nach HBauO/);
    });

    test('costs the master’s price and the decree’s fee', async () => {
      await issueDocuments(await recordTestCheck({ kind: 'acceptance', usedForm }));

      expect(await house.listRecords('decree')).toMatchObject([{ origin: 'acceptance' }]);
      expect(await listInvoices()).toMatchObject([{ isStatutoryFee: true, net: '109.00' }]);
    });

    test('is refused for an installation with an open danger', async () => {
      await addDefect(stoveId, 'danger');

      expect(await recordTestCheck({ kind: 'acceptance', usedForm })).toMatchObject({
        result: 'refused',
      });
    });

    test('that is refused has neither the form nor a decree', async () => {
      const banReasons = { [stoveId]: 'Abstand zu brennbaren Bauteilen zu gering' };

      await issueDocuments(await recordTestCheck({ kind: 'acceptance', usedForm, banReasons }));

      expect(await readCertificate()).not.toMatch(/Schlussabnahme|Sicher benutzbar/);
      expect(await house.listRecords('decree')).toEqual([]);
    });
  });

  describe('a check for cause', () => {
    const causeCheck = { kind: 'causeCheck', cause: 'Rauch im Treppenhaus', minutes: 30 } as const;

    test('is free without defects', async () => {
      await issueDocuments(await recordTestCheck(causeCheck));

      expect(await listInvoices()).toEqual([]);
    });

    test('costs 0.8 AW a minute with defects', async () => {
      await issueDocuments(
        await recordTestCheck({ ...causeCheck, banReasons: { [stoveId]: 'Undicht' } }),
      );

      expect(await listInvoices()).toMatchObject([{ net: '33.60' }]);
    });
  });
});

test('a house without an owner gets no document', async () => {
  await house.addFireplace(STOVE, []);

  await expect(issueDocuments(await recordTestCheck())).rejects.toMatchObject({
    code: 'ownerMissing',
  });
});

describe('a block with 18 m of flue and a boiler in each flat', () => {
  async function addBlock(flatCount: number) {
    await house.addRecord('contact', OWNER);
    const { id: chimneyId } = await house.addRecord('installation', {
      kind: 'chimney',
      length_m: 18,
    });
    const flatIds = await house.addFlats(flatCount);
    const boilerIds: string[] = [];
    for (const unitId of flatIds) {
      boilerIds.push(await house.addFireplace({ ...GAS_BOILER, unitId, chimneyId }, []));
    }
    return { chimneyId, flatIds, boilerIds };
  }

  test('is listed at month’s end until each owner is billed', async () => {
    const [unitId] = (await addBlock(2)).flatIds;
    await house.addRecord('contact', { role: 'owner', name: 'Anna Albers', unitId });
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
    house.advanceDays(14);

    const second = await recordTestCheck({ checkedIds: boilerIds.slice(1) });

    expect(second).toMatchObject({ continuesId: first.id, openInstallationIds: [] });
  });

  test('the decree and the fees wait for the follow-up', async () => {
    const { boilerIds } = await addBlock(3);

    await issueDocuments(await recordTestCheck({ checkedIds: [boilerIds[0]] }));

    expect([await house.listRecords('decree'), await listInvoices()]).toEqual([[], []]);
  });

  test('two visits that are billed apart cost the base fee once', async () => {
    const { chimneyId, boilerIds } = await addBlock(3);
    const first = await recordTestCheck({ checkedIds: [chimneyId, boilerIds[0]] });
    await issueDocuments(first, { house: { issuesInvoice: true } });
    house.advanceDays(14);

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
      await house.addRecord(
        'decree',
        buildTestDecree(house.propertyId, [row], { unitId, origin: 'import' }),
      );
    }

    await issueDocuments(await recordTestCheck());

    const keptRow = { task: 'inspection', periods: [SPRING], firstYear: 2026 };
    expect(listCurrentDecrees(await house.listRecords('decree'))).toMatchObject([
      { origin: 'survey', decreeRows: [keptRow, keptRow, { task: 'measurement' }] },
    ]);
  });

  test('the buyer of a flat is not billed for its survey again', async () => {
    const { flatIds } = await addBlock(3);
    const check = await recordTestCheck();
    await issueDocuments(check);
    await house.addRecord('contact', { role: 'owner', name: 'Sven Sonder', unitId: flatIds[2] });

    await issueDocuments(check);

    expect(await listInvoices()).toHaveLength(1);
  });

  test('the invoice of a flat’s owner has the day of that flat’s visit', async () => {
    const { chimneyId, flatIds, boilerIds } = await addBlock(2);
    await house.addRecord('contact', { role: 'owner', name: 'Sven Sonder', unitId: flatIds[0] });
    await recordTestCheck({ checkedIds: [boilerIds[0]] });
    house.advanceDays(14);

    await issueDocuments(await recordTestCheck({ checkedIds: [chimneyId, boilerIds[1]] }));

    expect(await listInvoices()).toMatchObject([
      { serviceDate: '2027-01-22' },
      { serviceDate: FIRST_DAY },
    ]);
  });

  test('the owner of a flat gets a decree and an invoice for that flat alone', async () => {
    const { flatIds } = await addBlock(3);
    await house.addRecord('contact', { role: 'owner', name: 'Sven Sonder', unitId: flatIds[2] });

    await issueDocuments(await recordTestCheck());

    const decrees = await house.listRecords('decree');
    expect(new Set(decrees.map(({ unitId }) => unitId))).toEqual(new Set([null, flatIds[2]]));
    // 10 + 11.7 + 4 + 18 + 12 AW, and 10 + 11.7 + 6 AW.
    expect(await listInvoices()).toMatchObject([
      { recipient: { name: OWNER.name }, net: '77.98' },
      { recipient: { name: 'Sven Sonder' }, net: '38.78' },
    ]);
  });
});

describe('the notice of a survey', () => {
  test.each([
    [true, 'Lena Brodersen'],
    [false, 'Jonas Albers'],
  ])('of an employee with isDeputy %s names %s', async (isDeputy, name) => {
    const { user } = await addEmployee(isDeputy);
    const { id } = await house.planAppointment(['survey']);
    await house.session.store.write((writer) =>
      writer.updateRecord('appointment', id, { userId: user.id }),
    );

    const [draft] = await listNotices(house.session.store.db, [id]);

    expect(buildNoticeText('de', draft).paragraphs).toContain(
      `Die Feuerstättenschau führt ${name} durch.`,
    );
  });

  test.each([
    ['five Werktage, with a Saturday', '2027-03-10', '2027-03-17', false],
    ['four Werktage', '2027-03-10', '2027-03-16', true],
    ['Good Friday and Easter Monday', '2027-03-24', '2027-04-01', true],
  ])('with %s between', (_title, announcedOn, surveyDate, isShort) => {
    expect(isSurveyNoticeShort(announcedOn, surveyDate, 'HH')).toBe(isShort);
  });
});
