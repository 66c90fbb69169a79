import type { FlatNamespace, KeyPrefix, TFunction } from 'i18next';
import { getTranslator } from '../i18n/translators';
import { useLanguage } from './useLanguage';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

/** Keys without a prefix belong to the first of `namespaces`. Further ones only widen the type. */
export function useTranslation<
  const Names extends Namespaces = 'common',
  Prefix extends KeyPrefix<Names> = undefined,
>(namespaces?: Names, options?: { keyPrefix: Prefix }): { t: TFunction<Names, Prefix> } {
  const [namespace = 'common'] = [namespaces].flat() as (FlatNamespace | undefined)[];
  const t = getTranslator(useLanguage(), namespace, options?.keyPrefix as string | undefined);
  return { t: t as unknown as TFunction<Names, Prefix> };
}
