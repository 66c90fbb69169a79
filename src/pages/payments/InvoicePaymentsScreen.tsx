import { useNavigation } from '@react-navigation/native';
import Decimal from 'decimal.js';
import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  IconButton,
  MenuRow,
  MenuSection,
  Screen,
  Stack,
  useAction,
  useConfirm,
} from '../../components';
import { listPaymentEntries, sumPayments, type PaymentEntry } from '../../domain/payments/payments';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { canVoidPayment, voidPayment } from '../../services/payments/payments';
import { InvoiceDebitBanner } from '../banking/InvoiceDebitBanner';
import { UndoIcon } from '../drawing/toolIcons';
import { AmountRow } from '../invoices/AmountRow';
import { BalanceGate, type LoadedBalance } from './BalanceGate';
import { BalanceRows } from './BalanceRows';

export function InvoicePaymentsScreen(): ReactElement {
  return (
    <BalanceGate {...useRouteParams<'InvoicePayments'>()}>
      {(loaded) => <InvoicePayments {...loaded} />}
    </BalanceGate>
  );
}

function InvoicePayments({ invoice, total, payments, balance }: LoadedBalance): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const entries = listPaymentEntries(payments);
  const isRefund = new Decimal(balance).lt(0);
  const { id: invoiceId, propertyId, number } = invoice;

  return (
    <Screen
      title={t('title')}
      subtitle={t('invoice', { number })}
      footer={
        new Decimal(balance).isZero() ? undefined : (
          <Button
            label={t(isRefund ? 'recordRefund' : 'recordPayment')}
            icon={MoneyTick}
            onPress={() =>
              navigation.navigate('PaymentEditor', { propertyId, invoiceId, isRefund })
            }
          />
        )
      }
    >
      <Card>
        <Stack gap="xs">
          <AmountRow
            variant="detail"
            label={t(total === invoice.total ? 'total' : 'cancelledTotal')}
            amount={total}
          />
          <BalanceRows paid={sumPayments(payments)} balance={balance} />
        </Stack>
      </Card>
      <InvoiceDebitBanner propertyId={propertyId} invoiceId={invoiceId} />
      <MenuSection title={t('entries')}>
        {entries.length === 0 && <MenuRow label={t('noEntries')} />}
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} isCarried={entry.invoiceId !== invoiceId} />
        ))}
      </MenuSection>
    </Screen>
  );
}

function EntryRow({ entry, isCarried }: { entry: PaymentEntry; isCarried: boolean }): ReactElement {
  const { t } = useTranslation(['payments', 'banking']);
  const { formatDate, formatMoney } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const confirm = useConfirm();
  const handler = useRecord('user', entry.userId);
  const amount = formatMoney(entry.amount);
  const canVoid = !entry.isVoided && canVoidPayment(session.user, entry);
  const requestVoid = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('voidTitle'),
      message: t('voidMessage', { amount }),
      confirmLabel: t('voidConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await voidPayment(session, entry.id);
  });

  return (
    <MenuRow
      label={amount}
      value={formatDate(entry.date)}
      detail={joinDetails([
        entry.isVoided && t('voided'),
        getValueLabel('paymentMethod', entry.method),
        handler?.name,
        entry.bankBookingId && t('banking:fromStatement'),
        isCarried && entry.invoiceNumber,
      ])}
      tone={entry.isVoided ? 'bad' : undefined}
      trailing={
        canVoid && (
          <IconButton
            variant="neutral"
            icon={UndoIcon}
            label={t('voidLabel', { amount })}
            onPress={requestVoid}
          />
        )
      }
    />
  );
}
