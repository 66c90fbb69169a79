import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import { memo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  GridScreen,
  OptionRow,
  SearchField,
  usePaging,
  type Option,
} from '../../components';
import { listLastYearStreets, listStreetWork } from '../../database/queries/planning';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import { pickStreet, type Street } from '../../domain/addresses/street';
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
  values: PlanValues;
  /** Choosing one of these first days also closes the picker, which saves a tap. */
  dayOptions: readonly Option[];
  onChange(changes: Partial<PlanValues>): void;
  onClose(): void;
}

/** The planner's first step. The streets are kept in the order in which they are ticked. */
export const StreetPicker = memo(function StreetPicker({
  values,
  dayOptions,
  onChange,
  onClose,
}: StreetPickerProps): ReactElement {
  const { t } = useTranslation(['planning', 'openWork', 'common']);
  const getCountsText = useWorkCountsText();
  const [searchText, setSearchText] = useState('');
  const { limit, loadMore } = usePaging(searchText, STREETS_PER_PAGE);
  const period = getPlanPeriod(values);
  const streets = useRetainedLocalQuery(listStreetWork, { searchText, limit }, period, useToday());
  const lastYearStreets = useLocalQuery(listLastYearStreets, period);
  const selectedKeys = values.streets.map(({ key }) => key);

  function toggleStreet(street: Street): void {
    const otherStreets = values.streets.filter(({ key }) => key !== street.key);
    const isSelected = selectedKeys.includes(street.key);
    onChange({ streets: isSelected ? otherStreets : [...otherStreets, pickStreet(street)] });
  }

  function closeWithChanges(changes: Partial<PlanValues>): void {
    onClose();
    onChange(changes);
  }

  return (
    <GridScreen
      title={t('title')}
      isLoading={!streets || !lastYearStreets}
      onBack={selectedKeys.length > 0 ? onClose : undefined}
      toolbar={
        <SearchField
          label={t('openWork:filter.searchStreet')}
          value={searchText}
          onChange={(text) => setSearchText(text.slice(0, MAX_SEARCH_LENGTH))}
        />
      }
      listHeader={
        lastYearStreets &&
        lastYearStreets.length > 0 &&
        searchText === '' && (
          <OptionRow
            role="button"
            icon={Repeat}
            label={t('repeatLastYear')}
            detail={t('streetCount', { count: lastYearStreets.length })}
            onPress={() => closeWithChanges({ streets: lastYearStreets, order: 'lastYear' })}
          />
        )
      }
      items={streets}
      getKey={({ key }) => key}
      renderItem={(street) => (
        <OptionRow
          role="checkbox"
          label={street.name}
          detail={joinDetails([
            getCountsText({ due: street.dueCount, planned: street.plannedCount, done: 0 }),
            street.city,
          ])}
          isSelected={selectedKeys.includes(street.key)}
          onPress={() => toggleStreet(street)}
        />
      )}
      onEndReached={() => loadMore(streets?.length)}
      scrollResetKey={searchText}
      empty={<SearchEmptyState searchText={searchText} />}
      isFooterFullWidth
      footer={
        <>
          {selectedKeys.length > 0 && (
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
    />
  );
});
