import { FlashList } from '@shopify/flash-list';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FullScreenModal,
  OptionRow,
  PickerField,
  Sheet,
  type Action,
  type FieldProps,
} from '../../components';
import { ListCell } from '../../components/screen/ListCell';
import { searchProperties } from '../../database/queries/propertySearch';
import { formatAddress, formatStreetLine } from '../../domain/addresses/addressFormat';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { NewPropertyForm } from '../property/NewPropertyForm';
import { ContactSearchField } from './ContactSearchField';
import { SearchEmptyState } from './SearchEmptyState';
import { usePropertySearch } from './usePropertySearch';

interface Selection {
  value: string | null;
  onChange(propertyId: string): void;
}

export function PropertyPicker({
  value,
  onChange,
  ...field
}: FieldProps & Selection): ReactElement {
  const { t } = useTranslation('contacts');
  const [openOverlay, setOpenOverlay] = useState<'search' | 'newProperty' | null>(null);
  const property = useRecord('property', value);
  const closeOverlay = (): void => setOpenOverlay(null);

  function selectProperty(propertyId: string): void {
    closeOverlay();
    onChange(propertyId);
  }

  return (
    <>
      <PickerField
        icon={Home}
        {...field}
        valueLabel={property && formatAddress(property)}
        onPress={() => setOpenOverlay('search')}
      />
      <Sheet
        isVisible={openOverlay === 'search'}
        title={field.label}
        isScrollable={false}
        onClose={closeOverlay}
      >
        <PropertyOptions
          value={value}
          onChange={selectProperty}
          emptyAction={{
            label: t('newProperty'),
            icon: Add,
            onPress: () => setOpenOverlay('newProperty'),
          }}
        />
      </Sheet>
      <FullScreenModal
        isVisible={openOverlay === 'newProperty'}
        label={t('newProperty')}
        onClose={closeOverlay}
      >
        <NewPropertyForm onBack={closeOverlay} onSaved={selectProperty} />
      </FullScreenModal>
    </>
  );
}

function PropertyOptions({
  value,
  onChange,
  emptyAction,
}: Selection & { emptyAction: Action }): ReactElement {
  const { text, setText, results, loadMore } = usePropertySearch(searchProperties);
  return (
    <>
      <ContactSearchField autoFocus onSearch={setText} />
      <FlashList
        CellRendererComponent={ListCell}
        // Returns to the top when the first result changes.
        key={results?.[0]?.propertyId}
        data={results}
        keyExtractor={(result) => result.propertyId}
        renderItem={({ item }) => (
          <View style={styles.option}>
            <OptionRow
              role="radio"
              label={formatStreetLine(item)}
              detail={joinDetails([item.name, item.city, item.customerNo])}
              isSelected={item.propertyId === value}
              onPress={() => onChange(item.propertyId)}
            />
          </View>
        )}
        ListEmptyComponent={results && <SearchEmptyState searchText={text} action={emptyAction} />}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({ option: { paddingBottom: spacing.sm } });
