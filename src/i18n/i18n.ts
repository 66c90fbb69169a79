import { createInstance } from 'i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses `one` for 1 and `other` for the rest, which
// is the rule of both languages.
void i18n.init({
  resources: { de: { ...de }, en: { ...en } },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});
