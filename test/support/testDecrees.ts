import { randomUUID } from 'node:crypto';
import type { DecreeRow } from '../../src/domain/decrees/decreeRow';
import type { EntityInput } from '../../src/domain/entities/registry';

export const SPRING = { firstDay: '03-01', lastDay: '04-30' };
export const AUTUMN = { firstDay: '10-01', lastDay: '11-30' };

/** A sweep in spring and one in autumn, from 2026. */
export function buildTestRow(
  installationIds: readonly string[],
  values: Partial<DecreeRow> = {},
): DecreeRow {
  return {
    number: 1,
    task: 'sweep',
    fireplaces: installationIds.map((installationId) => ({
      installationId,
      applianceType: 'singleRoom',
      fuel: 'wood',
      label: '',
    })),
    flueLabel: '',
    legalBasis: 'Anlage 1 Nr. 1.6 KÜO',
    suggestedMonths: 6,
    periods: [SPRING, AUTUMN],
    yearInterval: 1,
    firstYear: 2026,
    firstPeriodIndex: 0,
    catchUpPeriod: null,
    ...values,
  };
}

export function buildTestDecree(
  propertyId: string,
  decreeRows: DecreeRow[],
  { issuedOn = '2026-01-15', ...values }: Partial<EntityInput<'decree'>> & { id?: string } = {},
): EntityInput<'decree'> & { id: string } {
  return {
    id: randomUUID(),
    propertyId,
    objectNo: '10001',
    origin: 'register',
    issuedOn,
    createdAt: `${issuedOn}T09:00:00.000Z`,
    decreeRows,
    ...values,
  };
}
