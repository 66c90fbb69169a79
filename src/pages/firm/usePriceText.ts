import type { EntityValues } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a function that describes a price as it was typed: `€4.50 net per detector`. */
export function usePriceText(): (priceItem: EntityValues<'priceItem'>) => string {
  const { t } = useTranslation('firm', { keyPrefix: 'prices' });
  const { formatMoney } = useFormat();
  return ({ unitPrice, grossPrice, billingUnit }) => {
    const price = formatMoney(grossPrice ?? unitPrice);
    const text = t(grossPrice === null ? 'net' : 'gross', { price });
    return billingUnit ? `${text} ${t(`per.${billingUnit}`)}` : text;
  };
}
