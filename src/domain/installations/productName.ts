import type { EntityValues } from '../entities/registry';

/** `Vaillant ecoTEC plus`; empty if neither the maker nor the model is known. */
export function formatProductName({
  maker,
  model,
}: Pick<EntityValues<'installation'>, 'maker' | 'model'>): string {
  return [maker, model].filter(Boolean).join(' ');
}
