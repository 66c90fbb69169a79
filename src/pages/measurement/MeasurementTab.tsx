import { useNavigation } from '@react-navigation/native';
import AddSquare from 'iconsax-react-nativejs/dist/cjs/AddSquare';
import type { ReactElement } from 'react';
import {
  EmptyState,
  FlameIcon,
  ListCard,
  LoadingState,
  MenuRow,
  MenuSection,
  PipeIcon,
  Section,
  useExpandableList,
} from '../../components';
import { listMeasurements } from '../../database/queries/measurements';
import { findPropertyFile } from '../../database/queries/propertyFile';
import { listAppliances } from '../../domain/measurement/appliances';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { AnalyzerButton } from '../analyzer/AnalyzerButton';
import { MeasurementList } from './MeasurementList';
import { useApplianceText } from './useApplianceText';

interface MeasurementTabProps {
  propertyId: string;
  appointmentId?: string;
}

export function MeasurementTab({ propertyId, appointmentId }: MeasurementTabProps): ReactElement {
  const { t } = useTranslation('measurement');
  const navigation = useNavigation();
  const file = useLocalQuery(findPropertyFile, propertyId);
  const measurements = useLocalQuery(listMeasurements, propertyId);
  const { installations = [], units = [] } = file ?? {};
  const describeAppliance = useApplianceText(units);
  const appliances = listAppliances(installations, 'routine', useToday());
  const { visibleItems, showAllButton } = useExpandableList(appliances);
  if (!file || !measurements) return <LoadingState />;

  function openForm(params: Partial<ReactNavigation.RootParamList['Measurement']>): void {
    navigation.navigate('Measurement', { propertyId, appointmentId, ...params });
  }

  function getApplianceName(installationId: string): string {
    const installation = installations.find(({ id }) => id === installationId);
    const unit = units.find(({ id }) => id === installation?.unitId);
    return joinDetails([installation && describeAppliance(installation).label, unit?.label]);
  }

  const newInstallation = {
    icon: AddSquare,
    label: t('titles.newInstallation'),
    onPress: () => openForm({ type: 'newInstallation' }),
  };

  return (
    <>
      {appliances.length === 0 ? (
        <EmptyState
          icon={FlameIcon}
          title={t('tab.emptyTitle')}
          message={t('tab.emptyMessage')}
          action={newInstallation}
        />
      ) : (
        <>
          <Section title={t('tab.measure')}>
            {visibleItems.map((appliance) => {
              const { label, detail } = describeAppliance(appliance);
              const installationId = appliance.id;
              return (
                <ListCard
                  key={installationId}
                  icon={FlameIcon}
                  title={label}
                  detail={detail}
                  onPress={() => openForm({ installationId })}
                  trailing={
                    <AnalyzerButton
                      onPress={() => openForm({ installationId, startsImport: true })}
                    />
                  }
                />
              );
            })}
            {showAllButton}
          </Section>
          <MenuSection title={t('tab.otherForms')}>
            <MenuRow {...newInstallation} />
            <MenuRow
              icon={PipeIcon}
              label={t('titles.gasInspection')}
              onPress={() => openForm({ type: 'gasInspection' })}
            />
          </MenuSection>
        </>
      )}
      {measurements.length > 0 && (
        <Section title={t('tab.saved')}>
          <MeasurementList measurements={measurements} getApplianceName={getApplianceName} />
        </Section>
      )}
    </>
  );
}
