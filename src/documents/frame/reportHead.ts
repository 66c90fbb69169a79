import { loadAddressBook } from '../../database/queries/contacts';
import { getDistrict } from '../../database/queries/district';
import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { findAddressee, type LetterPurpose } from '../../domain/documents/addressee';
import { buildAuthorityRecipient } from '../../domain/documents/authority';
import { buildRecipient, type Recipient } from '../../domain/documents/parties';
import type { ReportType } from '../../domain/entities/document';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { formatProductName } from '../../domain/installations/productName';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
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
  /** The flat of a block that the report is about; null for the whole house. */
  unit: EntityRecord<'unit'> | null;
  recipient: Recipient;
  sweepName: string | null;
  date: string;
}

interface SubjectRequest {
  purpose: LetterPurpose;
  propertyId: string;
  unitId: string | null;
  userId: string | null;
  date: string;
}

export async function loadSubject(
  db: Database,
  { purpose, propertyId, unitId, userId, date }: SubjectRequest,
): Promise<ReportSubject> {
  const property = await getRecord(db, 'property', propertyId);
  const { contacts, units } = await loadAddressBook(db, propertyId);
  const flats = isBlockOfFlats(units) ? units : [];
  const addressee = findAddressee(purpose, { contacts, units }, unitId);
  return {
    property,
    contacts,
    units,
    installations: await listPropertyRecords(db, 'installation', propertyId),
    unit: flats.find(({ id }) => id === unitId) ?? null,
    recipient: {
      ...buildRecipient(addressee, property),
      ...(purpose === 'owner' && !addressee && { isOwnerMissing: true }),
    },
    sweepName: (await findRecord(db, 'user', userId))?.name ?? null,
    date,
  };
}

/** For a letter to the authority. `owner` has no name if none is on file. */
export async function loadAuthoritySubject(
  db: Database,
  request: Omit<SubjectRequest, 'purpose'>,
): Promise<{ subject: ReportSubject; owner: Recipient }> {
  const subject = await loadSubject(db, { ...request, purpose: 'owner' });
  const recipient = buildAuthorityRecipient(await getDistrict(db));
  return { subject: { ...subject, recipient }, owner: subject.recipient };
}

export function buildReportHead(
  { t, getValueLabel, formatDate }: Locale,
  type: ReportType,
  { property, unit, recipient, sweepName, date }: ReportSubject,
): Omit<Letter, 'body'> {
  return {
    title: getValueLabel('reportType', type),
    recipient,
    references: [
      [t('frame.date'), formatDate(date)],
      [t('frame.customerNo'), property.customerNo],
      [t('frame.property'), splitAddress(formatAddress(property))],
      [t('frame.flat'), unit?.label],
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
