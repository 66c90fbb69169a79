import type { EntityValues } from '../domain/entities/registry';
import type { Locale } from './frame/locale';

const FILE_NAME_LENGTH = 80;
const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
};

export function getInvoiceTitle(
  t: Locale['t'],
  invoice: Pick<EntityValues<'invoice'>, 'status' | 'number' | 'cancelsInvoiceId'>,
): string {
  if (invoice.status === 'draft') return t('invoice.draft');
  const kind = invoice.cancelsInvoiceId ? 'cancellation' : 'invoice';
  return `${t(`invoice.${kind}`)} ${invoice.number}`;
}

/** `Rechnung-U12-2-00017.pdf`: safe in a path and in a MIME header. */
export function buildPdfFileName(title: string): string {
  const words = title
    .replace(/[äöüÄÖÜß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/\w+/g);
  return `${(words ?? ['PDF']).join('-').slice(0, FILE_NAME_LENGTH)}.pdf`;
}
