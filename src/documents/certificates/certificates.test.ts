import {
  addSampleAppliance,
  createCertificate,
  readDocumentText,
  SAMPLES,
  saveCheckedMeasurement,
  type SampleEntry,
} from '../../../test/support/certificateFixture';
import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { TEST_ANALYZER } from '../../../test/support/testRecords';
import type { CertificatePattern } from '../../domain/certificates/pattern';
import { DAY_MS } from '../../domain/dates/durations';
import { createCorrectionEntry, createEmptyEntry } from '../../domain/measurement/measurementEntry';
import { resolveLimits } from '../../domain/measurement/resolveLimits';
import { updateFirm } from '../../services/firm/firmSettings';
import { updateInstallation } from '../../services/installations/installations';
import { saveMeasurement } from '../../services/measurement/measurements';

const TODAY = '2027-01-07';
const INSPECTION = 'Überprüfung nach § 1 KÜO';
const RECURRING = 'Wiederkehrende Messung nach § 15 Absatz 3 1. BImSchV';
const NO_DEFECTS = 'Es wurden keine Mängel festgestellt.';
const COMPLIES = 'Das Messergebnis entspricht der Verordnung.';
const HIGH_CO = { texts: { co_ppm: '1200' } };
const HIGH_LOSS = { texts: { flueTemp_C: '290' } };

let fixture: DocumentFixture;
let now: number;

beforeEach(async () => {
  now = new Date(`${TODAY}T11:00`).getTime();
  fixture = await createDocumentFixture({ clock: { getNow: () => new Date(now) } });
});

/** Adds the sample appliance, with functions that measure it with changes to the sample entry. */
async function setUpAppliance(pattern: CertificatePattern, applianceChanges = {}) {
  const appliance = await addSampleAppliance(fixture, pattern, applianceChanges);
  const { entry } = SAMPLES[pattern];
  const saveReadings = (changes: SampleEntry = {}) =>
    saveCheckedMeasurement(fixture, appliance, {
      ...entry,
      ...changes,
      texts: { ...entry.texts, ...changes.texts },
    });
  const certifyReadings = async (changes?: SampleEntry) =>
    readCertificate(await saveReadings(changes));
  return { appliance, saveReadings, certifyReadings };
}

async function certifySample(pattern: CertificatePattern, changes?: SampleEntry) {
  return (await setUpAppliance(pattern)).certifyReadings(changes);
}

async function readCertificate(measurement: { id: string }) {
  return readDocumentText(fixture, await createCertificate(fixture, measurement));
}

function listTickedBases(text: string) {
  const head = text.slice(0, text.indexOf('Ausfertigung für'));
  return [...head.matchAll(/☒ ([^☒☐]+)/g)].map(([, label]) => label.trim());
}

function saveUnchangedCorrection(original) {
  const entry = createCorrectionEntry(original);
  return saveMeasurement(fixture.session, {
    type: original.type,
    entry,
    measurementId: original.id,
  });
}

describe('the legal basis', () => {
  test.each([
    ['gas', 'routine', [INSPECTION, RECURRING]],
    ['gas', 'flueInspection', [INSPECTION]],
    ['liquidFuel', 'newInstallation', [INSPECTION, 'Erstmessung nach § 14 Absatz 2 1. BImSchV']],
    [
      'solidFuelBoiler',
      'routine',
      ['Messung und Überprüfung nach § 15 Absatz 1 bzw. § 25 Absatz 4 1. BImSchV'],
    ],
    [
      'solidFuelBoiler',
      'newInstallation',
      [
        'Überprüfung nach § 14 Absatz 1 1. BImSchV',
        'Messung und Überprüfung nach § 14 Absatz 2 1. BImSchV',
      ],
    ],
    [
      'roomHeater',
      'flueInspection',
      ['Überprüfung nach § 15 Absatz 2 1. BImSchV', 'Beratung nach § 4 Absatz 8 1. BImSchV'],
    ],
    ['powerUnit', 'flueInspection', [INSPECTION]],
  ])('for %s, %s is %j', async (pattern, type, expectedBases) => {
    expect(listTickedBases(await certifySample(pattern, { type }))).toEqual(expectedBases);
  });

  test.each([
    [30, HIGH_CO, ['Wiederholungsmessung nach § 1 Absatz 2 KÜO', RECURRING]],
    [30, HIGH_LOSS, [INSPECTION, 'Wiederholungsmessung nach § 15 Absatz 5 1. BImSchV']],
    [
      30,
      { ...HIGH_LOSS, type: 'newInstallation' },
      [INSPECTION, 'Wiederholungsmessung nach § 14 Absatz 5 1. BImSchV'],
    ],
    [365, HIGH_LOSS, [INSPECTION, RECURRING]],
  ])('%s days after a failure with %j is %j', async (dayCount, failure, expectedBases) => {
    const { saveReadings, certifyReadings } = await setUpAppliance('gas');
    await saveReadings(failure);
    now += dayCount * DAY_MS;
    expect(listTickedBases(await certifyReadings())).toEqual(expectedBases);
  });
});

