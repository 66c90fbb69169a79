import { createContext, useContext } from 'react';
import type { Language } from '../i18n/language';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
