import Decimal from 'decimal.js';
import { listRowInstallationIds, type DecreeRow } from '../decrees/decreeRow';
import { suggestIntervalMonths } from '../dueWork/intervals';
import type { EntityRecord } from '../entities/registry';
import type { FeeQuantities } from './feeLines';
import { DECREE_LIMIT_ROW_NO, getFeeRate, type FeeTable } from './feeTable';

const SYSTEMS_IN_BASE_FEE = 3;

/** Rows 1.1 and 1.2 for the fireplaces that a decree names, within the limit of row 1. */
export function countDecreeFees(
  decreeRows: readonly DecreeRow[],
  installations: readonly EntityRecord<'installation'>[],
  table: FeeTable,
): FeeQuantities {
  const fireplaceIds = new Set(decreeRows.flatMap(listRowInstallationIds));
  const fireplaces = installations.filter(({ id }) => fireplaceIds.has(id));
  const furtherCount = countFiringSystems(fireplaces) - SYSTEMS_IN_BASE_FEE;
  const furtherRate = new Decimal(getFeeRate(table, '1.2'));
  const headroom = Decimal.sub(getFeeRate(table, DECREE_LIMIT_ROW_NO), getFeeRate(table, '1.1'));
  const maxCount = furtherRate.isZero() ? 0 : headroom.divToInt(furtherRate).toNumber();
  return { '1.1': 1, '1.2': Math.max(0, Math.min(furtherCount, maxCount)) };
}

/** KÜO Anlage 4 no. 11: fireplaces on one flue count once, unless they are subject to inspection. */
function countFiringSystems(fireplaces: readonly EntityRecord<'installation'>[]): number {
  const systemIds = fireplaces.map((fireplace) =>
    suggestIntervalMonths(fireplace, 'inspection') === null
      ? (fireplace.chimneyId ?? fireplace.id)
      : fireplace.id,
  );
  return new Set(systemIds).size;
}
