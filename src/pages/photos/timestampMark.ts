import type { Mark } from '../../domain/drawing/marks';
import { createFormat } from '../../i18n/format';
import { LOCALES, type Language } from '../../i18n/language';

/** Whether `mark` states `takenAt`, in whichever language the app had when it was added. */
export function isTimestampMark(mark: Mark, takenAt: string): boolean {
  const languages = Object.keys(LOCALES) as Language[];
  return (
    mark.kind === 'text' &&
    languages.some((language) => mark.text === createFormat(language).formatDateTime(takenAt))
  );
}
