import type { ListedInstallation } from '../../../src/domain/import/customerList';
import { PERIOD_FIELDS } from '../../../src/domain/import/importFields';
import { parsePastDate } from '../values/parseDate';
import { parsePeriods } from '../values/parsePeriods';
import type { RowReader } from './rowReader';

/** Undefined unless one of the row's period columns can be read. */
export function readPeriods(reader: RowReader): ListedInstallation['decreePeriods'] {
  const entries = PERIOD_FIELDS.map(
    (name) => [name, reader.readValue(`appliance.${name}`, parsePeriods)] as const,
  ).filter(([, periods]) => periods);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/**
 * Gives the row's periods their decree's date: the row's own, or else `earlierDate` from another row
 * of the property. One without the other is kept in the notes. Returns the date for the next row.
 */
export function assignDecreeDate(
  reader: RowReader,
  installation: ListedInstallation | undefined,
  earlierDate: string | undefined,
  today: string,
): string | undefined {
  const ownDate = reader.readValue('appliance.decreeIssuedOn', (text, { dateOrder }) =>
    parsePastDate(text, { order: dateOrder, today }),
  );
  const date = ownDate ?? earlierDate;
  if (date && installation?.decreePeriods) {
    installation.decreeIssuedOn = date;
    return date;
  }
  for (const name of ['decreeIssuedOn', ...PERIOD_FIELDS] as const) {
    reader.keepCell(`appliance.${name}`, 'incompleteDecree');
  }
  delete installation?.decreePeriods;
  return date;
}
