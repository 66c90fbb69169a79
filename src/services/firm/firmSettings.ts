import { getRecord } from '../../database/queries/records';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import { calculateNetPrice } from '../../domain/invoices/grossPrices';
import { changeTaxStatus } from '../../domain/invoices/taxStatus';
import { listBillingUnits } from '../../domain/invoices/workQuantities';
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

export interface PriceValues extends Omit<EntityInput<'priceItem'>, 'unitPrice' | 'grossPrice'> {
  price: string;
  isGross?: boolean;
}

/** Creates the item if `id` is undefined. A unit that its task cannot have is dropped. */
export async function savePriceItem(
  { store, user }: FirmSession,
  id: string | undefined,
  { price, isGross, ...values }: PriceValues,
): Promise<void> {
  await store.write(async (writer) => {
    const { smallBusiness, defaultTaxRate } = await getRecord(
      writer.db,
      'district',
      user.districtId,
    );
    const units = values.task ? listBillingUnits(values.task) : [];
    const input = {
      ...values,
      billingUnit: units.find((unit) => unit === values.billingUnit) ?? null,
      grossPrice: isGross ? price : null,
      unitPrice: isGross && !smallBusiness ? calculateNetPrice(price, defaultTaxRate) : price,
    };
    await (id
      ? writer.updateRecord('priceItem', id, input)
      : writer.createRecord('priceItem', input));
  });
}

export function deletePriceItem({ store }: FirmSession, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('priceItem', id));
}
