import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useState, type ReactElement } from 'react';
import {
  OptionList,
  PickerField,
  SearchField,
  Sheet,
  type ClearableFieldProps,
} from '../../components';
import { listStreets } from '../../database/queries/streets';
import type { Street } from '../../domain/addresses/street';
import { filterStreets } from '../../domain/addresses/streetSearch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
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

  function selectStreet(streetKey: string): void {
    const street = streets?.find(({ key }) => key === streetKey);
    if (street) onChange(street);
  }

  return (
    <>
      <SearchField label={t('filter.searchStreet')} value={searchText} onChange={setSearchText} />
      <OptionList
        options={streets?.map(({ key, name, city }) => ({ value: key, label: name, detail: city }))}
        selectedValue={value?.key}
        onSelect={selectStreet}
        empty={<SearchEmptyState searchText={searchText} />}
      />
    </>
  );
}
