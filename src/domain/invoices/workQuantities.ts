import Decimal from 'decimal.js';
import { groupItems } from '../collections/groupItems';
import type { BillingUnit } from '../entities/priceItem';
import type { EntityRecord } from '../entities/registry';
import { sumQuantitiesByTask, type TaskQuantity, type Work } from '../work/workEntries';

type Installation = Pick<
  EntityRecord<'installation'>,
  'id' | 'kind' | 'unitId' | 'chimneyId' | 'length_m' | 'decommissionedOn'
>;

/** A task's recorded quantity, and its quantity in each unit that a price can have. */
export interface MeasuredWork extends TaskQuantity {
  unitCounts?: Record<BillingUnit, number>;
}

/** In the order in which the tasks first occur. `installations` are those of the property. */
export function measureWork(
  work: readonly Work[],
  installations: readonly Installation[],
): MeasuredWork[] {
  return sumQuantitiesByTask(work).map(({ task, quantity }) => {
    const taskWork = work.filter((item) => item.task === task);
    const unitCounts = {
      fireplace: quantity,
      flat: countFlats(taskWork),
      metre: sumChimneyMetres(taskWork, installations),
      detector: quantity,
      visit: 1,
    };
    return { task, quantity, unitCounts };
  });
}

/** The units in which the work of `task` can be counted. */
export function listBillingUnits(task: string): BillingUnit[] {
  return task === 'detectors'
    ? ['detector', 'flat', 'visit']
    : ['fireplace', 'flat', 'metre', 'visit'];
}

/** A house without flats counts as one. */
function countFlats(items: readonly Pick<Work, 'unitId'>[]): number {
  return Math.max(1, new Set(items.flatMap(({ unitId }) => unitId ?? [])).size);
}

/**
 * Each chimney counts once. The flats on a shared chimney divide its length, so that several
 * visits to a block add up to it. 0 if a chimney or its length is not on file.
 */
function sumChimneyMetres(work: readonly Work[], installations: readonly Installation[]): number {
  const inUse = installations.filter(({ decommissionedOn }) => decommissionedOn === null);
  const chimneys = inUse.filter(({ kind }) => kind === 'chimney');
  const soleChimneyId = chimneys.length === 1 ? chimneys[0]?.id : undefined;
  const getChimneyId = (fireplaceId: string | null): string =>
    installations.find(({ id }) => id === fireplaceId)?.chimneyId ?? soleChimneyId ?? '';

  let metres = new Decimal(0);
  for (const [chimneyId, items] of groupItems(work, (item) => getChimneyId(item.installationId))) {
    const length = installations.find(({ id }) => id === chimneyId)?.length_m;
    if (!length) return 0;
    const connected = inUse.filter(
      ({ id, kind }) => kind === 'fireplace' && getChimneyId(id) === chimneyId,
    );
    const share = countFlats(items) / countFlats([...connected, ...items]);
    metres = metres.plus(Decimal.mul(length, share));
  }
  return metres.toDecimalPlaces(2).toNumber();
}
