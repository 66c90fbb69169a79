import CardReceive from 'iconsax-react-nativejs/dist/cjs/CardReceive';
import type { ReactElement } from 'react';
import { Banner, useAction, useConfirm } from '../../components';
import { findInvoiceCollection } from '../../database/queries/directDebits';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { recordDebitReturn } from '../../services/banking/directDebits';

interface InvoiceDebitBannerProps {
  propertyId: string;
  invoiceId: string;
}

/** What became of the invoice's direct debit. A master who imports no statements types a return here. */
export function InvoiceDebitBanner({
  propertyId,
  invoiceId,
}: InvoiceDebitBannerProps): ReactElement | null {
  const { t } = useTranslation('banking', { keyPrefix: 'invoiceDebit' });
  const { formatDate, formatMoney } = useFormat();
  const session = useSession();
  const confirm = useConfirm();
  const collection = useLocalQuery(findInvoiceCollection, propertyId, invoiceId);
  const requestReturn = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('returnTitle'),
      message: t('returnMessage'),
      confirmLabel: t('returnConfirm'),
    });
    if (isConfirmed) await recordDebitReturn(session, propertyId, invoiceId);
  });
  if (!collection) return null;

  const { state, amount, date } = collection;
  const canRecordReturn = session.user.role === 'master' && state !== 'returned';
  return (
    <Banner
      icon={CardReceive}
      tone={state === 'returned' ? 'warning' : 'neutral'}
      message={t(state, { amount: formatMoney(amount), date: formatDate(date) })}
      action={canRecordReturn ? { label: t('recordReturn'), onPress: requestReturn } : undefined}
    />
  );
}
