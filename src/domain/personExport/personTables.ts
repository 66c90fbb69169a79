import { createFormat } from '../../i18n/format';
import { createRecordLabels } from '../../i18n/recordLabels';
import { formatAddress } from '../addresses/addressFormat';
import {
  getEntity,
  type EntityName,
  type EntityRecord,
  type EntityValues,
} from '../entities/registry';
import { decimalSchema } from '../entities/schemas';
import type { UntypedValues } from '../entities/validation';
import { formatProductName } from '../installations/productName';
import { formatDateCell, formatDecimalCell, formatTextCell } from '../text/germanCsv';
import type { PersonalRecords } from './personRecords';

/** A field that is not listed is not exported, so neither notes nor a new field can name a neighbour. */
const EXPORTED_FIELDS = {
  contact: [
    'unitId',
    'role',
    'name',
    'salutation',
    'title',
    'givenName',
    'familyName',
    'organisation',
    'careOf',
    'street',
    'houseNo',
    'floor',
    'postcode',
    'city',
    'cityDistrict',
    'country',
    'phone',
    'mobile',
    'email',
    'isInvoiceRecipient',
  ],
  property: ['customerNo', 'mainHeatSource', 'dwellingCount'],
  unit: ['label', 'floor'],
  installation: [
    'unitId',
    'kind',
    'applianceType',
    'maker',
    'model',
    'serialNo',
    'fuel',
    'nominalKw',
    'location',
    'usageType',
    'usageIntensity',
    'operatingGround',
    'commissionedOn',
    'decommissionedOn',
  ],
  detector: ['unitId', 'type', 'room', 'maker', 'serialNo', 'installedOn'],
  detectorLog: ['detectorId', 'date', 'result'],
  workEntry: ['unitId', 'installationId', 'task', 'date', 'firmName', 'voidsId'],
  measurement: ['installationId', 'type', 'takenAt', 'verdict', 'values'],
  defect: ['installationId', 'text', 'severity', 'foundOn', 'deadline', 'closedOn'],
  photo: ['installationId', 'area', 'takenAt'],
  statutoryCheck: ['kind', 'date', 'inspectorName', 'voidsId'],
  energyLawCheck: ['item', 'status', 'reason', 'deadline', 'checkedOn'],
  decree: ['unitId', 'objectNo', 'issuedOn', 'origin', 'voidsId'],
  enforcementStep: ['matterType', 'stage', 'date', 'channel', 'deadline', 'voidsId'],
  notice: ['kind', 'channel', 'start', 'end', 'createdAt'],
  noticeReply: ['kind', 'start', 'end', 'text', 'createdAt'],
  invoice: ['number', 'issuedOn', 'serviceDate', 'total', 'dueOn', 'paidOn', 'status'],
  payment: ['invoiceNumber', 'date', 'amount', 'method', 'voidsId'],
  reminder: ['invoiceId', 'stage', 'date', 'amount', 'dueOn', 'voidsId'],
  debitCollection: ['invoiceNumber', 'mandateReference', 'date', 'amount', 'voidsId'],
  bankBooking: ['date', 'amount', 'name', 'iban', 'text', 'voidsId'],
  debtor: ['name', 'accountNo'],
  formDoc: ['template', 'issuedOn', 'status', 'fields'],
  mandateRevocation: ['mandateId', 'date'],
  document: ['title', 'createdAt'],
  email: ['toAddress', 'subject', 'body', 'status', 'createdAt', 'sentAt'],
  signature: ['signerName', 'signedAt'],
} satisfies { [Name in EntityName]?: (keyof EntityValues<Name>)[] };

export type ExportedEntity = keyof typeof EXPORTED_FIELDS;

/** By record id: how a cell names a record that another refers to. */
type ReferenceNames = ReadonlyMap<unknown, string | null | undefined>;

const LABELS = createRecordLabels('de');
const { formatDateTime } = createFormat('de');

export function getTableName(entity: ExportedEntity): string {
  return LABELS.getEntityLabel(entity);
}

export function listTableHeadings(entity: ExportedEntity): string[] {
  const labels = EXPORTED_FIELDS[entity].map((name) =>
    name === 'voidsId' ? 'Rücknahme' : LABELS.getFieldLabel(entity, name),
  );
  return [getTableName('property'), ...labels].map(formatTextCell);
}

/** Returns the function that formats a record of `house` as the German cells of its table. */
export function createRowFormatter(
  property: EntityRecord<'property'>,
  house: PersonalRecords,
): (entity: ExportedEntity, record: UntypedValues) => string[] {
  const names: ReferenceNames = new Map([
    ...house.unit.map(({ id, label }) => [id, label] as const),
    ...house.detector.map(({ id, room }) => [id, room] as const),
    ...house.invoice.map(({ id, number }) => [id, number] as const),
    ...house.formDoc.map(({ id, fields }) => [id, fields.mandateReference] as const),
    ...house.installation.map(
      (item) => [item.id, formatProductName(item) || item.location] as const,
    ),
  ]);
  return (entity, record) => [
    formatTextCell(formatAddress(property)),
    ...EXPORTED_FIELDS[entity].map((name) => formatCell(entity, name, record[name], names)),
  ];
}

function formatCell(
  entity: ExportedEntity,
  name: string,
  value: unknown,
  names: ReferenceNames,
): string {
  const field = getEntity(entity).fields[name];
  if (value == null || !field) return '';
  if (name === 'voidsId' || field.kind === 'boolean') return value ? 'ja' : 'nein';
  if (typeof value === 'number' || field.schema === decimalSchema) {
    return formatDecimalCell(String(value));
  }
  switch (field.kind) {
    case 'date':
      return formatDateCell(String(value));
    case 'timestamp':
      return formatDateTime(String(value));
    case 'uuid':
      return formatTextCell(names.get(value));
    case 'json':
      return formatTextCell(JSON.stringify(value));
    default:
      return formatTextCell(LABELS.getFieldValueLabel(entity, name, String(value)));
  }
}
