import { getRecord } from '../../database/queries/records';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import { changeTaxStatus } from '../../domain/invoices/taxStatus';
import type { Session } from '../session/session';

type FirmSession = Pick<Session, 'store' | 'user'>;

interface FirmChanges extends Partial<EntityValues<'district'>> {
  /** The first day of `smallBusiness`, or null for all times. A new status starts today by default. */
  taxStatusStart?: string | null;
}

export async function updateFirm(
  { platform, store, user }: FirmSession & Pick<Session, 'platform'>,
  { taxStatusStart, ...changes }: FirmChanges,
): Promise<void> {
  await store.write(async (writer) => {
    const district = await getRecord(writer.db, 'district', user.districtId);
    const { smallBusiness = district.smallBusiness } = changes;
    const isStatusEdited = smallBusiness !== district.smallBusiness || taxStatusStart !== undefined;
    const startDate =
      taxStatusStart === undefined ? toLocalDate(platform.clock.getNow()) : taxStatusStart;
    const taxStatuses = isStatusEdited ? changeTaxStatus(district, smallBusiness, startDate) : {};
    await writer.updateRecord('district', district.id, { ...changes, ...taxStatuses });
  });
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
