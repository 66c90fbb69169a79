import { useNavigation } from '@react-navigation/native';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import Calculator from 'iconsax-react-nativejs/dist/cjs/Calculator';
import CardReceive from 'iconsax-react-nativejs/dist/cjs/CardReceive';
import type { ReactElement } from 'react';
import { findLastBookingDate } from '../../database/queries/bankBookings';
import { listDebitItems } from '../../database/queries/directDebits';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { StepCard } from '../monthEnd/StepCard';

export function DirectDebitStep(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'debits' });
  const { navigate } = useNavigation();
  const items = useLocalQuery(listDebitItems, useToday());
  const count = items?.filter(({ state }) => state === 'collectible').length ?? 0;
  return (
    <StepCard
      icon={CardReceive}
      title={t('title')}
      detail={t('subtitle')}
      pendingText={items && (count > 0 ? t('pending', { count }) : null)}
      onPress={() => navigate('DirectDebits')}
    />
  );
}

export function StatementStep(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'statement' });
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const lastDate = useLocalQuery(findLastBookingDate);
  return (
    <StepCard
      icon={Bank}
      title={t('title')}
      detail={lastDate ? t('lastBooking', { date: formatDate(lastDate) }) : t('subtitle')}
      onPress={() => navigate('BankStatement')}
    />
  );
}

export function DatevStep(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'datev' });
  const { navigate } = useNavigation();
  return (
    <StepCard
      icon={Calculator}
      title={t('title')}
      detail={t('subtitle')}
      onPress={() => navigate('DatevExport')}
    />
  );
}
