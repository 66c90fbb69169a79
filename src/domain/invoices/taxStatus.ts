import { addDays } from '../dates/calendarDate';
import type { EntityValues } from '../entities/registry';

type TaxStatuses = Pick<EntityValues<'district'>, 'smallBusiness' | 'earlierTaxStatuses'>;

/** Whether work done on `date` falls under the exemption for small businesses (UStG § 19). */
export function isSmallBusinessOn(statuses: TaxStatuses, date: string): boolean {
  const earlierStatus = statuses.earlierTaxStatuses.find(({ changedOn }) => date < changedOn);
  return (earlierStatus ?? statuses).smallBusiness;
}

/** The first day of the latest status, or null if the firm never had another. */
export function getTaxStatusStart({ earlierTaxStatuses }: TaxStatuses): string | null {
  return earlierTaxStatuses.at(-1)?.changedOn ?? null;
}

/**
 * Makes `smallBusiness` the status from `startDate` on, or at all times if that is null. If it is
 * the latest status already, this moves its start.
 */
export function changeTaxStatus(
  statuses: TaxStatuses,
  smallBusiness: boolean,
  startDate: string | null,
): TaxStatuses {
  if (startDate === null) return { smallBusiness, earlierTaxStatuses: [] };
  const previous =
    statuses.smallBusiness === smallBusiness
      ? {
          smallBusiness: !smallBusiness,
          earlierTaxStatuses: statuses.earlierTaxStatuses.slice(0, -1),
        }
      : statuses;
  const earlierTaxStatuses = previous.earlierTaxStatuses.filter(
    ({ changedOn }) => changedOn < startDate,
  );
  if (isSmallBusinessOn(previous, addDays(startDate, -1)) !== smallBusiness) {
    earlierTaxStatuses.push({ changedOn: startDate, smallBusiness: !smallBusiness });
  }
  return { smallBusiness, earlierTaxStatuses };
}
