import { useNavigation } from '@react-navigation/native';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import type { ReactElement } from 'react';
import { AddButton, GridScreen, ListCard } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { useDefectCatalogue } from './useDefectCatalogue';

export function DefectCatalogueScreen(): ReactElement {
  const { t } = useTranslation('defects', { keyPrefix: 'ownCatalogue' });
  const navigation = useNavigation();
  const entries = useDefectCatalogue().sort(
    (first, second) => Number(first.isBuiltIn) - Number(second.isBuiltIn),
  );

  return (
    <GridScreen
      title={t('title')}
      subtitle={t('subtitle')}
      items={entries}
      getKey={({ value }) => value}
      renderItem={({ value, label, detail, isBuiltIn }) => (
        <ListCard
          icon={Book}
          tone={isBuiltIn ? 'neutral' : 'accent'}
          caption={isBuiltIn ? null : t('own')}
          title={label}
          detail={detail}
          onPress={
            isBuiltIn
              ? undefined
              : () => navigation.navigate('CatalogueEntryEditor', { entryId: value })
          }
        />
      )}
      actions={
        <AddButton
          label={t('add')}
          onPress={() => navigation.navigate('CatalogueEntryEditor', {})}
        />
      }
    />
  );
}
