import { FlashList } from '@shopify/flash-list';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionRow, PickerField, Sheet, type FieldProps } from '../../components';
import { ListCell } from '../../components/screen/ListCell';
import { searchProperties } from '../../database/queries/propertySearch';
import { formatAddress, formatStreetLine } from '../../domain/addresses/addressFormat';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { spacing } from '../../theme';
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
  const [isOpen, setIsOpen] = useState(false);
  const property = useRecord('property', value);

  function selectProperty(propertyId: string): void {
    setIsOpen(false);
    onChange(propertyId);
  }

  return (
    <>
      <PickerField
        icon={Home}
        {...field}
        valueLabel={property && formatAddress(property)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={field.label}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <PropertyOptions value={value} onChange={selectProperty} />
      </Sheet>
    </>
  );
}

function PropertyOptions({ value, onChange }: Selection): ReactElement {
  const { text, setText, results, loadMore } = usePropertySearch(searchProperties);
  return (
    <>
      <ContactSearchField
        autoFocus

        onSearch={setText}
      />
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
        ListEmptyComponent={results && <SearchEmptyState searchText={text} />}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({ option: { paddingBottom: spacing.sm } });
