import type { StatementLine } from '../../domain/banking/statements';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import type { SelectionCard } from '../monthEnd/SelectionScreen';

type ShownLine = Pick<StatementLine, 'date' | 'amount' | 'name' | 'text'>;

/** Returns a function that gives the card of a statement line. */
export function useLineCard(): (line: ShownLine) => SelectionCard {
  const { t } = useTranslation('banking');
  const { formatDate, formatMoney } = useFormat();
  return ({ date, amount, name, text }) => ({
    caption: formatDate(date),
    title: name || t('statement.noName'),
    detail: text,
    status: { label: formatMoney(amount), tone: amount.startsWith('-') ? 'bad' : 'good' },
  });
}
