import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { SummaryCard, SummaryGrid } from '../../components';
import { summarizeUnpaid } from '../../database/queries/invoices';
import { listCashDays } from '../../database/queries/payments';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

interface InvoiceSummaryCardsProps {
  isUnpaidSelected: boolean;
  onPressUnpaid(): void;
}

export const InvoiceSummaryCards = memo(function InvoiceSummaryCards({
  isUnpaidSelected,
  onPressUnpaid,
}: InvoiceSummaryCardsProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatMoney } = useFormat();
  const { user } = useSession();
  const navigation = useNavigation();
  const today = useToday();
  const unpaid = useLocalQuery(summarizeUnpaid);
  const cashDays = useLocalQuery(listCashDays, user, { date: today });
  if (!unpaid || !cashDays) return null;

  return (
    <SummaryGrid>
      <SummaryCard
        value={formatMoney(unpaid.total)}
        caption={t('list.unpaid', { count: unpaid.invoiceCount })}
        isSelected={isUnpaidSelected}
        onPress={onPressUnpaid}
      />
      <SummaryCard
        value={formatMoney(cashDays[0]?.total ?? 0)}
        caption={t('list.cashToday')}
        onPress={() => navigation.navigate('CashTakings')}
      />
    </SummaryGrid>
  );
});
