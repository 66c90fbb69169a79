import { useNavigation } from '@react-navigation/native';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FloatingButton, GridScreen, ListCard } from '../../components';
import { listPriceItems } from '../../database/queries/invoices';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';

export function PriceListScreen(): ReactElement {
  const { t } = useTranslation('firm');
  const { formatMoney } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const navigation = useNavigation();
  const priceItems = useLocalQuery(listPriceItems);
  const addAction = {
    label: t('prices.add'),
    onPress: () => navigation.navigate('PriceItemEditor', {}),
  };

  return (
    <GridScreen
      title={t('prices.title')}
      subtitle={t('prices.subtitle')}
      items={priceItems}
      getKey={({ id }) => id}
      renderItem={({ id, text, unitPrice, task }) => (
        <ListCard
          icon={Tag}
          title={text}
          detail={[formatMoney(unitPrice), task && getTaskLabel(task)].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('PriceItemEditor', { priceItemId: id })}
        />
      )}
      empty={
        <EmptyState
          icon={Tag}
          title={t('prices.emptyTitle')}
          message={t('prices.emptyMessage')}
          action={addAction}
        />
      }
      floatingButton={Boolean(priceItems?.length) && <FloatingButton {...addAction} />}
    />
  );
}
