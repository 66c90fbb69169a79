import type { EnergyLawHint } from '../../domain/energyLaw/hints';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

export function useHintText(): (hint: EnergyLawHint) => string {
  const { t } = useTranslation('energyLaw');
  const { formatDate } = useFormat();
  return ({ code, date, deadline, year, percent }) =>
    t(`hints.${code}`, {
      year,
      percent,
      date: date && formatDate(date),
      deadline: deadline && formatDate(deadline),
    });
}
