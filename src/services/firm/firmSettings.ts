import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type FirmSession = Pick<Session, 'store' | 'user'>;

export async function updateFirm(
  { store, user }: FirmSession,
  changes: Partial<EntityValues<'district'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('district', user.districtId, changes));
}

export async function createPriceItem(
  { store }: FirmSession,
  input: EntityInput<'priceItem'>,
): Promise<void> {
  await store.write((writer) => writer.createRecord('priceItem', input));
}

export async function updatePriceItem(
  { store }: FirmSession,
  id: string,
  changes: Partial<EntityValues<'priceItem'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('priceItem', id, changes));
}

export function deletePriceItem({ store }: FirmSession, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('priceItem', id));
}
