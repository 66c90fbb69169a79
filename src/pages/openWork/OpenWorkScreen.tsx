import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SplitView, useLayout } from '../../components';
import type { WorkItem, WorkKind } from '../../domain/openWork/openWork';
import { PropertyDetail } from '../property/PropertyDetail';
import type { PropertyTab } from '../property/PropertyTabs';
import { useWorkFilter } from './useWorkFilter';
import { WorkList } from './WorkList';

const PROPERTY_TABS: Record<WorkKind, PropertyTab> = {
  appointment: 'houseFile',
  dueWork: 'installations',
  detector: 'detectors',
  defect: 'installations',
  energyLawCheck: 'energyLaw',
};

function getAppointmentId(item: WorkItem): string | undefined {
  return item.kind === 'appointment' ? item.appointment.id : undefined;
}

export function OpenWorkScreen(): ReactElement {
  const { t } = useTranslation('openWork');
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const filterProps = useWorkFilter();
  const [selectedItem, setSelectedItem] = useState<WorkItem | null>(null);

  const openItem = useCallback(
    (item: WorkItem) => {
      if (isWide) return setSelectedItem(item);
      navigation.navigate('Property', {
        propertyId: item.propertyId,
        appointmentId: getAppointmentId(item),
        tab: PROPERTY_TABS[item.kind],
      });
    },
    [isWide, navigation],
  );

  const selectedKey = isWide ? selectedItem?.key : undefined;
  return (
    <SplitView
      list={
        filterProps ? (
          <WorkList {...filterProps} selectedKey={selectedKey} onOpen={openItem} />
        ) : (
          <Screen title={t('title')} isLoading />
        )
      }
      detail={
        selectedItem && (
          <PropertyDetail
            key={selectedItem.key}
            propertyId={selectedItem.propertyId}
            appointmentId={getAppointmentId(selectedItem)}
            initialTab={PROPERTY_TABS[selectedItem.kind]}
            onDeleted={() => setSelectedItem(null)}
          />
        )
      }
    />
  );
}