describe('the result', () => {
  test.each([
    ['sound readings', {}, `☒ ${NO_DEFECTS}`],
    ['sound readings', {}, `☒ ${COMPLIES}`],
    ['an inspection alone', { type: 'flueInspection' }, `☐ ${COMPLIES}`],
    ['a missing temperature', { texts: { flueTemp_C: '' } }, `☐ ${COMPLIES}`],
    ['too much CO', HIGH_CO, `☐ ${NO_DEFECTS}`],
    ['too much CO', HIGH_CO, '☒ Die Mängel sind aus Sicherheitsgründen bis zum 18.02.2027'],
    ['too high a loss', HIGH_LOSS, '☒ Das Messergebnis entspricht nicht der Verordnung'],
    ['too high a loss', HIGH_LOSS, 'Die Messung ist bis zum 18.02.2027 zu wiederholen.'],
    ['a defective item', { checkResults: { connector: 'defective' } }, 'Verbindungsstück X'],
  ])('of %s (%j) states "%s"', async (_case, changes, statement) => {
    expect(await certifySample('gas', changes)).toContain(statement);
  });

  test("of CO above the analyzer's range is a defect", async () => {
    const reading = {
      name: '',
      values: {},
      overrange: ['co_ppm'],
      analyzerId: null,
      measuredAt: null,
    };
    expect(await certifySample('gas', { reading, texts: { co_ppm: '' } })).toContain(
      '☒ Folgende Mängel wurden festgestellt',
    );
  });

  test('claims no inspection if no item was checked', async () => {
    const { appliance } = await setUpAppliance('gas');
    const entry = { ...createEmptyEntry(appliance.id), ...SAMPLES.gas.entry };
    const text = await readCertificate(
      await saveMeasurement(fixture.session, { type: 'routine', entry }),
    );
    expect(text).toMatch(new RegExp(`☐ ${INSPECTION}.*☐ ${NO_DEFECTS}`));
  });

  test("lists an open defect of the appliance's chimney", async () => {
    const chimney = await fixture.addRecord('installation', { kind: 'chimney' });
    await fixture.addRecord('defect', {
      installationId: chimney.id,
      area: 'chimney',
      severity: 'minor',
      text: 'Riss im Kopf',
      foundOn: TODAY,
      deadline: TODAY,
    });
    const { certifyReadings } = await setUpAppliance('gas', { chimneyId: chimney.id });
    expect(await certifyReadings()).toMatch(/Riss im Kopf ☐ Es wurden keine.*☒ Die Mängel stellen/);
  });

  test('of a solid-fuel boiler subtracts the uncertainties', async () => {
    await updateFirm(fixture.session, { dustUncertainty_pct: 40, coUncertainty_pct: 20 });
    expect(await certifySample('solidFuelBoiler')).toMatch(
      /0,04 g\/m³ 0,007 g\/m³.*0,18 g\/m³ 0,018 g\/m³.*0,14 g\/m³ 0,011 g\/m³/,
    );
  });

  test('of a stove of 1988 without a ground is left open, with its deadline', async () => {
    const { certifyReadings } = await setUpAppliance('roomHeater', {
      ratingPlateOn: '1988-01-01',
      commissionedOn: null,
      operatingGround: null,
    });
    expect(await certifyReadings()).toMatch(
      /☐ Das Ergebnis entspricht der.*endete am 31\.12\.2020/,
    );
  });
});

