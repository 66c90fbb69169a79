import type { FlatNamespace } from 'i18next';
import { i18n } from './i18n';
import type { Language } from './language';

type Translator = (key: string, options?: object) => unknown;

const translators = new Map<string, Translator>();

/** Looks up each text without `options` only once, because screens ask for it at every render. */
function createTranslator(
  language: Language,
  namespace: FlatNamespace,
  keyPrefix: string | undefined,
): Translator {
  const translate = i18n.getFixedT(language, namespace, keyPrefix as never) as Translator;
  const textsByKey = new Map<string, unknown>();
  return (key, options) => {
    if (options) return translate(key, options);
    if (!textsByKey.has(key)) textsByKey.set(key, translate(key));
    return textsByKey.get(key);
  };
}

/** Returns the same function for the same arguments. */
export function getTranslator(
  language: Language,
  namespace: FlatNamespace,
  keyPrefix?: string,
): Translator {
  const cacheKey = `${language}:${namespace}:${keyPrefix}`;
  const translator = translators.get(cacheKey) ?? createTranslator(language, namespace, keyPrefix);
  translators.set(cacheKey, translator);
  return translator;
}
