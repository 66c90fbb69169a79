import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import { buildLabelSeries } from '../../domain/text/numberedLabel';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;

/** Creates `count` flats, numbered on from `input.label`. */
export function createUnits(
  { store }: Dependencies,
  input: EntityInput<'unit'>,
  count: number,
): Promise<void> {
  return store.write(async (writer) => {
    for (const label of buildLabelSeries(input.label, count)) {
      await writer.createRecord('unit', { ...input, label });
    }
  });
}

export async function updateUnit(
  { store }: Dependencies,
  unitId: string,
  changes: Partial<EntityValues<'unit'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('unit', unitId, changes));
}
