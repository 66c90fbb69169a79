import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { Screen, SplitView, usePaging } from '../../components';
import { findWorkPage } from '../../database/queries/openWork';
import { getAppointmentId, type WorkItem, type WorkKind } from '../../domain/openWork/openWork';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { PropertyDetail } from '../property/PropertyDetail';
import type { PropertyTab } from '../property/PropertyTabs';
import { useWorkFilter, type WorkFilterProps } from './useWorkFilter';
import { WorkList } from './WorkList';

const PAGE_SIZE = 30;

const PROPERTY_TABS: Record<WorkKind, PropertyTab> = {
  appointment: 'houseFile',
  dueWork: 'installations',
  detector: 'detectors',
  defect: 'installations',
  energyLawCheck: 'energyLaw',
  installation: 'installations',
};

export function OpenWorkScreen(): ReactElement {
  const { t } = useTranslation('openWork');
  const filterProps = useWorkFilter();
  return filterProps ? <FilteredWork {...filterProps} /> : <Screen title={t('title')} isLoading />;
}

function FilteredWork({ filter, onChange }: WorkFilterProps): ReactElement {
  const navigation = useNavigation();
  const { limit, loadMore } = usePaging(filter, PAGE_SIZE);
  const page = useRetainedLocalQuery(findWorkPage, filter, useToday(), limit);

  return (
    <SplitView
      defaultItem={page && (page.items[0] ?? null)}
      openScreen={(item: WorkItem) =>
        navigation.navigate('Property', {
          propertyId: item.propertyId,
          appointmentId: getAppointmentId(item),
          tab: PROPERTY_TABS[item.kind],
        })
      }
      renderList={(selection, openItem) => (
        <WorkList
          filter={filter}
          onChange={onChange}
          page={page}
          selectedKey={selection?.key}
          onOpen={openItem}
          onEndReached={() => loadMore(page?.items.length)}
        />
      )}
      renderDetail={(selection, closeDetail) => (
        <PropertyDetail
          key={selection.key}
          propertyId={selection.propertyId}
          appointmentId={getAppointmentId(selection)}
          initialTab={PROPERTY_TABS[selection.kind]}
          onDeleted={closeDetail}
        />
      )}
    />
  );
}
