import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { listUnits } from '../../database/queries/units';
import type { Database } from '../../database/schema';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { buildRecipient, findBillingContact } from '../../domain/documents/parties';
import type { ReportType } from '../../domain/entities/document';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { formatProductName } from '../../domain/installations/productName';
import { splitAddress } from './blocks';
import type { Locale } from './locale';
import type { Letter } from './page';

/** The records that every report names. */
export interface ReportSubject {
  property: EntityRecord<'property'>;
  contacts: EntityRecord<'contact'>[];
  /** In display order. */
  units: EntityRecord<'unit'>[];
  installations: EntityRecord<'installation'>[];
  sweepName: string | null;
  date: string;
}

export async function loadSubject(
  db: Database,
  propertyId: string,
  userId: string | null,
  date: string,
): Promise<ReportSubject> {
  return {
    property: await getRecord(db, 'property', propertyId),
    contacts: await listPropertyRecords(db, 'contact', propertyId),
    units: await listUnits(db, propertyId),
    installations: await listPropertyRecords(db, 'installation', propertyId),
    sweepName: (await findRecord(db, 'user', userId))?.name ?? null,
    date,
  };
}

export function buildReportHead(
  { t, getValueLabel, formatDate }: Locale,
  type: ReportType,
  { property, contacts, sweepName, date }: ReportSubject,
  addressee = findBillingContact(contacts),
): Omit<Letter, 'body'> {
  return {
    title: getValueLabel('reportType', type),
    recipient: buildRecipient(addressee, property),
    references: [
      [t('frame.date'), formatDate(date)],
      [t('frame.customerNo'), property.customerNo],
      [t('frame.property'), splitAddress(formatAddress(property))],
      [t('frame.sweep'), sweepName],
    ],
  };
}

/** `Fireplace, Viessmann Vitodens, cellar`. */
export function describeInstallation(
  { getValueLabel }: Locale,
  installation: EntityValues<'installation'>,
): string {
  const { kind, maker, model, location } = installation;
  const product = formatProductName({ maker, model });
  return [getValueLabel('installationKind', kind), product, location].filter(Boolean).join(', ');
}
