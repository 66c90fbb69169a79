import type { ListedProperty } from '../../../src/domain/import/customerList';
import {
  CHANNEL_FIELDS,
  isImportField,
  type FieldGroup,
} from '../../../src/domain/import/importFields';
import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { LIMITS } from '../../../src/domain/limits';
import { joinNotes } from '../values/notes';
import {
  areConflicting,
  buildNameKey,
  buildStreetLineKey,
  buildValueKey,
  formatValue,
} from './identityKeys';
import { assignDecreeDate } from './readDecree';
import { readRow } from './readRow';
import { buildExcerpt, type RowReader } from './rowReader';

const REPEATABLE_FIELDS = [...CHANNEL_FIELDS, 'outsideFirm'];

interface JoinedProperty {
  property: ListedProperty;
  rowCount: number;
  lastRowNumber: number;
  decreeDate?: string;
}

/** Reads the rows and joins those of one property. */
export function joinRows(readers: readonly RowReader[], today: string): ListedProperty[] {
  const joinedByKey = new Map<string, JoinedProperty>();
  const latestByCustomerNo = new Map<string, JoinedProperty>();
  let previous: JoinedProperty | undefined;

  function findOrAddProperty(row: ListedProperty, rowNumber: number): JoinedProperty | undefined {
    if (row.street) {
      const key = buildPropertyKey(row);
      const joined = joinedByKey.get(key) ?? {
        property: { ...row, contacts: [], installations: [] },
        rowCount: 0,
        lastRowNumber: rowNumber,
      };
      joinedByKey.set(key, joined);
      return joined;
    }
    if (row.customerNo) return latestByCustomerNo.get(row.customerNo);
    const isAdjacent = previous?.lastRowNumber === rowNumber - 1;
    return isAdjacent && isContinuationRow(row) ? previous : undefined;
  }

  for (const reader of readers) {
    const row = readRow(reader, today);
    const joined = findOrAddProperty(row, reader.row.rowNumber);
    if (!joined) {
      reader.reportProblem('property.street', 'missingStreet');
      continue;
    }
    joined.decreeDate = assignDecreeDate(reader, row.installations[0], joined.decreeDate, today);
    addRow(joined, row, reader);
    latestByCustomerNo.set(joined.property.customerNo, joined);
    previous = joined;
  }
  return [...joinedByKey.values()].map(({ property }) => property);
}

/** One customer may have several properties, and one address several customers. */
function buildPropertyKey(row: ListedProperty): string {
  const scope = row.customerNo ? [row.customerNo] : [row.postcode, row.city, row.cityDistrict];
  return [...scope.map(buildValueKey), buildStreetLineKey(row)].join('|');
}

/** A further appliance or flat below merged cells. An output alone may be the column's sum. */
function isContinuationRow({ contacts, installations, houseNo }: ListedProperty): boolean {
  if (houseNo) return false;
  if (contacts.length > 0) return contacts.some(({ unit }) => unit);
  return installations.some(({ fuel, applianceType, maker }) => fuel ?? applianceType ?? maker);
}

function addRow(joined: JoinedProperty, row: ListedProperty, reader: RowReader): void {
  joined.rowCount++;
  joined.lastRowNumber = reader.row.rowNumber;
  const limit = IMPORT_LIMITS.rowsPerProperty;
  if (joined.rowCount === limit + 1) reader.reportProblem(null, 'tooManyPropertyRows', { limit });
  if (joined.rowCount > limit) return;

  const { property } = joined;
  const { contacts, installations, notes, accessNotes, street, ...values } = row;
  mergeValues(property, values, 'property', reader);

  for (const contact of contacts) {
    const sameContact = property.contacts.find(
      ({ name, unit }) =>
        unit === contact.unit && buildNameKey(name) === buildNameKey(contact.name),
    );
    const { role, name, givenName, familyName, ...details } = contact;
    if (sameContact) mergeValues(sameContact, details, role, reader);
    else property.contacts.push(contact);
  }
  // Rows without a serial number each count: a house can have two boilers of one model.
  for (const installation of installations) {
    const sameInstallation = property.installations.find(
      ({ serialNo }) => serialNo !== undefined && serialNo === installation.serialNo,
    );
    const { notes: installationNotes, ...details } = installation;
    if (sameInstallation) {
      mergeValues(sameInstallation, details, 'appliance', reader);
      addNotes(sameInstallation, 'notes', [installationNotes], reader);
    } else {
      property.installations.push(installation);
    }
  }
  addNotes(property, 'notes', [notes, ...reader.takeKeptCells()], reader);
  addNotes(property, 'accessNotes', [accessNotes], reader);
}

function addNotes(
  target: Pick<ListedProperty, 'notes' | 'accessNotes'>,
  name: 'notes' | 'accessNotes',
  lines: (string | undefined)[],
  reader: RowReader,
): void {
  const text = joinNotes(target[name], ...lines);
  if (text && text.length > LIMITS.longTextLength) {
    reader.reportProblem(null, 'textTooLong', { value: buildExcerpt(text) });
  } else {
    target[name] = text;
  }
}

/** Fills the gaps of `target` from `source`, and reports each value that contradicts it. */
function mergeValues<Values extends object>(
  target: Values,
  source: Partial<Values>,
  group: FieldGroup,
  reader: RowReader,
): void {
  for (const name of Object.keys(source) as (keyof Values & string)[]) {
    const value = source[name];
    if (areConflicting(target[name], value)) {
      reportConflict(reader, `${group}.${name}`, formatValue(target[name]), formatValue(value));
    } else if (value && !target[name]) {
      target[name] = value;
    }
  }
}

/** A person can have two phones, and a block two firms. Any other contradiction may hide a second record. */
function reportConflict(
  reader: RowReader,
  name: string,
  earlierValue: string,
  value: string,
): void {
  const field = isImportField(name) && reader.hasColumn(name) ? name : null;
  if (field && REPEATABLE_FIELDS.some((repeatable) => field.endsWith(`.${repeatable}`))) {
    reader.keepCell(field, 'secondValue', earlierValue);
  } else {
    const params = { value: buildExcerpt(value), earlierValue: buildExcerpt(earlierValue) };
    reader.reportProblem(field, 'conflictingValue', params);
  }
}
