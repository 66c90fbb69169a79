import type { TFunction } from 'i18next';
import type { DocumentLanguage } from '../../domain/entities/district';
import { createFormat, type Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { createRecordLabels, type RecordLabels } from '../../i18n/recordLabels';

/** Texts and formats in a document's language, which may differ from the app's. */
export interface Locale extends Format, RecordLabels {
  t: TFunction<'letters'>;
}

export function getLocale(language: DocumentLanguage): Locale {
  return {
    ...createFormat(language),
    ...createRecordLabels(language),
    t: i18n.getFixedT(language, 'letters'),
  };
}
