import { formatAddress } from '../../domain/addresses/addressFormat';
import { buildRecipient, findBillingContact } from '../../domain/documents/parties';
import type { ReportType } from '../../domain/entities/document';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { formatProductName } from '../../domain/installations/productName';
import { splitAddress } from '../frame/blocks';
import type { Locale } from '../frame/locale';
import type { Letter } from '../frame/page';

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
