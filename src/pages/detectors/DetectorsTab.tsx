import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import {
  DetectorIcon,
  EmptyState,
  LoadingState,
  Section,
  useExpandableList,
} from '../../components';
import { listDetectors } from '../../database/queries/findings';
import { listUnits } from '../../database/queries/units';
import { groupByUnit, type DetectorGroup } from '../../domain/detectors/inspection';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { DetectorCard } from './DetectorCard';
import { FlatCard } from './FlatCard';
import { InspectionCard } from './InspectionCard';

const INITIAL_FLAT_COUNT = 8;

export function DetectorsTab({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const today = useToday();
  const detectors = useLocalQuery(listDetectors, propertyId, today);
  const units = useLocalQuery(listUnits, propertyId);
  const addAction = {
    icon: Add,
    label: t('add'),
    onPress: () => navigation.navigate('DetectorEditor', { propertyId }),
  };

  if (!detectors || !units) return <LoadingState />;
  if (detectors.length === 0) {
    return (
      <EmptyState
        icon={DetectorIcon}
        title={t('empty.title')}
        message={t('empty.message')}
        action={addAction}
      />
    );
  }

  const groups = groupByUnit(detectors, units);
  const hasFlats = groups.length > 1;
  return (
    <>
      <InspectionCard propertyId={propertyId} groups={groups} today={today} />
      <Section title={t(hasFlats ? 'flats' : 'title')} action={addAction}>
        {hasFlats ? (
          <FlatList propertyId={propertyId} groups={groups} today={today} />
        ) : (
          detectors.map((detector) => (
            <DetectorCard key={detector.id} detector={detector} today={today} />
          ))
        )}
      </Section>
    </>
  );
}

function FlatList({
  groups,
  ...cardProps
}: {
  propertyId: string;
  groups: DetectorGroup[];
  today: string;
}): ReactElement {
  const { visibleItems, showAllButton } = useExpandableList(groups, INITIAL_FLAT_COUNT);
  return (
    <>
      {visibleItems.map((group) => (
        <FlatCard key={group.key} group={group} {...cardProps} />
      ))}
      {showAllButton}
    </>
  );
}
