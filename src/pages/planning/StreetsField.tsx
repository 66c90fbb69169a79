import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  LoadingState,
  OptionList,
  OptionRow,
  PickerField,
  SearchField,
  Sheet,
  type Option,
} from '../../components';
import { listLastYearStreets, listStreetWork } from '../../database/queries/planning';
import { listStreets } from '../../database/queries/streets';
import { pickStreet, type Street } from '../../domain/addresses/street';
import { filterStreets } from '../../domain/addresses/streetSearch';
import type { Period } from '../../domain/dates/period';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { SearchEmptyState } from '../contacts/SearchEmptyState';
import { useWorkCountsText } from './useWorkCountsText';

const MAX_NAMED_STREET_COUNT = 4;

interface StreetSelection {
  /** In the order in which they were chosen. */
  value: readonly Street[];
  /** The days for which the streets show their work. */
  period: Period;
  onChange(streets: Street[]): void;
  onRepeatLastYear(streets: Street[]): void;
}

interface StreetsFieldProps extends StreetSelection {
  /** Choosing one of these first days also closes the sheet, which saves a tap. */
  dayOptions: readonly Option[];
  onChangeFirstDate(date: string): void;
  isOpen: boolean;
  onChangeOpen(isOpen: boolean): void;
}

export function StreetsField({
  dayOptions,
  onChangeFirstDate,
  isOpen,
  onChangeOpen,
  ...selection
}: StreetsFieldProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { value, onChange, onRepeatLastYear } = selection;
  const closeSheet = (): void => onChangeOpen(false);

  return (
    <>
      <PickerField
        icon={Signpost}
        label={t('streets')}
        valueLabel={
          value.length > MAX_NAMED_STREET_COUNT
            ? t('streetCount', { count: value.length })
            : value.map(({ name }) => name).join(', ')
        }
        onPress={() => onChangeOpen(true)}
        onClear={() => onChange([])}
      />
      <Sheet
        isVisible={isOpen}
        title={t('streets')}
        isScrollable={false}
        onClose={closeSheet}
        footer={
          <>
            {value.length > 0 && (
              <ChipRow isScrollable>
                {dayOptions.map((day) => (
                  <Chip
                    key={day.value}
                    label={t('fromDay', { day: day.label })}
                    onPress={() => {
                      closeSheet();
                      onChangeFirstDate(day.value);
                    }}
                  />
                ))}
              </ChipRow>
            )}
            <Button label={t('common:done')} onPress={closeSheet} />
          </>
        }
      >
        <StreetOptions
          {...selection}
          onRepeatLastYear={(streets) => {
            closeSheet();
            onRepeatLastYear(streets);
          }}
        />
      </Sheet>
    </>
  );
}

function StreetOptions({
  value,
  period,
  onChange,
  onRepeatLastYear,
}: StreetSelection): ReactElement {
  const { t } = useTranslation(['planning', 'openWork']);
  const getCountsText = useWorkCountsText();
  const [searchText, setSearchText] = useState('');
  const streets = useLocalQuery(listStreets);
  const lastYearStreets = useLocalQuery(listLastYearStreets, period);
  // Counting takes half a second in a large district, so the names do not wait for it.
  const streetWork = useLocalQuery(listStreetWork, period, useToday());
  const allOptions = useMemo(() => {
    const workByKey = new Map(streetWork?.map((work) => [work.key, work]));
    return streets?.map(({ key, name, city }) => {
      const work = workByKey.get(key);
      const countsText =
        work && getCountsText({ due: work.dueCount, planned: work.plannedCount, done: 0 });
      return { key, option: { value: key, label: name, detail: joinDetails([countsText, city]) } };
    });
  }, [streets, streetWork, getCountsText]);
  if (!allOptions || !lastYearStreets) return <LoadingState />;

  function toggleStreet(streetKey: string): void {
    const otherStreets = value.filter(({ key }) => key !== streetKey);
    const street = streets?.find(({ key }) => key === streetKey);
    const isNew = street !== undefined && otherStreets.length === value.length;
    onChange(isNew ? [...value, pickStreet(street)] : otherStreets);
  }

  return (
    <>
      <SearchField
        label={t('openWork:filter.searchStreet')}
        value={searchText}
        onChange={setSearchText}
      />
      {lastYearStreets.length > 0 && searchText === '' && (
        <OptionRow
          role="button"
          icon={Repeat}
          label={t('repeatLastYear')}
          detail={t('streetCount', { count: lastYearStreets.length })}
          onPress={() => onRepeatLastYear(lastYearStreets)}
        />
      )}
      <OptionList
        options={filterStreets(allOptions, searchText).map(({ option }) => option)}
        selectedValue={value.map(({ key }) => key)}
        onSelect={toggleStreet}
        empty={<SearchEmptyState searchText={searchText} />}
      />
    </>
  );
}
