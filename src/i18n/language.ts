export type Language = 'de' | 'en';

export const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

/** The first supported language among `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
