import { addToDate, getYear } from '../dates/calendarDate';

const INVOICING_MONTHS = 6;
const LIMITATION_YEARS = 3;

/** UStG § 14(2) allows six months for an invoice. Older work has probably been billed elsewhere. */
export function getFirstTimelyDate(today: string): string {
  return addToDate(today, -INVOICING_MONTHS, 'months');
}

/** BGB §§ 195, 199: a claim lapses at the end of the third year after the work. */
export function getFirstClaimableDate(today: string): string {
  return `${getYear(today) - LIMITATION_YEARS}-01-01`;
}
