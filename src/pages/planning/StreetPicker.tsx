import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import { memo, useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  LoadingState,
  OptionList,
  OptionRow,
  SearchField,
  Sheet,
  usePaging,
  type Option,
} from '../../components';
import { listLastYearStreets, listStreetWork } from '../../database/queries/planning';
import { pickStreet, type Street } from '../../domain/addresses/street';
import type { Period } from '../../domain/dates/period';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery, useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { SearchEmptyState } from '../contacts/SearchEmptyState';
import {
  buildFirstDateChanges,
  getPlanPeriod,
  STREETS_PER_PAGE,
  type PlanValues,
} from './planValues';
import { useWorkCountsText } from './useWorkCountsText';

interface StreetPickerProps {
  isVisible: boolean;
  values: PlanValues;
  /** Choosing one of these first days also closes the sheet, which saves a tap. */
  dayOptions: readonly Option[];
  onChange(changes: Partial<PlanValues>): void;
  onClose(): void;
}

export const StreetPicker = memo(function StreetPicker({
  isVisible,
  values,
  dayOptions,
  onChange,
  onClose,
}: StreetPickerProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);

  function closeWithChanges(changes: Partial<PlanValues>): void {
    onClose();
    onChange(changes);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('streets')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {values.streets.length > 0 && (
            <ChipRow isScrollable>
              {dayOptions.map((day) => (
                <Chip
                  key={day.value}
                  label={t('fromDay', { day: day.label })}
                  onPress={() => closeWithChanges(buildFirstDateChanges(day.value))}
                />
              ))}
            </ChipRow>
          )}
          <Button label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      <StreetOptions
        value={values.streets}
        period={getPlanPeriod(values)}
        onChange={(streets) => onChange({ streets })}
        onRepeatLastYear={(streets) => closeWithChanges({ streets, order: 'lastYear' })}
      />
    </Sheet>
  );
});

interface StreetOptionsProps {
  /** In the order in which they were chosen. */
  value: readonly Street[];
  /** The days for which the streets show their work. */
  period: Period;
  onChange(streets: Street[]): void;
  onRepeatLastYear(streets: Street[]): void;
}

function StreetOptions({
  value,
  period,
  onChange,
  onRepeatLastYear,
}: StreetOptionsProps): ReactElement {
  const { t } = useTranslation(['planning', 'openWork']);
  const getCountsText = useWorkCountsText();
  const [searchText, setSearchText] = useState('');
  const { limit, loadMore } = usePaging(searchText, STREETS_PER_PAGE);
  const streets = useRetainedLocalQuery(listStreetWork, { searchText, limit }, period, useToday());
  const lastYearStreets = useLocalQuery(listLastYearStreets, period);
  const options = useMemo(
    () =>
      streets?.map(({ key, name, city, dueCount, plannedCount }) => {
        const countsText = getCountsText({ due: dueCount, planned: plannedCount, done: 0 });
        return { value: key, label: name, detail: joinDetails([countsText, city]) };
      }),
    [streets, getCountsText],
  );
  if (!streets || !lastYearStreets) return <LoadingState />;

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
        options={options}
        selectedValue={value.map(({ key }) => key)}
        onSelect={toggleStreet}
        onEndReached={() => loadMore(streets.length)}
        empty={<SearchEmptyState searchText={searchText} />}
      />
    </>
  );
}
