import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, FocusedQueries, GridScreen, ListCard } from '../../components';
import { listUnbilledChecks } from '../../database/queries/unbilledFees';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { StepCard } from '../monthEnd/StepCard';
import { CHECK_ICONS } from '../statutoryChecks/checkIcons';

export function UnbilledFeesStep(): ReactElement {
  const { t } = useTranslation(['monthEnd', 'billing']);
  const { navigate } = useNavigation();
  const checks = useLocalQuery(listUnbilledChecks, useToday());
  return (
    <StepCard
      icon={CHECK_ICONS.survey}
      title={t('fees.title')}
      detail={t('fees.subtitle')}
      pendingText={
        checks && (checks.length > 0 ? t('billing:unbilled', { count: checks.length }) : null)
      }
      onPress={() => navigate('UnbilledFees')}
    />
  );
}

export function UnbilledFeesScreen(): ReactElement {
  return (
    <FocusedQueries>
      <UnbilledCheckList />
    </FocusedQueries>
  );
}

function UnbilledCheckList(): ReactElement {
  const { t } = useTranslation('monthEnd', { keyPrefix: 'fees' });
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { navigate } = useNavigation();
  return (
    <GridScreen
      title={t('title')}
      subtitle={t('subtitle')}
      avoidsKeyboard={false}
      items={useLocalQuery(listUnbilledChecks, useToday())}
      getKey={({ check }) => check.id}
      renderItem={({ check: { id, kind, date }, property }) => (
        <ListCard
          icon={CHECK_ICONS[kind]}
          title={formatStreetLine(property)}
          detail={joinDetails([formatDate(date), getValueLabel('statutoryCheckKind', kind)])}
          onPress={() => navigate('StatutoryCheck', { propertyId: property.id, checkId: id })}
        />
      )}
      empty={
        <EmptyState icon={CHECK_ICONS.survey} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}
