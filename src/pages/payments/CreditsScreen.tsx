import { useNavigation } from '@react-navigation/native';
import MoneySend from 'iconsax-react-nativejs/dist/cjs/MoneySend';
import type { ReactElement } from 'react';
import { EmptyState, GridScreen, ListCard } from '../../components';
import { listCredits } from '../../database/queries/credits';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { StepCard } from '../monthEnd/StepCard';

export function CreditsStep(): ReactElement {
  const { t } = useTranslation('monthEnd', { keyPrefix: 'credits' });
  const { formatMoney } = useFormat();
  const { navigate } = useNavigation();
  const credits = useLocalQuery(listCredits);
  return (
    <StepCard
      icon={MoneySend}
      title={t('title')}
      detail={t('subtitle')}
      pendingText={
        credits &&
        (credits.length > 0 ? formatMoney(sumAmounts(credits.map(({ amount }) => amount))) : null)
      }
      onPress={() => navigate('Credits')}
    />
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation(['monthEnd', 'payments', 'documents']);
  const { formatMoney } = useFormat();
  const { navigate } = useNavigation();
  return (
    <GridScreen
      title={t('credits.title')}
      subtitle={t('credits.subtitle')}
      avoidsKeyboard={false}
      items={useLocalQuery(listCredits)}
      getKey={({ invoice }) => invoice.id}
      renderItem={({ invoice, amount, isCancelled }) => (
        <ListCard
          icon={MoneySend}
          title={formatMoney(amount)}
          detail={[
            invoice.recipient?.name,
            invoice.propertyAddress,
            t('payments:invoice', { number: invoice.number }),
          ]
            .filter(Boolean)
            .join('\n')}
          status={{
            label: t(isCancelled ? 'documents:payment.cancelled' : 'documents:payment.overpaid'),
            tone: 'warning',
          }}
          onPress={() =>
            navigate('InvoicePayments', { propertyId: invoice.propertyId, invoiceId: invoice.id })
          }
        />
      )}
      empty={
        <EmptyState
          icon={MoneySend}
          title={t('credits.emptyTitle')}
          message={t('credits.emptyMessage')}
        />
      }
    />
  );
}
