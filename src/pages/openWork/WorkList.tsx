import { useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Chart from 'iconsax-react-nativejs/dist/cjs/Chart';
import Filter from 'iconsax-react-nativejs/dist/cjs/Filter';
import FilterRemove from 'iconsax-react-nativejs/dist/cjs/FilterRemove';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactElement } from 'react';
import { AddButton, EmptyState, IconButton, ListScreen } from '../../components';
import type { WorkPage } from '../../database/queries/openWork';
import { countActiveFilters, DEFAULT_WORK_FILTER, sumCounts } from '../../domain/openWork/openWork';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { AnalyzerCard } from '../analyzer/AnalyzerCard';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { MasterMenu } from './MasterMenu';
import { useDueAnalyzers } from './useDueAnalyzers';
import type { WorkFilterProps } from './useWorkFilter';
import { WorkCard, type WorkCardProps } from './WorkCard';
import { WorkSummary } from './WorkSummary';

interface WorkListProps extends WorkFilterProps, Pick<WorkCardProps, 'onOpen'> {
  /** Undefined while it loads. */
  page: WorkPage | undefined;
  selectedKey?: string;
  onEndReached(): void;
}

export function WorkList({
  filter,
  onChange,
  page,
  selectedKey,
  onOpen,
  onEndReached,
}: WorkListProps): ReactElement {
  const { t } = useTranslation(['openWork', 'planning']);
  const navigation = useNavigation();
  const { role } = useSession().user;
  const today = useToday();
  const dueAnalyzers = useDueAnalyzers(filter, today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filter);
  const isPageFiltered = page !== undefined && countActiveFilters(page.filter) > 0;
  const isNothingOpen = !isPageFiltered && page?.items.length === 0 && dueAnalyzers.length === 0;

  function planStreets(): void {
    navigation.navigate('PlanStreet', {
      streets: filter.street ? [filter.street] : [],
      userId: filter.userId,
    });
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={activeCount > 0 ? t('filter.active', { count: activeCount }) : t('filter.none')}
        actions={
          <>
            <IconButton
              icon={Chart}
              label={t('planning:year.title')}
              onPress={() => navigation.navigate('YearPlan')}
            />
            <IconButton
              icon={Filter}
              label={t('filter.title')}
              variant={activeCount > 0 ? 'filled' : 'accent'}
              onPress={() => setIsSheetOpen(true)}
            />
            <AddButton icon={CalendarAdd} label={t('planning:title')} onPress={planStreets} />
          </>
        }
        listHeader={
          <>
            {role === 'master' && <MasterMenu />}
            {page && !isNothingOpen && (
              <>
                <ActiveFilters filter={filter} onChange={onChange} />
                <WorkSummary filter={filter} counts={page.counts} onChange={onChange} />
                {dueAnalyzers.map((analyzer) => (
                  <AnalyzerCard key={analyzer.id} analyzer={analyzer} />
                ))}
              </>
            )}
          </>
        }
        isLoading={!page}
        items={page?.items}
        getKey={(item) => item.key}
        renderItem={(item) => (
          <WorkCard
            item={item}
            status={page?.filter.status ?? filter.status}
            today={today}
            isUserShown={role === 'master'}
            isSelected={item.key === selectedKey}
            onOpen={onOpen}
          />
        )}
        onEndReached={onEndReached}
        scrollResetKey={JSON.stringify(filter)}
        empty={
          isPageFiltered ? (
            <EmptyState
              icon={FilterRemove}
              title={t('noMatch.title')}
              message={t('noMatch.message')}
              action={{ label: t('filter.reset'), onPress: () => onChange(DEFAULT_WORK_FILTER) }}
            />
          ) : (
            isNothingOpen && (
              <EmptyState icon={TickCircle} title={t('empty.title')} message={t('empty.message')} />
            )
          )
        }
      />
      <FilterSheet
        isVisible={isSheetOpen}
        filter={filter}
        resultCount={sumCounts(page?.counts ?? [], filter)}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
