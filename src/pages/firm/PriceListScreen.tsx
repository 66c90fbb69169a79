import { useNavigation } from '@react-navigation/native';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import type { ReactElement } from 'react';
import { AddButton, EmptyState, GridScreen, ListCard } from '../../components';
import { listPriceItems } from '../../database/queries/invoices';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { usePriceText } from './usePriceText';

export function PriceListScreen(): ReactElement {
  const { t } = useTranslation(['firm', 'fees']);
  const describePrice = usePriceText();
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
      items={priceItems}
      getKey={({ id }) => id}
      renderItem={(item) => (
        <ListCard
          icon={Tag}
          title={item.text}
          detail={joinDetails([
            describePrice(item),
            item.task && getTaskLabel(item.task),
            item.task === 'survey' && t('fees:notProposed'),
          ])}
          onPress={() => navigation.navigate('PriceItemEditor', { priceItemId: item.id })}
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
      actions={Boolean(priceItems?.length) && <AddButton {...addAction} />}
    />
  );
}
