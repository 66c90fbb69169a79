import { listMeasurements } from '../../database/queries/measurements';
import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { collectFindings } from '../../domain/certificates/findings';
import { listLegalBases } from '../../domain/certificates/legalBases';
import { findPattern, type CertificatePattern } from '../../domain/certificates/pattern';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { listInstallationDefects } from '../../domain/defects/installationDefects';
import { digestRows } from '../../domain/documents/versions';
import type { ReportType } from '../../domain/entities/document';
import type { ReportFacts } from '../../domain/entities/document';
import type { EntityRecord } from '../../domain/entities/registry';
import { takeApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import type { Content } from '../../domain/text/html';
import type { CertificateData, CertifiedMeasurement } from '../certificates/certificateData';
import { buildOfficialForm } from '../certificates/formGrid';
import { buildMeasurementReport } from '../certificates/measurementReport';
import { renderGasPattern, renderLiquidFuelPattern } from '../certificates/oilAndGasPatterns';
import { renderPowerUnitPattern } from '../certificates/powerUnitPattern';
import { renderRoomHeaterPattern } from '../certificates/roomHeaterPattern';
import { renderSolidFuelBoilerPattern } from '../certificates/solidFuelBoilerPattern';
import { loadSweepSignature } from '../certificates/sweepSignature';
import type { ReportKind } from '../documentKind';
import { getLocale } from '../frame/locale';
import type { Letterhead } from '../frame/page';
import { loadSubject } from '../frame/reportHead';

type Statement = Omit<CertificateData, 'subject' | 'sweepSignaturePath'> & {
  unitId: string | null;
};

const PATTERN_RENDERERS: Record<
  CertificatePattern,
  (letterhead: Letterhead, data: CertificateData) => Content
> = {
  gas: renderGasPattern,
  liquidFuel: renderLiquidFuelPattern,
  solidFuelBoiler: renderSolidFuelBoilerPattern,
  roomHeater: renderRoomHeaterPattern,
  powerUnit: renderPowerUnitPattern,
};

export const certificateKind: ReportKind<{ measurementId: string }, CertificateData & Statement> = {
  async loadContent(context, { measurementId }) {
    const { db } = context;
    const statement = await loadStatement(db, measurementId);
    const { measurement, unitId } = statement;
    const { propertyId, userId, takenAt, verdict } = measurement;
    const date = toLocalDate(takenAt);
    const { sweepSignaturePath, awaitedSignerId } = await loadSweepSignature(context, userId);
    return {
      ...statement,
      fields: {
        reportType: getCertificateType(measurement),
        sourceId: measurementId,
        verdict,
        awaitedSignerId,
      },
      subject: await loadSubject(db, { purpose: 'statutory', propertyId, unitId, userId, date }),
      sweepSignaturePath,
    };
  },
  renderContent(letterhead, data) {
    const { measurement } = data;
    const locale = getLocale(letterhead.language);
    const reportType = getCertificateType(measurement);
    const pattern = measurement.type !== 'gasInspection' && findPattern(measurement.appliance);
    if (!pattern) return buildMeasurementReport(locale, reportType, data);
    const title = locale.getValueLabel('reportType', reportType);
    return buildOfficialForm(title, PATTERN_RENDERERS[pattern](letterhead, data));
  },
  loadFacts: async (db, { measurementId }) => extractFacts(await loadStatement(db, measurementId)),
  extractFacts,
};

function extractFacts({ measurement, unitId, legalBases, findings }: Statement): ReportFacts {
  const { maker, model, serialNo, nominalKw } = measurement.appliance;
  return {
    verdict: measurement.verdict,
    correctionCount: measurement.revisions.length,
    readings: digestRows(Object.entries(measurement.values)),
    appliance: digestRows([[unitId, maker, model, serialNo, nominalKw]]),
    ...(measurement.type !== 'gasInspection' && {
      legalBases: legalBases.join(),
      defectCount: findings.defects.length,
    }),
  };
}

export function getCertificateType({ type }: EntityRecord<'measurement'>): ReportType {
  if (type === 'gasInspection') return 'gasInspectionReport';
  return type === 'flueInspection' ? 'inspectionCertificate' : 'measurementCertificate';
}

async function loadStatement(db: Database, measurementId: string): Promise<Statement> {
  const record = await getRecord(db, 'measurement', measurementId);
  const { propertyId } = record;
  const installation = await getRecord(db, 'installation', record.installationId);
  const installations = await listPropertyRecords(db, 'installation', propertyId);
  const defects = listInstallationDefects(
    installation,
    installations,
    await listPropertyRecords(db, 'defect', propertyId),
  );
  const history = (await listMeasurements(db, propertyId))
    .filter(({ installationId }) => installationId === installation.id)
    .map((earlier) => addAppliance(earlier, installation));

  const measurement = addAppliance(record, installation);
  return {
    measurement,
    unitId: installation.unitId,
    usesCurrentAppliance: record.appliance === null,
    legalBases: listLegalBases(measurement, history),
    findings: collectFindings(measurement, defects),
  };
}

/** Of its appliance, a record of version 1.0 has kept only the fuel. */
function addAppliance(
  record: EntityRecord<'measurement'>,
  installation: EntityRecord<'installation'>,
): CertifiedMeasurement {
  const fuel = record.limits?.fuel ?? installation.fuel;
  return {
    ...record,
    appliance: record.appliance ?? takeApplianceSnapshot({ ...installation, fuel }),
  };
}
