import { getJobKey } from '../../src/domain/certificates/foreignDecree';
import type { CertificatePattern } from '../../src/domain/certificates/pattern';
import type { EntityInput, EntityRecord } from '../../src/domain/entities/registry';
import { markRemainingOk, type MeasurementType } from '../../src/domain/measurement/checkItems';
import {
  createEmptyEntry,
  type MeasurementEntry,
} from '../../src/domain/measurement/measurementEntry';
import { createReport } from '../../src/services/documents/storeReport';
import { saveMeasurement } from '../../src/services/measurement/measurements';
import type { DocumentFixture } from './documentFixture';

type ApplianceValues = Partial<EntityInput<'installation'>>;
export type SampleEntry = Partial<MeasurementEntry> & { type?: MeasurementType };

const FLUE_GAS = {
  o2_pct: '4',
  co_ppm: '12',
  flueTemp_C: '190',
  ambientTemp_C: '20',
  draught_Pa: '-8.5',
  boilerTemp_C: '62',
};
const ANNULUS = { annulusO2Diff_pct: '0.2', annulusTemp_C: '24.5', annulusPressure_Pa: '-35' };
const HEATING = {
  systemType: 'heatingWithHotWater',
  makerCertificate: 'present',
  minKw: 9.5,
  maxKw: 24,
  testKw: 20,
} as const;
const BURNER = {
  burnerMaker: 'Weishaupt',
  burnerModel: 'WL5/1-B',
  burnerSerialNo: '5512083',
  burnerYear: 2012,
  burnerMinKw: 16.5,
  burnerMaxKw: 40,
  burnerTestKw: 22,
};
const BOILER = {
  applianceType: 'boiler',
  location: 'Heizraum',
  serialNo: '7143-209981',
  nominalKw: 20,
} as const;

/** For each pattern, a fully recorded appliance and readings that pass. */
export const SAMPLES: Record<
  CertificatePattern,
  { appliance: ApplianceValues; entry: SampleEntry }
> = {
  gas: {
    appliance: {
      ...BOILER,
      fuel: 'naturalGas',
      maker: 'Buderus',
      model: 'Logano G144',
      commissionedOn: '2008-05-20',
      lowTemperature: true,
      roomSealed: true,
      technicalData: { ...HEATING, ...BURNER, burnerModel: 'WG5', gasBurnerType: 'forcedDraught' },
    },
    entry: { texts: { ...FLUE_GAS, ...ANNULUS } },
  },
  liquidFuel: {
    appliance: {
      ...BOILER,
      fuel: 'oil',
      maker: 'Viessmann',
      model: 'Vitola 200',
      commissionedOn: '2003-09-01',
      burnerType: 'atomising',
      technicalData: { ...HEATING, ...BURNER },
    },
    entry: { texts: { ...FLUE_GAS, soot1: '1', soot2: '0', soot3: '1', oilDerivative: '0' } },
  },
  solidFuelBoiler: {
    appliance: {
      ...BOILER,
      fuel: 'wood',
      maker: 'Fröling',
      model: 'S4 Turbo',
      ratingPlateOn: '2017-11-01',
      commissionedOn: '2018-02-12',
      technicalData: { ...HEATING, design: 'Holzvergaser', feeding: 'manual', buffer_l: 1500 },
    },
    entry: {
      texts: {
        ...FLUE_GAS,
        o2_pct: '8',
        co_ppm: '240',
        dust_gm3: '0.018',
        partLoad: '0',
        fuelMoisture_pct: '17',
      },
    },
  },
  roomHeater: {
    appliance: {
      applianceType: 'singleRoom',
      fuel: 'wood',
      location: 'Wohnzimmer',
      maker: 'Hase',
      model: 'Sila',
      serialNo: '40817',
      nominalKw: 6,
      ratingPlateOn: '2019-06-01',
      commissionedOn: '2019-10-14',
      operatingGround: 'makerTest',
      technicalData: {
        design: 'Raumheizer mit Flachfeuerung',
        feeding: 'manual',
        fuelNumbers: ['4', '5a'],
      },
    },
    entry: {
      type: 'flueInspection',
      texts: { fuelMoisture_pct: '16' },
      checkResults: { operationAdvice: 'ok', storageAdvice: 'ok' },
    },
  },
  powerUnit: {
    appliance: {
      ...BOILER,
      applianceType: 'chp',
      fuel: 'naturalGas',
      maker: 'SenerTec',
      model: 'Dachs G 5.5',
      commissionedOn: '2016-04-04',
      roomSealed: true,
      technicalData: { thermalKw: 14.8, roomVolume_m3: 28, flueProperties: ['positivePressure'] },
    },
    entry: { type: 'flueInspection', texts: { ...FLUE_GAS, ...ANNULUS } },
  },
};

export function addSampleAppliance(
  { addRecord }: DocumentFixture,
  pattern: CertificatePattern,
  changes: ApplianceValues = {},
) {
  return addRecord('installation', {
    kind: 'fireplace',
    ...SAMPLES[pattern].appliance,
    ...changes,
  });
}

/** Saves a measurement in which every check item that `entry` leaves open is in order. */
export function saveCheckedMeasurement(
  { session }: DocumentFixture,
  appliance: EntityRecord<'installation'>,
  { type = 'routine', ...entry }: SampleEntry,
) {
  const checkResults = markRemainingOk(type, entry.checkResults, appliance);
  return saveMeasurement(session, {
    type,
    entry: { ...createEmptyEntry(null), ...entry, checkResults, installationId: appliance.id },
  });
}

export function createCertificate({ session }: DocumentFixture, measurement: { id: string }) {
  return createReport(session, { type: 'measurementCertificate', measurementId: measurement.id });
}

/** The visible text of a document that the test platform's printer has rendered. */
export async function readDocumentText(fixture: DocumentFixture, document: { id: string }) {
  return String(await fixture.readPdfBytes('document', document.id))
    .replace(/<style>.*?<\/style>|<[^>]+>|&nbsp;/gs, ' ')
    .replace(/\s+/g, ' ');
}

/** Adds a visit at which `appliance` was inspected, and a decree with a row for that job. */
export async function addInspectionVisit(
  { addRecord, session, origin }: DocumentFixture,
  appliance: { id: string },
) {
  const job = { installationId: appliance.id, task: 'inspection' };
  const finishedAt = session.platform.clock.getNow().toISOString();
  const visit = await addRecord('visit', { userId: session.user.id, finishedAt, outcome: 'done' });
  await addRecord('workEntry', { ...job, date: origin.today, source: 'visit', visitId: visit.id });
  const decree = {
    districtMaster: 'Hein Kröger\nDeichstraße 3\n21129 Hamburg',
    objectNo: '0412.007',
    issuedOn: '2024-06-03',
    decreeRows: [{ jobKey: getJobKey(job), number: '2' }],
  };
  return { visit, decree };
}
