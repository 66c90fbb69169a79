import { formatStreetLine } from '../../../src/domain/addresses/addressFormat';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import type { ImportChange } from '../../../src/domain/import/importProtocol';
import { pickFields } from '../../../src/domain/sync/recordValues';
import type { PlannedRecord } from './planRecord';
import type { StoredProperty, StoredRecord } from './storedRecords';

const SUBJECT_FIELDS = ['name', 'kind', 'fuel', 'nominalKw'];
// Of a new record, only what displaces a stored one is a change.
const NEW_RECORD_FIELDS = ['isInvoiceRecipient'];
const DECREE_FIELDS = ['issuedOn', 'decreeRows'] as const;

export interface PropertyPlan {
  listed: ListedProperty;
  stored?: StoredProperty;
  /** For a new property: one that its customer already has. */
  sibling?: StoredRecord<'property'>;
  records: PlannedRecord[];
}

/** A new customer's records are no changes: the preview only counts them. */
export function describeChanges({
  listed,
  stored,
  sibling,
  records,
}: PropertyPlan): ImportChange[] {
  if (stored) return describeStoredChanges(stored, records);
  if (!sibling) return [];
  const address = formatStreetLine(listed);
  const otherAddress = formatStreetLine(sibling.current);
  return [
    { entity: 'property', outcome: 'created', address, otherAddress, subject: {}, fields: [] },
  ];
}

function describeStoredChanges(stored: StoredProperty, records: PlannedRecord[]): ImportChange[] {
  const storedRecords = [stored, ...stored.units, ...stored.contacts, ...stored.installations];
  // A stored record's values before the import, and a new record's after it.
  const valuesById = new Map<unknown, UntypedValues>(records.map(({ id, values }) => [id, values]));
  for (const { current } of storedRecords) valuesById.set(current.id, current);
  const findUnitLabel = (id: unknown): string | undefined =>
    valuesById.get(id)?.label as string | undefined;
  const describeValue = (values: UntypedValues, name: string): unknown =>
    (name === 'unitId' ? findUnitLabel(values[name]) : values[name]) ?? null;

  return records.flatMap(({ entity, id, outcome, values }) => {
    if (entity === 'unit' || outcome === 'unchanged') return [];
    const address = formatStreetLine(stored.current);
    if (entity === 'decree') {
      const fields = outcome === 'created' ? compareDecrees(stored, values) : [];
      return { entity, outcome, address, subject: { unit: findUnitLabel(values.unitId) }, fields };
    }
    const current = valuesById.get(id) ?? {};
    const shownValues = outcome === 'updated' ? values : pickFields(values, NEW_RECORD_FIELDS);
    const fields = Object.keys(shownValues).map((name) => ({
      name,
      before: describeValue(current, name),
      after: describeValue(values, name),
    }));
    if (outcome === 'updated' && fields.length === 0) return [];
    const subject = { ...pickFields(current, SUBJECT_FIELDS), unit: findUnitLabel(current.unitId) };
    return { entity, outcome, address, subject, fields };
  });
}

/** A new decree beside the one that it replaces. */
function compareDecrees(
  { decrees }: StoredProperty,
  values: UntypedValues,
): ImportChange['fields'] {
  const replaced = decrees.find(({ id }) => id === values.replacesDecreeId);
  return DECREE_FIELDS.map((name) => ({
    name,
    before: replaced?.[name] ?? null,
    after: values[name],
  }));
}
