import {
  AUTHORITY,
  createEnforcementFixture,
  STOVE,
  type EnforcementFixture,
} from '../../../test/support/enforcementFixture';
import { toReference } from '../../../test/support/letterFixture';
import { findDueStage } from '../../domain/enforcement/matter';
import { listLetterEffects } from '../../domain/enforcement/steps';
import { renderPendingPdfs } from '../documents/pdfRendering';
import { renewReport } from '../documents/storeReport';
import { findVersionState } from '../documents/versionState';
import { groupByAddressee } from '../mail/emailRecipient';
import { sendThroughMailApp, sendThroughServer } from '../mail/sendDocuments';
import { recordOutsideLetter, voidSteps } from './enforcementSteps';
import { prepareMatterLetter } from './matterLetters';

type Source = { id: string };

const composeMail = jest.fn(async () => 'handedOver' as const);
let house: EnforcementFixture;

beforeEach(async () => {
  house = await createEnforcementFixture({
    mailComposer: { isAvailable: async () => true, composeMail },
  });
});
afterEach(async () => {
  await renderPendingPdfs(house.session);
  await house.session.store.close();
});

const listStages = async (source: Source) =>
  (await house.findMatter(source))!.steps.map(({ stage }) => stage);
const getDueStage = async (source: Source) =>
  findDueStage((await house.findMatter(source))!, house.calendar.today);
const readLetter = async ({ id }: Source) => (await house.readPdfBytes('document', id)).toString();
const listCoveredIds = (letter) =>
  listLetterEffects(letter)
    .map(({ sourceId }) => sourceId)
    .sort();
const buildDispatch = (letter: Source, toAddress = 'Erika@example.com') => ({
  propertyId: house.propertyId,
  toAddress,
  documents: [toReference(letter)],
});

describe('a defect', () => {
  test('is notified, reminded and reported in turn', async () => {
    const defect = await house.addDefect({ deadline: '2026-06-20' });
    const dueStages = [];
    for (const date of [
      '2026-06-01',
      '2026-06-20',
      '2026-06-21',
      '2026-07-05',
      '2026-07-06',
      '2026-08-01',
    ]) {
      house.calendar.today = date;
      const stage = await getDueStage(defect);
      if (stage) await house.postLetter(defect, stage);
      dueStages.push(stage);
    }
    expect(dueStages).toEqual(['notified', null, 'reminded', null, 'reported', null]);
  });

  test('is not notified by a preview', async () => {
    const defect = await house.addDefect();
    await house.prepareLetter(defect, 'notified');
    expect(await listStages(defect)).toEqual([]);
  });

  test('is not notified by a queued e-mail', async () => {
    const defect = await house.addDefect();
    await sendThroughServer(
      house.session,
      buildDispatch(await house.prepareLetter(defect, 'notified')),
    );
    expect(await house.findMatter(defect)).toMatchObject({
      steps: [],
      queuedSteps: [{ stage: 'notified' }],
    });
  });

  test('is notified through the mail app', async () => {
    const defect = await house.addDefect();
    await sendThroughMailApp(
      house.session,
      buildDispatch(await house.prepareLetter(defect, 'notified')),
    );
    expect(await listStages(defect)).toEqual(['notified']);
  });

  test('loses a stage that is taken back, also twice', async () => {
    const defect = await house.addDefect();
    await house.postLetter(defect, 'notified');
    const { steps } = (await house.findMatter(defect))!;
    await voidSteps(house.session, steps);
    await voidSteps(house.session, steps);
    expect(await listStages(defect)).toEqual([]);
  });

  test('takes the deadline of a reminder that was written elsewhere', async () => {
    const defect = await house.addDefect();
    const letter = { stage: 'reminded', deadline: '2026-06-10' } as const;
    await recordOutsideLetter(house.session, (await house.findMatter(defect))!, letter, {
      channel: 'post',
      date: '2026-05-20',
    });
    expect(await getDueStage(defect)).toBeNull();
  });

  test('is reported again when it becomes a danger', async () => {
    const defect = await house.addDefect();
    await house.postLetter(defect, 'reported');
    await house.updateRecord('defect', defect.id, { severity: 'danger' });
    expect(await getDueStage(defect)).toBe('reported');
  });

  test('opens the same reminder again on the day on which it was posted', async () => {
    const defect = await house.addDefect();
    await house.postLetter(defect, 'notified');
    const reminder = await house.postLetter(defect, 'reminded');
    expect((await house.prepareLetter(defect, 'reminded')).id).toBe(reminder.id);
  });

  test('keeps its notice current after a reminder with a new deadline', async () => {
    const defect = await house.addDefect();
    const notice = await house.postLetter(defect, 'notified');
    await house.postLetter(defect, 'reminded');
    expect(await findVersionState(house.db, notice.id)).toBe('current');
  });
});

