import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/cjs/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/cjs/ArrowUp2';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  CheckIcon,
  IconButton,
  IconWell,
  ListCard,
  Stack,
} from '../../components';
import { listAllFineTargets, type DetectorGroup } from '../../domain/detectors/inspection';
import { joinDetails } from '../../domain/text/joinDetails';
import { useTranslation } from '../../hooks/useTranslation';
import { useCreateReport } from '../documents/useCreateReport';
import { DetectorCard } from './DetectorCard';
import { useInspectionStatus } from './useInspectionStatus';
import { useLogAllFine } from './useLogAllFine';

interface FlatCardProps {
  propertyId: string;
  group: DetectorGroup;
  today: string;
}

export function FlatCard(props: FlatCardProps): ReactElement {
  const { t } = useTranslation('detectors');
  const [logAllFine, isLogging] = useLogAllFine();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unit, detectors } = props.group;
  const status = useInspectionStatus(detectors, props.today);
  const targets = listAllFineTargets(detectors, props.today);
  const name = unit?.label ?? t('commonArea');

  return (
    <ListCard
      leading={
        <IconWell icon={isExpanded ? ArrowUp2 : ArrowDown2} tone={status?.tone ?? 'neutral'} />
      }
      title={name}
      detail={joinDetails([unit?.floor, t('detectorCount', { count: detectors.length })])}
      status={status}
      onPress={() => setIsExpanded(!isExpanded)}
      trailing={
        targets.length > 0 && (
          <IconButton
            icon={CheckIcon}
            variant="neutral"
            label={t('allFine.inFlat', { name })}
            isBusy={isLogging}
            onPress={() => logAllFine(targets)}
          />
        )
      }
      footer={isExpanded && <FlatDetectors {...props} name={name} />}
    />
  );
}

function FlatDetectors({
  propertyId,
  group: { unit, detectors },
  today,
  name,
}: FlatCardProps & { name: string }): ReactElement {
  const { t } = useTranslation(['detectors', 'common']);
  const navigation = useNavigation();
  const [createReport, isCreatingReport] = useCreateReport();
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      {detectors.map((detector) => (
        <DetectorCard key={detector.id} detector={detector} today={today} isNested />
      ))}
      {unit && (
        <ButtonRow>
          <Button
            isCompact
            variant="plain"
            icon={Add}
            label={t('common:add')}
            onPress={() => navigation.navigate('DetectorEditor', { propertyId, unitId: unit.id })}
          />
          <Button
            isCompact
            variant="plain"
            icon={DocumentText}
            label={t('reportShort')}
            isBusy={isCreatingReport}
            onPress={() => createReport({ type: 'detectorReport', propertyId, unitId: unit.id })}
          />
        </ButtonRow>
      )}
    </Stack>
  );
}
