import { useTranslation } from 'react-i18next';
import { selectLanguage, type Language } from '../i18n/language';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
