import { OWNER, setUpSurveyFixture } from '../../../test/support/surveyFixture';
import { FIRST_DAY, STOVE } from '../../../test/support/visitFixture';
import { closeDefect } from '../defects/defects';
import { voidCheck } from './recordCheck';

const {
  fixture,
  recordTestCheck,
  issueDocuments,
  listInvoices,
  listUnbilledRows,
  addStoveHouse,
  addEmployee,
} = setUpSurveyFixture();

async function readCertificate() {
  const documents = await fixture.house.listRecords('document');
  const certificate = documents.find(({ reportType }) => reportType.endsWith('Certificate'));
  return fixture.house.readReport(certificate.reportRequest);
}

function addDefect(installationId: string, severity: 'minor' | 'danger') {
  const dates = { foundOn: FIRST_DAY, deadline: '2027-02-19' };
  return fixture.house.addRecord('defect', {
    installationId,
    severity,
    area: 'fireplace',
    text: 'Riss',
    ...dates,
  });
}

describe('a house with 9 m of flue and one stove', () => {
  let stoveId: string;

  beforeEach(async () => {
    stoveId = await addStoveHouse();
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

      expect(await fixture.house.getInstallation(stoveId)).toMatchObject({
        surveyDoneOn: FIRST_DAY,
      });
    });

    test('finishes an appointment that has no other task', async () => {
      await recordTestCheck({}, (await fixture.house.planAppointment(['survey'])).id);

      expect(await fixture.house.listRecords('visit')).toMatchObject([
        { outcome: 'done', tasks: ['survey'] },
      ]);
    });

    test('that is backdated leaves the appointment planned', async () => {
      await recordTestCheck(
        { date: '2023-05-02' },
        (await fixture.house.planAppointment(['survey'])).id,
      );

      expect(await fixture.house.listRecords('appointment')).toMatchObject([{ status: 'planned' }]);
    });

    test('needs no reason if it is backdated to three years before the last', async () => {
      await recordTestCheck();

      expect(await recordTestCheck({ date: '2023-05-02' })).toMatchObject({ earlyReason: null });
    });

    test('counts for the visit that does the other tasks', async () => {
      const appointment = await fixture.house.planAppointment(['sweep', 'survey']);
      await recordTestCheck({}, appointment.id);

      const visit = await fixture.house.finishAppointment(appointment, { outcome: 'done' });

      expect(visit).toMatchObject({ outcome: 'done', tasks: ['sweep', 'survey'] });
    });

    test('stays open if the visit is finished without it', async () => {
      expect(await fixture.house.makeVisit(['sweep', 'survey'])).toMatchObject({
        outcome: 'partial',
        tasks: ['sweep'],
      });
    });

    test('is refused to an employee who is no deputy', async () => {
      const result = recordTestCheck({}, undefined, await addEmployee(false));

      await expect(result).rejects.toMatchObject({ code: 'checkNotPermitted' });
    });

    test('needs a reason within three years of an imported one', async () => {
      await fixture.house.addFireplace(STOVE, ['survey'], '2024-01-09');

      await expect(recordTestCheck()).rejects.toMatchObject({ code: 'earlyReasonMissing' });
    });

    test('needs no reason exactly three years later', async () => {
      await fixture.house.addFireplace(STOVE, ['survey'], '2024-01-08');

      expect(await recordTestCheck()).toMatchObject({ earlyReason: null });
    });

    test('records a shutdown as a defect that is a danger', async () => {
      const check = await recordTestCheck({ banReasons: { [stoveId]: 'Abgas tritt aus' } });

      expect(check.result).toBe('shutDown');
      expect(await fixture.house.listRecords('defect')).toMatchObject([
        { id: check.defectIds[0], installationId: stoveId, severity: 'danger' },
      ]);
    });
  });

  describe('its documents', () => {
    test('are a certificate, a decree and a fee invoice, all to the owner', async () => {
      const references = await issueDocuments(await recordTestCheck());

      const letters = [...(await fixture.house.listRecords('document')), ...(await listInvoices())];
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

      expect(await fixture.house.listRecords('decree')).toMatchObject([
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
      await closeDefect(fixture.house.session, defect.id);

      await issueDocuments(check);

      expect(await readCertificate()).toMatch(/Behoben am 08\.01\.2027 Jonas Albers/);
    });

    test('leave a deputy’s decree and its fee to the master', async () => {
      const deputySession = await addEmployee(true);
      const check = await recordTestCheck({}, undefined, deputySession);
      await issueDocuments(check, {}, deputySession);
      expect(await fixture.house.listRecords('decree')).toEqual([]);

      await issueDocuments(check);

      expect(await fixture.house.listRecords('decree')).toMatchObject([{ sourceId: check.id }]);
      expect(await listInvoices()).toMatchObject([{ net: '14.00' }, { net: '37.38' }]);
    });
  });

  describe('taking the survey back', () => {
    test('restores the stove’s date and the appointment', async () => {
      const check = await recordTestCheck({}, (await fixture.house.planAppointment(['survey'])).id);

      await voidCheck(fixture.house.session, check);

      expect(await fixture.house.getInstallation(stoveId)).toMatchObject({ surveyDoneOn: null });
      expect(await fixture.house.listRecords('appointment')).toMatchObject([{ status: 'planned' }]);
    });

    test('lets it be entered again without a reason', async () => {
      await voidCheck(fixture.house.session, await recordTestCheck());

      expect(await recordTestCheck()).toMatchObject({ earlyReason: null, continuesId: null });
    });

    test('is refused to a deputy who did not do it', async () => {
      const result = voidCheck(await addEmployee(true), await recordTestCheck());

      await expect(result).rejects.toMatchObject({ code: 'checkNotPermitted' });
    });

    test('is refused while it is billed', async () => {
      const check = await recordTestCheck();
      await issueDocuments(check);

      await expect(voidCheck(fixture.house.session, check)).rejects.toMatchObject({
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
      fixture.house.session.store.write((writer) =>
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

      expect(await fixture.house.listRecords('decree')).toMatchObject([{ origin: 'acceptance' }]);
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
      expect(await fixture.house.listRecords('decree')).toEqual([]);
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
  await fixture.house.addFireplace(STOVE, []);

  await expect(issueDocuments(await recordTestCheck())).rejects.toMatchObject({
    code: 'ownerMissing',
  });
});
