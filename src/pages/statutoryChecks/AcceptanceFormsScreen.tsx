import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AddButton, Banner, EmptyState, GridScreen, ListCard } from '../../components';
import { listAcceptanceForms } from '../../database/queries/statutoryChecks';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { CHECK_ICONS } from './checkIcons';

export function AcceptanceFormsScreen(): ReactElement {
  const { t } = useTranslation('statutoryChecks', { keyPrefix: 'forms' });
  const { navigate } = useNavigation();
  const { getFieldLabel } = useRecordLabels();
  const forms = useLocalQuery(listAcceptanceForms);
  const addAction = { label: t('add'), onPress: () => navigate('AcceptanceFormEditor', {}) };

  return (
    <GridScreen
      title={t('title')}
      listHeader={<Banner message={t('pricesHint')} onPress={() => navigate('PriceList')} />}
      items={forms}
      getKey={({ id }) => id}
      renderItem={({ id, title, isFinalStage }) => (
        <ListCard
          icon={CHECK_ICONS.acceptance}
          title={title}
          detail={isFinalStage ? getFieldLabel('acceptanceForm', 'isFinalStage') : undefined}
          onPress={() => navigate('AcceptanceFormEditor', { acceptanceFormId: id })}
        />
      )}
      empty={
        <EmptyState
          icon={CHECK_ICONS.acceptance}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      }
      actions={Boolean(forms?.length) && <AddButton {...addAction} />}
    />
  );
}
