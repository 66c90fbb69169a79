import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GridScreen, ListCard, usePaging } from '../../components';
import { listCashDays } from '../../database/queries/payments';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AmountRow } from '../invoices/AmountRow';
import { NoCashState } from './NoCashState';

/** Each day comes with all of its payments. */
const DAYS_PER_PAGE = 20;

export function CashTakingsScreen(): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney, formatWeekday } = useFormat();
  const { user } = useSession();
  const navigation = useNavigation();
  const { limit, loadMore } = usePaging(user.id, DAYS_PER_PAGE);
  const days = useRetainedLocalQuery(listCashDays, user, { dayCount: limit });

  return (
    <GridScreen
      title={t('cash.title')}
      subtitle={t('cash.subtitle')}
      isLoading={!days}
      items={days}
      getKey={({ date }) => date}
      renderItem={({ date, total, takings }) => (
        <ListCard
          caption={`${formatWeekday(date)}, ${formatDate(date)}`}
          title={formatMoney(total)}
          onPress={() => navigation.navigate('CashDay', { date })}
        >
          {takings.map((taking) => (
            <AmountRow
              key={taking.userId}
              variant="detail"
              label={joinDetails([
                taking.userName ?? t('cash.unknownUser'),
                t('cash.entries', { count: listEffectiveRecords(taking.payments).length }),
              ])}
              amount={taking.total}
            />
          ))}
        </ListCard>
      )}
      onEndReached={() => loadMore(days?.length)}
      empty={<NoCashState />}
    />
  );
}