describe('a notice that version 1.0 mailed', () => {
  beforeEach(async () => {
    const createdAt = '2026-04-02T10:00:00.000Z';
    const notice = await house.addRecord('document', {
      title: 'Mängelmeldung',
      kind: 'report',
      reportType: 'defectNotice',
      createdAt,
    });
    await house.addRecord('email', {
      userId: house.session.user.id,
      toAddress: 'erika@example.com',
      subject: 'Mängelmeldung',
      body: '',
      attachments: [{ ...toReference(notice), fileName: 'a.pdf' }],
      status: 'sent',
      createdAt,
    });
  });

  test.each([
    ['open on its day', {}, ['notified']],
    ['found later', { foundOn: '2026-04-03' }, []],
    ['fixed before', { closedOn: '2026-04-01' }, []],
  ])('is judged by its date for a defect that was %s', async (_name, values, stages) => {
    expect(await listStages(await house.addDefect(values))).toEqual(stages);
  });

  test('can be taken back for one defect', async () => {
    const defects = [await house.addDefect(), await house.addDefect()];
    await voidSteps(house.session, (await house.findMatter(defects[0]))!.steps);
    expect(await Promise.all(defects.map(listStages))).toEqual([[], ['notified']]);
  });
});

describe('an energy-law breach', () => {
  test('is notified with its deadline and paragraph', async () => {
    const text = await readLetter(await house.prepareLetter(await house.addBreach(), 'notified'));
    expect(text).toMatch(/Frist: 01\.09\.2026.*§ 97 Abs\. 3 GModG.*Rohrdämmung \(§ 69 GModG\)/s);
  });

  test('gets a new deadline if its own has passed before the notice', async () => {
    const breach = await house.addBreach({ checkedOn: '2026-01-01', deadline: '2026-05-01' });
    await house.postLetter(breach, 'notified');
    expect(await house.findMatter(breach)).toMatchObject({ deadline: '2026-07-13' });
  });

  test('asks for an owner where only the operator is on file', async () => {
    await house.updateRecord('contact', house.contactId, { role: 'operator' });
    const { recipient } = await house.prepareLetter(await house.addBreach(), 'notified');
    expect(recipient).toMatchObject({ name: '', isOwnerMissing: true });
  });

  test('does not inherit the steps of an earlier breach of its item', async () => {
    const breach = await house.addBreach();
    await house.postLetter(breach, 'notified');
    await house.updateRecord('energyLawCheck', breach.id, { checkedOn: '2030-01-01' });
    expect(await listStages(breach)).toEqual([]);
  });
});

