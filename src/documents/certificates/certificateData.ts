import type { CertificateFindings } from '../../domain/certificates/findings';
import type { LegalBasis } from '../../domain/certificates/legalBases';
import type { EntityRecord } from '../../domain/entities/registry';
import type { ApplianceSnapshot } from '../../domain/measurement/applianceSnapshot';
import type { ReportSubject } from '../frame/reportHead';

export type CertifiedMeasurement = EntityRecord<'measurement'> & { appliance: ApplianceSnapshot };

export interface CertificateData {
  subject: ReportSubject;
  measurement: CertifiedMeasurement;
  /** The record has no appliance data of its own, so the installation's current ones stand in. */
  usesCurrentAppliance: boolean;
  legalBases: LegalBasis[];
  findings: CertificateFindings;
  /** Null leaves the line blank, to be signed on paper. */
  sweepSignaturePath: string | null;
}
