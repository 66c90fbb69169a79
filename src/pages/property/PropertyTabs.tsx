import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBoundary, Tabs, useLayout, useScrollIntoView } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { spacing } from '../../theme';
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

/** Keeps the tabs from jumping when a short tab follows a long one. */
const MIN_HEIGHT_RATIO = 0.7;

interface PropertyTabsProps {
  file: PropertyFile;
  appointmentId?: string;
  initialTab?: PropertyTab;
}

export function PropertyTabs({
  file,
  appointmentId,
  initialTab = 'houseFile',
}: PropertyTabsProps): ReactElement {
  const { t } = useTranslation('property');
  const { height } = useLayout();
  const scrollIntoView = useScrollIntoView();
  const containerRef = useRef<View>(null);
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const isRevealPending = useRef(initialTab !== 'houseFile');
  const propertyId = file.property.id;

  const contents: Record<PropertyTab, ReactElement> = {
    houseFile: <HouseFileTab file={file} appointmentId={appointmentId} />,
    installations: <InstallationsTab file={file} />,
    measurement: <MeasurementTab propertyId={propertyId} appointmentId={appointmentId} />,
    detectors: <DetectorsTab propertyId={propertyId} />,
    energyLaw: <EnergyLawTab propertyId={propertyId} />,
  };

  function selectTab(tab: PropertyTab): void {
    setSelectedTab(tab);
    scrollIntoView(containerRef.current);
  }

  function revealInitialTab(): void {
    if (isRevealPending.current) scrollIntoView(containerRef.current);
    isRevealPending.current = false;
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      onLayout={revealInitialTab}
      style={{ minHeight: height * MIN_HEIGHT_RATIO, gap: spacing.xl }}
    >
      <Tabs
        label={t('tabs.label')}
        options={PROPERTY_TABS.map((value) => ({
          value,
          label: t(`tabs.${value}`),
        }))}
        value={selectedTab}
        onChange={selectTab}
      />
      <ErrorBoundary key={selectedTab}>{contents[selectedTab]}</ErrorBoundary>
    </View>
  );
}
