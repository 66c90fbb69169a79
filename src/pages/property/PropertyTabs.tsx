import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary, Tabs } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { DetectorsTab } from '../detectors/DetectorsTab';
import { EnergyLawTab } from '../energyLaw/EnergyLawTab';
import { InstallationsTab } from '../installations/InstallationsTab';
import { MeasurementTab } from '../measurement/MeasurementTab';
import { HouseFileTab } from './HouseFileTab';

const PROPERTY_TABS = [
  'houseFile',
  'installations',
  'measurement',
  'detectors',
  'energyLaw',
] as const;
export type PropertyTab = (typeof PROPERTY_TABS)[number];

interface PropertyTabsProps {
  value: PropertyTab;
  onChange(tab: PropertyTab): void;
}

export const PropertyTabs = memo(function PropertyTabs(props: PropertyTabsProps): ReactElement {
  const { t } = useTranslation('property');
  const options = PROPERTY_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return <Tabs {...props} label={t('tabs.label')} options={options} />;
});

interface PropertyTabPanelProps {
  tab: PropertyTab;
  file: PropertyFile;
  appointmentId?: string;
}

export function PropertyTabPanel({
  tab,
  file,
  appointmentId,
}: PropertyTabPanelProps): ReactElement {
  const propertyId = file.property.id;
  const contents: Record<PropertyTab, ReactElement> = {
    houseFile: <HouseFileTab file={file} appointmentId={appointmentId} />,
    installations: <InstallationsTab file={file} />,
    measurement: <MeasurementTab propertyId={propertyId} appointmentId={appointmentId} />,
    detectors: <DetectorsTab propertyId={propertyId} />,
    energyLaw: <EnergyLawTab propertyId={propertyId} />,
  };
  return <ErrorBoundary key={tab}>{contents[tab]}</ErrorBoundary>;
}
