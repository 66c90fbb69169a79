import { FlashList } from '@shopify/flash-list';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OptionRow,
  PickerField,
  SearchField,
  Sheet,
  type ClearableFieldProps,
} from '../../components';
import { ListCell } from '../../components/screen/ListCell';
import { listStreets } from '../../database/queries/streets';
import type { Street } from '../../domain/addresses/street';
import { filterStreets } from '../../domain/addresses/streetSearch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { SearchEmptyState } from '../contacts/SearchEmptyState';

interface StreetSelection {
  value: Street | null;
  onChange(street: Street): void;
}

export function StreetField({
  value,
  onChange,
  isInitiallyOpen = false,
  ...field
}: ClearableFieldProps & StreetSelection & { isInitiallyOpen?: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <PickerField
        icon={Signpost}
        {...field}
        valueLabel={value?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={field.label} isScrollable={false} onClose={closeSheet}>
        <StreetOptions
          value={value}
          onChange={(street) => {
            closeSheet();
            onChange(street);
          }}
        />
      </Sheet>
    </>
  );
}

function StreetOptions({ value, onChange }: StreetSelection): ReactElement {
  const { t } = useTranslation('openWork');
  const [searchText, setSearchText] = useState('');
  const allStreets = useLocalQuery(listStreets);
  const streets = allStreets && filterStreets(allStreets, searchText);
  return (
    <>
      <SearchField label={t('filter.searchStreet')} value={searchText} onChange={setSearchText} />
      <FlashList
        CellRendererComponent={ListCell}
        // Returns to the top when the search changes.
        key={searchText}
        data={streets}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={streets && <SearchEmptyState searchText={searchText} />}
        renderItem={({ item: street }) => (
          <View style={styles.option}>
            <OptionRow
              role="radio"
              label={street.name}
              detail={street.city}
              isSelected={street.key === value?.key}
              onPress={() => onChange(street)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ option: { paddingBottom: spacing.sm } });
