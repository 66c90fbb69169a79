import type { EntityValues } from '../domain/entities/registry';
import { transliterateText } from '../domain/text/transliterate';
import type { Locale } from './frame/locale';

const FILE_NAME_LENGTH = 80;

export function getInvoiceTitle(
  t: Locale['t'],
  invoice: Pick<
    EntityValues<'invoice'>,
    'status' | 'number' | 'cancelsInvoiceId' | 'isStatutoryFee'
  >,
): string {
  if (invoice.status === 'draft') return t('invoice.draft');
  const originalKind = invoice.isStatutoryFee ? 'feeInvoice' : 'invoice';
  const kind = invoice.cancelsInvoiceId ? 'cancellation' : originalKind;
  return `${t(`invoice.${kind}`)} ${invoice.number}`;
}

/** `Rechnung-U12-2-00017.pdf`: safe in a path and in a MIME header. */
export function buildFileName(title: string, extension: string): string {
  const words = transliterateText(title).match(/\w+/g);
  return `${(words ?? [extension.toUpperCase()]).join('-').slice(0, FILE_NAME_LENGTH)}.${extension}`;
}

export function buildPdfFileName(title: string): string {
  return buildFileName(title, 'pdf');
}
