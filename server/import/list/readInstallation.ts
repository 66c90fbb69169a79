import type { ListedInstallation } from '../../../src/domain/import/customerList';
import type { ImportField } from '../../../src/domain/import/importFields';
import { joinNotes } from '../values/notes';
import { classifyAppliance, parseFuel } from '../values/parseChoices';
import { parseCommissioningDate, parsePastDate } from '../values/parseDate';
import { parseIdentifier } from '../values/parseIdentifiers';
import { parseLength, parseOutput, parseSweepInterval } from '../values/parseNumbers';
import { readPeriods } from './readDecree';
import type { RowReader } from './rowReader';

/** Undefined unless the row has a clear value of a fireplace. */
export function readInstallation(reader: RowReader, today: string): ListedInstallation | undefined {
  function readDate(field: ImportField, parseText = parsePastDate): string | undefined {
    return reader.readValue(field, (text, { dateOrder }) =>
      parseText(text, { order: dateOrder, today }),
    );
  }

  const description = reader.readText('appliance.applianceType');
  const months = reader.readValue('appliance.sweepsPerYear', parseSweepInterval);
  const values: Omit<ListedInstallation, 'kind'> = {
    ...reader.readValue('appliance.fuel', parseFuel),
    nominalKw: reader.readValue('appliance.nominalKw', (_text, column, cell) =>
      parseOutput(cell, column.decimalSeparator),
    ),
    commissionedOn: readDate('appliance.commissionedOn', parseCommissioningDate),
    ...(description ? classifyAppliance(description) : {}),
    maker: reader.readText('appliance.maker'),
    model: reader.readText('appliance.model'),
    serialNo: reader.readValue('appliance.serialNo', parseIdentifier),
    location: reader.readText('appliance.location'),
    chimneyNo: reader.readText('appliance.chimneyNo'),
    length_m: reader.readValue('appliance.length_m', parseLength),
    intervalOverrides: months ? [{ task: 'sweep', months }] : undefined,
    sweepDoneOn: readDate('appliance.sweepDoneOn'),
    inspectionDoneOn: readDate('appliance.inspectionDoneOn'),
    measurementDoneOn: readDate('appliance.measurementDoneOn'),
    surveyDoneOn: readDate('appliance.surveyDoneOn'),
    decreePeriods: readPeriods(reader),
  };
  if (Object.values(values).every((value) => value === undefined)) return undefined;
  const notes = joinNotes(values.notes, ...reader.takeKeptCells('appliance'));
  return { kind: 'fireplace', ...values, notes };
}
