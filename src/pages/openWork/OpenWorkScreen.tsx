import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SplitView, useSplitSelection } from '../../components';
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
};

export function OpenWorkScreen(): ReactElement {
  const { t } = useTranslation('openWork');
  const navigation = useNavigation();
  const filterProps = useWorkFilter();
  const openScreen = useCallback(
    (item: WorkItem) =>
      navigation.navigate('Property', {
        propertyId: item.propertyId,
        appointmentId: getAppointmentId(item),
        tab: PROPERTY_TABS[item.kind],
      }),
    [navigation],
  );
  const { selection, visibleSelection, setSelection, openItem } = useSplitSelection(openScreen);

  return (
    <SplitView
      list={
        filterProps ? (
          <WorkList {...filterProps} selectedKey={visibleSelection?.key} onOpen={openItem} />
        ) : (
          <Screen title={t('title')} isLoading />
        )
      }
      detail={
        selection && (
          <PropertyDetail
            key={selection.key}
            propertyId={selection.propertyId}
            appointmentId={getAppointmentId(selection)}
            initialTab={PROPERTY_TABS[selection.kind]}
            onDeleted={() => setSelection(null)}
          />
        )
      }
    />
  );
}
