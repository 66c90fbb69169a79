import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, MenuRow, MenuSection, Screen } from '../../components';
import { listCashDays } from '../../database/queries/payments';
import { listPaymentEntries, type PaymentEntry } from '../../domain/payments/payments';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AmountRow } from '../invoices/AmountRow';
import { NoCashState } from './NoCashState';

export function CashDayScreen(): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney, formatWeekday } = useFormat();
  const { date } = useRouteParams<'CashDay'>();
  const days = useLocalQuery(listCashDays, useSession().user, { date });
  const day = days?.[0];

  return (
    <Screen
      title={t('cash.title')}
      subtitle={`${formatWeekday(date)}, ${formatDate(date)}`}
      isLoading={!days}
    >
      {day ? (
        <Card>
          <AmountRow variant="heading" label={t('cash.sum')} amount={day.total} />
        </Card>
      ) : (
        <NoCashState />
      )}
      {day?.takings.map(({ userId, userName, total, payments }) => (
        <MenuSection
          key={userId}
          title={joinDetails([userName ?? t('cash.unknownUser'), formatMoney(total)])}
        >
          {listPaymentEntries(payments).map((entry) => (
            <CashRow key={entry.id} entry={entry} />
          ))}
        </MenuSection>
      ))}
    </Screen>
  );
}

/** Without its invoice, as after a reassignment, it shows only the number and the amount. */
function CashRow({ entry }: { entry: PaymentEntry }): ReactElement {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const invoice = useRecord('invoice', entry.invoiceId);
  const openInvoice = (): void =>
    navigation.navigate('DocumentViewer', { entity: 'invoice', recordId: entry.invoiceId });
  return (
    <MenuRow
      label={entry.invoiceNumber}
      value={formatMoney(entry.amount)}
      detail={joinDetails([entry.isVoided && t('voided'), invoice?.recipient?.name])}
      tone={entry.isVoided ? 'bad' : undefined}
      onPress={invoice ? openInvoice : undefined}
    />
  );
}
