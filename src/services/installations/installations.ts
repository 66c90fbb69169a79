import type { RecordWriter } from '../../database/store';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { clearImpossibleFeatures } from '../../domain/installations/applianceFeatures';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;
type Installation = EntityRecord<'installation'>;

/** As a `chimneyId`, it creates a chimney together with the fireplace. */
export const NEW_CHIMNEY = 'new';

export function createInstallation(
  { store }: Dependencies,
  input: EntityInput<'installation'>,
): Promise<Installation> {
  return store.write(async (writer) =>
    writer.createRecord('installation', await completeValues(writer, input.propertyId, input)),
  );
}

export function updateInstallation(
  { store }: Dependencies,
  { id, propertyId }: Installation,
  changes: Partial<EntityValues<'installation'>>,
): Promise<Installation> {
  return store.write(async (writer) =>
    writer.updateRecord('installation', id, await completeValues(writer, propertyId, changes)),
  );
}

async function completeValues<Values extends Partial<EntityValues<'installation'>>>(
  writer: RecordWriter,
  propertyId: string,
  values: Values,
): Promise<Values> {
  const consistentValues = values.fuel
    ? { ...values, ...clearImpossibleFeatures(values.fuel) }
    : values;
  if (values.chimneyId !== NEW_CHIMNEY) return consistentValues;
  const chimney = await writer.createRecord('installation', { propertyId, kind: 'chimney' });
  return { ...consistentValues, chimneyId: chimney.id };
}
