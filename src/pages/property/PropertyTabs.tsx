import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Judge from 'iconsax-react-nativejs/dist/cjs/Judge';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import { memo, type ReactElement } from 'react';
import { DetectorIcon, ErrorBoundary, FlameIcon, Tabs } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useTranslation } from '../../hooks/useTranslation';
import { DetectorsTab } from '../detectors/DetectorsTab';
import { EnergyLawTab } from '../energyLaw/EnergyLawTab';
import { InstallationsTab } from '../installations/InstallationsTab';
import { MeasurementTab } from '../measurement/MeasurementTab';
import { HouseFileTab } from './HouseFileTab';

const PROPERTY_TABS = [
  { value: 'houseFile', icon: Home },
  { value: 'installations', icon: FlameIcon },
  { value: 'measurement', icon: Speedometer },
  { value: 'detectors', icon: DetectorIcon },
  { value: 'energyLaw', icon: Judge },
] as const;
export type PropertyTab = (typeof PROPERTY_TABS)[number]['value'];

interface PropertyTabsProps {
  value: PropertyTab;
  onChange(tab: PropertyTab): void;
}

export const PropertyTabs = memo(function PropertyTabs(props: PropertyTabsProps): ReactElement {
  const { t } = useTranslation('property');
  const options = PROPERTY_TABS.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`tabs.${value}`),
    shortLabel: t(`shortTabs.${value}`),
  }));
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
