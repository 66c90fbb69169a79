import { calculateFeeLines, sumFeeUnits } from '../../domain/fees/feeLines';
import type { FeeTable } from '../../domain/fees/feeTable';
import { calculateTotals } from '../../domain/invoices/invoiceTotals';
import type { FeeProposal } from '../../domain/statutoryChecks/documentPlan';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

/** `€51.38 net · 36.7 AW`. */
export function useFeeText(feeTable: FeeTable): (fee: FeeProposal) => string {
  const { t } = useTranslation('fees');
  const { formatMoney, formatNumber } = useFormat();
  return ({ items, quantities }) => {
    if (items.length === 0) return t('noFee');
    const lines = calculateFeeLines(quantities, feeTable);
    const hasOwnPrices = lines.length < items.length;
    return joinDetails([
      t('net', { amount: formatMoney(calculateTotals(items, '0').net) }),
      !hasOwnPrices && t('rates.feeUnits', { rate: formatNumber(sumFeeUnits(lines)) }),
    ]);
  };
}
