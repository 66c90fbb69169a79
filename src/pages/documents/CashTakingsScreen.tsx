import WalletMoney from 'iconsax-react-nativejs/dist/cjs/WalletMoney';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, GridScreen, Stack, usePaging } from '../../components';
import { listCashDays } from '../../database/queries/invoices';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { AmountRow } from '../invoices/AmountRow';

export function CashTakingsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate, formatWeekday } = useFormat();
  const { user } = useSession();
  const { limit, loadMore } = usePaging(user.id);
  const days = useRetainedLocalQuery(listCashDays, user, { dayCount: limit });

  return (
    <GridScreen
      title={t('cash.title')}
      subtitle={t('cash.subtitle')}
      items={days}
      getKey={({ date }) => date}
      renderItem={({ date, total, takings }) => (
        <Card>
          <Stack gap="sm">
            <AmountRow
              variant="bodyStrong"
              label={`${formatWeekday(date)}, ${formatDate(date)}`}
              amount={total}
            />
            {takings.map((taking) => (
              <AmountRow
                key={taking.userId}
                variant="detail"
                label={`${taking.userName ?? t('cash.unknownUser')} · ${t('cash.invoices', { count: taking.invoiceCount })}`}
                amount={taking.total}
              />
            ))}
          </Stack>
        </Card>
      )}
      onEndReached={() => loadMore(days?.length)}
      empty={
        <EmptyState
          icon={WalletMoney}
          title={t('cash.emptyTitle')}
          message={t('cash.emptyMessage')}
        />
      }
    />
  );
}