describe("the district's own limits", () => {
  beforeEach(() =>
    updateFirm(fixture.session, {
      coLimit_ppm: 10,
      lossLimits: [{ fuel: 'naturalGas', limit_pct: 7 }],
    }),
  );

  test("decide the app's verdict", async () => {
    expect((await (await setUpAppliance('gas')).saveReadings()).verdict).toBe('fail');
  });

  test('are not printed as law', async () => {
    expect(await certifySample('gas')).toMatch(
      new RegExp(
        `☒ ${NO_DEFECTS}.*Grenzwert für Abgasverlust 11 %.*☒ ${COMPLIES}.*kein gesetzlicher Grenzwert`,
      ),
    );
  });
});

describe('the head', () => {
  test("names a flat's owner and tenant, and no neighbour", async () => {
    const addFlat = async (label: string) => {
      const { id: unitId } = await fixture.addRecord('unit', { label });
      await fixture.addRecord('contact', { unitId, role: 'owner', name: `Owner ${label}` });
      await fixture.addRecord('contact', { unitId, role: 'tenant', name: `Tenant ${label}` });
      return unitId;
    };
    await addFlat('WE1');
    const { certifyReadings } = await setUpAppliance('gas', { unitId: await addFlat('WE2') });
    expect((await certifyReadings()).match(/\S+ WE\d/g)).toEqual([
      'Owner WE2',
      'Tenant WE2',
      'Gebäudeteil: WE2',
    ]);
  });

  test('carries the official title with the district', async () => {
    await updateFirm(fixture.session, { officialTitle: 'feminine' });
    expect(await certifySample('gas')).toContain(
      'Bevollmächtigte Bezirksschornsteinfegerin, Walddörfer',
    );
  });

  test('is German in a district with English documents', async () => {
    await updateFirm(fixture.session, { documentLanguage: 'en' });
    expect(await certifySample('gas')).toContain('Datum der Arbeitsausführung: 07.01.2027');
  });
});

test("typed readings carry the registered analyzer's number", async () => {
  await fixture.session.store.write((writer) => writer.createRecord('analyzer', TEST_ANALYZER));
  expect(await certifySample('gas')).toContain('nummer(n) TT 3661004711 SN1 2026-11');
});

describe('after the appliance was edited', () => {
  async function measureAndEdit() {
    const { appliance, saveReadings } = await setUpAppliance('gas');
    const measurement = await saveReadings();
    await updateInstallation(fixture.session, appliance, {
      maker: 'Wolf',
      fuel: 'oil',
      nominalKw: 60,
    });
    return measurement;
  }

  test('the certificate shows it as it was measured', async () => {
    expect(await readCertificate(await measureAndEdit())).toMatch(
      /gasförmige.*Buderus.*Nennleistung 20 kW/,
    );
  });

  test('a correction takes over its new data', async () => {
    expect(await readCertificate(await saveUnchangedCorrection(await measureAndEdit()))).toMatch(
      /Wolf.*Berichtigt/,
    );
  });
});

describe('a correction without a change is not printed', () => {
  test.each(Object.keys(SAMPLES))('for the pattern %s', async (pattern) => {
    const original = await (await setUpAppliance(pattern)).saveReadings();
    expect(await readCertificate(await saveUnchangedCorrection(original))).not.toContain(
      'Berichtigt',
    );
  });

  test('for a record without appliance data', async () => {
    const { appliance } = await setUpAppliance('gas');
    const original = await fixture.addRecord('measurement', {
      installationId: appliance.id,
      type: 'routine',
      takenAt: new Date(now).toISOString(),
      limits: resolveLimits(appliance),
      values: { co_ppm: 12 },
    });
    expect(await readCertificate(await saveUnchangedCorrection(original))).not.toContain(
      'Berichtigt',
    );
  });
});
