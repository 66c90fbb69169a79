import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FocusedQueries,
  IconButton,
  ListScreen,
  SectionHeading,
  useLayout,
} from '../../../components';
import { loadYearOverview } from '../../../database/queries/yearOverview';
import { pickStreet, type Street } from '../../../domain/addresses/street';
import { addToDate, getYear } from '../../../domain/dates/calendarDate';
import { getMonthPeriod } from '../../../domain/dates/period';
import { getMonthIndex, type StreetYear } from '../../../domain/planning/yearOverview';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { FederalStatePrompt } from '../FederalStatePrompt';
import { MonthSummary } from './MonthSummary';
import { StreetMonthCard } from './StreetMonthCard';
import { WorkloadSection } from './WorkloadSection';
import { findMostUrgentState } from './workStateStyles';
import { MonthHeadings, StreetYearRow } from './YearGrid';

/** More than a team can walk in a month. */
const MAX_STREETS_PER_PLAN = 100;

export function YearPlanScreen(): ReactElement {
  return (
    <FocusedQueries>
      <YearPlan />
    </FocusedQueries>
  );
}

/** A grid of streets and months on a tablet, and one month at a time on a phone. */
function YearPlan(): ReactElement {
  const { t } = useTranslation('planning');
  const { navigate } = useNavigation();
  const { formatMonth } = useFormat();
  const { isWide } = useLayout();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const year = getYear(selectedDate);
  const monthIndex = getMonthIndex(selectedDate, year);
  const overview = useLocalQuery(loadYearOverview, year, today);
  const month = overview?.months[monthIndex];
  const streets = useMemo(
    () =>
      overview?.streets.filter(({ months }) =>
        months.some(
          (counts, index) => (isWide || index === monthIndex) && findMostUrgentState(counts),
        ),
      ),
    [overview, isWide, monthIndex],
  );
  const dueStreets =
    streets?.filter(({ months }) => months[monthIndex]?.due).slice(0, MAX_STREETS_PER_PLAN) ?? [];
  const pageUnit = isWide ? 'years' : 'months';

  function selectMonth(index: number): void {
    setSelectedDate(getMonthPeriod(year, index).firstDate);
  }

  function openPlanner(plannedStreets: readonly Street[], index: number): void {
    const fromDate = getMonthPeriod(year, index).firstDate;
    navigate('PlanStreet', { streets: plannedStreets.map(pickStreet), fromDate, length: 'month' });
  }

  function renderStreet(street: StreetYear, index: number): ReactElement {
    if (!isWide) {
      const openStreet = (): void => openPlanner([street], monthIndex);
      return <StreetMonthCard street={street} monthIndex={monthIndex} onPlan={openStreet} />;
    }
    return (
      <StreetYearRow
        street={street}
        year={year}
        monthIndex={monthIndex}
        isFirst={index === 0}
        isLast={street === streets?.at(-1)}
        onSelectMonth={selectMonth}
        onPlan={(plannedIndex) => openPlanner([street], plannedIndex)}
      />
    );
  }

  return (
    <ListScreen
      title={t('year.title')}
      subtitle={formatMonth(selectedDate)}
      avoidsKeyboard={false}
      actions={
        <>
          <IconButton
            icon={ArrowLeft2}
            label={t(`year.previous.${pageUnit}`)}
            onPress={() => setSelectedDate(addToDate(selectedDate, -1, pageUnit))}
          />
          <IconButton
            icon={ArrowRight2}
            label={t(`year.next.${pageUnit}`)}
            onPress={() => setSelectedDate(addToDate(selectedDate, 1, pageUnit))}
          />
        </>
      }
      toolbar={
        isWide && <MonthHeadings year={year} monthIndex={monthIndex} onSelectMonth={selectMonth} />
      }
      listHeader={
        overview &&
        month && (
          <>
            <FederalStatePrompt />
            <MonthSummary counts={month.counts} year={year} yearCounts={overview.totals} />
            <WorkloadSection
              workloads={month.workloads}
              isCurrentMonth={monthIndex === getMonthIndex(today, year)}
            />
            {streets?.length !== 0 && <SectionHeading title={t('year.housesByStreet')} />}
          </>
        )
      }
      items={streets}
      getKey={({ key }) => key}
      getItemType={() => (isWide ? 'year' : 'month')}
      isJoinedToNext={(street) => isWide && street !== streets?.at(-1)}
      renderItem={renderStreet}
      empty={
        <EmptyState icon={Signpost} title={t('year.empty')} message={t('year.emptyMessage')} />
      }
      footer={
        dueStreets.length > 0 && (
          <Button
            label={t('year.planStreets', { count: dueStreets.length })}
            icon={CalendarAdd}
            onPress={() => openPlanner(dueStreets, monthIndex)}
          />
        )
      }
    />
  );
}
