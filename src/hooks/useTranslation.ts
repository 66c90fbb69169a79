import type { DefaultNamespace, KeyPrefix, Namespace, TFunction } from 'i18next';
import { i18n } from '../i18n/i18n';
import { useLanguage } from './useLanguage';

const translations = new Map<string, unknown>();

/** The same `t` for all callers with the same language, `namespaces` and `keyPrefix`. */
export function useTranslation<
  const Names extends Namespace = DefaultNamespace,
  const Prefix extends KeyPrefix<Names> = undefined,
>(namespaces?: Names, { keyPrefix }: { keyPrefix?: Prefix } = {}): { t: TFunction<Names, Prefix> } {
  const language = useLanguage();
  // A key without a namespace belongs to the first. The others only widen the type of `t`.
  const [namespace = 'common'] = [namespaces].flat();
  const cacheKey = [language, namespace, keyPrefix].join();
  if (!translations.has(cacheKey)) {
    translations.set(cacheKey, {
      t: i18n.getFixedT(language, namespace as Names, keyPrefix as never),
    });
  }
  return translations.get(cacheKey) as { t: TFunction<Names, Prefix> };
}
