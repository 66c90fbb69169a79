import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SplitView } from '../../components';
import { getAppointmentId, type WorkItem, type WorkKind } from '../../domain/openWork/openWork';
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
  installation: 'installations',
};

export function OpenWorkScreen(): ReactElement {
  const { t } = useTranslation('openWork');
  const navigation = useNavigation();
  const filterProps = useWorkFilter();

  return (
    <SplitView
      openScreen={(item: WorkItem) =>
        navigation.navigate('Property', {
          propertyId: item.propertyId,
          appointmentId: getAppointmentId(item),
          tab: PROPERTY_TABS[item.kind],
        })
      }
      renderList={(selection, openItem) =>
        filterProps ? (
          <WorkList {...filterProps} selectedKey={selection?.key} onOpen={openItem} />
        ) : (
          <Screen title={t('title')} isLoading />
        )
      }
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
