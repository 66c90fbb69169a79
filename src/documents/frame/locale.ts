import type { TFunction } from 'i18next';
import type { DocumentLanguage } from '../../domain/entities/district';
import { createFormat, type Format } from '../../i18n/format';
import { createRecordLabels, type RecordLabels } from '../../i18n/recordLabels';
import { getTranslator } from '../../i18n/translators';

/** Texts and formats in a document's language, which may differ from the app's. */
export interface Locale extends Format, RecordLabels {
  t: TFunction<'letters'>;
}

function createLocale(language: DocumentLanguage): Locale {
  return {
    ...createFormat(language),
    ...createRecordLabels(language),
    t: getTranslator(language, 'letters') as Locale['t'],
  };
}

const LOCALES = { de: createLocale('de'), en: createLocale('en') };

export function getLocale(language: DocumentLanguage): Locale {
  return LOCALES[language];
}
