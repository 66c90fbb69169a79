import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import { useState, type ReactElement } from 'react';
import {
  FullScreenModal,
  OptionList,
  PickerField,
  Sheet,
  type Action,
  type FieldProps,
} from '../../components';
import { searchProperties } from '../../database/queries/propertySearch';
import { formatAddress, formatStreetLine } from '../../domain/addresses/addressFormat';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { useTranslation } from '../../hooks/useTranslation';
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
      <OptionList
        options={results?.map((result) => ({
          value: result.propertyId,
          label: formatStreetLine(result),
          detail: joinDetails([result.name, result.city, result.customerNo]),
        }))}
        selectedValue={value}
        onSelect={onChange}
        onEndReached={loadMore}
        empty={<SearchEmptyState searchText={text} action={emptyAction} />}
      />
    </>
  );
}