describe('the report to the authority', () => {
  test.each([
    [
      'a danger',
      () => house.addDefect({ severity: 'danger' }),
      /§ 5 Abs\. 2.*Riss im Schornstein/s,
    ],
    ['an overdue defect', () => house.addDefect(), /§ 5 Abs\. 1.*13\.05\.2026/s],
    [
      'a missing proof',
      async () => (await house.addUnprovenStoves())[0],
      /§ 25 Abs\. 1.*30\.04\.2026.*Huber.*Objektnummer 10001/s,
    ],
    ['an energy-law breach', () => house.addBreach(), /§ 97 Abs\. 3.*Rohrdämmung/s],
    ['missing controls', () => house.addBreach({ item: 'controls' }), /§ 97 Abs\. 4/],
    ['an old stove', () => house.addOldStove(), /1\. BImSchV.*31\.12\.2020/s],
    ['a shutdown', () => house.addCheck({}, 'shutDown'), /§ 14 Abs\. 2.*Abgasrückstau/s],
    [
      'a check for cause',
      () => house.addCheck({ kind: 'causeCheck', cause: 'Rauch <stark>' }),
      /§ 15.*Rauch &#60;stark&#62;.*Keine Mängel/s,
    ],
  ])('states %s', async (_name, addSource, pattern) => {
    expect(await readLetter(await house.prepareLetter(await addSource(), 'reported'))).toMatch(
      pattern,
    );
  });

  test('names only the letters that went out', async () => {
    const defect = await house.addDefect();
    await house.postLetter(defect, 'notified');
    await house.prepareLetter(defect, 'reminded');
    const text = await readLetter(await house.prepareLetter(defect, 'reported'));
    expect([text.includes('Mitgeteilt am'), text.includes('Erinnert am')]).toEqual([true, false]);
  });

  test('is outdated when a notice that it names is taken back', async () => {
    const defect = await house.addDefect();
    await house.postLetter(defect, 'notified');
    const report = await house.prepareLetter(defect, 'reported');
    await voidSteps(house.session, (await house.findMatter(defect))!.steps);
    expect(await findVersionState(house.db, report.id)).toBe('outdated');
  });

  test('stays current when the owner is notified afterwards', async () => {
    const danger = await house.addDefect({ severity: 'danger' });
    const report = await house.prepareLetter(danger, 'reported');
    await house.postLetter(danger, 'notified');
    expect(await findVersionState(house.db, report.id)).toBe('current');
  });

  test('does not call the operator the owner', async () => {
    await house.updateRecord('contact', house.contactId, { role: 'operator' });
    const text = await readLetter(await house.prepareLetter(await house.addDefect(), 'reported'));
    expect(text).toMatch(/Nicht hinterlegt.*Kontakt vor Ort.*Erika Müller/s);
  });

  test.each([AUTHORITY.authorityEmail, null])(
    'is proposed to the address %s',
    async (authorityEmail) => {
      await house.updateRecord('district', house.session.user.districtId, {
        authorityEmail,
        authorityName: 'Erika Müller',
      });
      const report = await house.prepareLetter(await house.addDefect(), 'reported');
      const [{ addressee }] = await groupByAddressee(house.db, house.propertyId, [
        toReference(report),
      ]);
      expect(addressee!.email).toBe(authorityEmail);
    },
  );

  test.each([
    [AUTHORITY.authorityEmail, ['reported']],
    ['erika@example.com', []],
  ])('that is mailed to %s takes the stages %j', async (toAddress, stages) => {
    const danger = await house.addDefect({ severity: 'danger' });
    const report = await house.prepareLetter(danger, 'reported');
    await sendThroughMailApp(house.session, buildDispatch(report, toAddress));
    expect(await listStages(danger)).toEqual(stages);
  });

  test('cites no numbers of an imported decree', async () => {
    const [stove] = await house.addUnprovenStoves([null], { origin: 'import' });
    const text = await readLetter(await house.prepareLetter(stove, 'reported'));
    expect([text.includes('15.01.2026'), text.includes('Objektnummer')]).toEqual([true, false]);
  });

  test('has a cover message that addresses no customer', async () => {
    const report = await house.prepareLetter(await house.addDefect(), 'reported');
    await sendThroughMailApp(house.session, buildDispatch(report));
    expect(composeMail.mock.lastCall![0].body).toMatch(/^Sehr geehrte Damen und Herren,/);
  });

  test('covers a shutdown together with the dangers, and no other defect', async () => {
    const check = await house.addCheck({}, 'shutDown');
    const danger = await house.addDefect({ severity: 'danger' });
    await house.addDefect();
    expect(listCoveredIds(await house.prepareLetter(check, 'reported'))).toEqual(
      [check.id, danger.id].sort(),
    );
  });

  test.each([
    ['prepareLetter', 'outdated'],
    ['postLetter', 'current'],
  ] as const)('after %s is %s once the defect is fixed', async (method, state) => {
    const defect = await house.addDefect();
    const report = await house[method](defect, 'reported');
    await house.updateRecord('defect', defect.id, { closedOn: house.calendar.today });
    expect(await findVersionState(house.db, report.id)).toBe(state);
  });

  test('leaves a fixed defect out of its next version', async () => {
    const [fixed, open] = [
      await house.addDefect({ severity: 'danger' }),
      await house.addDefect({ severity: 'danger' }),
    ];
    const report = await house.prepareLetter(fixed, 'reported');
    await house.updateRecord('defect', fixed.id, { closedOn: house.calendar.today });
    expect(listCoveredIds(await renewReport(house.session, report.id))).toEqual([open.id]);
  });

  test('of an overdue defect is refused to an employee', async () => {
    const session = {
      ...house.session,
      user: { ...house.session.user, role: 'employee' as const },
    };
    const matter = (await house.findMatter(await house.addDefect()))!;
    await expect(prepareMatterLetter(session, matter, 'reported')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('in a block', () => {
  let unitIds: string[];
  beforeEach(async () => {
    unitIds = [];
    for (const label of ['WE 1', 'WE 2', 'WE 3'])
      unitIds.push((await house.addRecord('unit', { label })).id);
    await house.addRecord('contact', { unitId: unitIds[2], role: 'owner', name: 'Otto Sonder' });
  });

  test('one reminder covers the missing proofs of one owner', async () => {
    const stoves = await house.addUnprovenStoves(unitIds);
    const reminder = await house.prepareLetter(stoves[0], 'reminded');
    expect(listCoveredIds(reminder)).toEqual([stoves[0].id, stoves[1].id].sort());
  });

  test("the reminder of a flat's defect goes to that flat's owner", async () => {
    const stove = await house.addRecord('installation', { ...STOVE, unitId: unitIds[2] });
    const defect = await house.addDefect({ installationId: stove.id });
    await house.postLetter(defect, 'notified');
    expect((await house.prepareLetter(defect, 'reminded')).recipient!.name).toBe('Otto Sonder');
  });
});

test('a reminder cannot set a deadline that has come', async () => {
  const matter = (await house.findMatter((await house.addUnprovenStoves())[0]))!;
  await expect(
    prepareMatterLetter(house.session, matter, 'reminded', house.calendar.today),
  ).rejects.toMatchObject({ code: 'deadlineNotInFuture' });
});
