export type Language = 'de' | 'en';

export const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

/** The first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.split('-')[0]);
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
