import { createFormat, type Format } from '../i18n/format';
import { useLanguage } from './useLanguage';

const FORMATS = { de: createFormat('de'), en: createFormat('en') };

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
