import { useNavigation } from '@react-navigation/native';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  CheckIcon,
  Columns,
  DateField,
  EmptyState,
  IconButton,
  Screen,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../components';
import { listMatters } from '../../database/queries/matters';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import {
  findOwnDueStage,
  findStageStep,
  listWritableStages,
  proposeLetterDeadline,
  type Matter,
} from '../../domain/enforcement/matter';
import { formatMatterKey } from '../../domain/enforcement/steps';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useCloseDefect } from '../defects/useCloseDefect';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { StepSection } from './StepSection';
import { useMatterLetter } from './useMatterLetter';
import { useMatterText } from './useMatterText';
import { useSourceAction } from './useSourceAction';

export function MatterScreen(): ReactElement {
  const { t } = useTranslation('enforcement');
  const { propertyId, ...key } = useRouteParams<'Matter'>();
  const matters = useLocalQuery(listMatters, useToday(), propertyId);
  const matter = matters?.find((candidate) => formatMatterKey(candidate) === formatMatterKey(key));

  return (
    <PropertyFileGate propertyId={propertyId} isReadOnly>
      {(file) =>
        matter ? (
          <MatterDetail key={formatMatterKey(key)} file={file} matter={matter} />
        ) : (
          <Screen title={formatStreetLine(file.property)} isLoading={!matters}>
            <EmptyState
              icon={TickCircle}
              tone="good"
              title={t('settledTitle')}
              message={t('settledMessage')}
            />
          </Screen>
        )
      }
    </PropertyFileGate>
  );
}

function MatterDetail({ file, matter }: { file: PropertyFile; matter: Matter }): ReactElement {
  const { t } = useTranslation(['enforcement', 'defects', 'documents']);
  const navigation = useNavigation();
  const { role } = useSession().user;
  const today = useToday();
  const { title, summary, facts, status } = useMatterText(matter);
  const getLetterAction = useMatterLetter(matter);
  const sourceAction = useSourceAction(matter);
  const closeDefect = useCloseDefect();
  const [chosenDeadline, setChosenDeadline] = useState<string>();

  const dueStage = findOwnDueStage(matter, role, today);
  // Only a reminder is sent more than once.
  const stages = listWritableStages(matter, role).filter(
    (stage) => stage === 'reminded' || !findStageStep(matter, stage),
  );
  const [proposedDeadline] = stages.flatMap(
    (stage) => proposeLetterDeadline(matter, stage, today) ?? [],
  );
  const deadline = proposedDeadline && (chosenDeadline ?? proposedDeadline);
  const unit = file.units.find(({ id }) => id === matter.unitId);

  return (
    <Screen
      title={title}
      subtitle={[formatStreetLine(file.property), unit?.label].filter(Boolean).join(', ')}
      actions={
        <IconButton
          icon={Home}
          label={t('documents:actions.openProperty')}
          onPress={() => navigation.navigate('Property', { propertyId: matter.propertyId })}
        />
      }
      avoidsKeyboard={false}
      footer={dueStage && <Button {...getLetterAction(dueStage, deadline)} />}
    >
      <Columns
        left={
          <Section title={t('finding')} action={sourceAction}>
            <Card>
              <StatusPill {...status} />
              <Text variant="bodyStrong">{summary}</Text>
              {facts
                .filter(([, value]) => value)
                .map(([label, value]) => (
                  <Stack key={label} gap="xs">
                    <Text variant="caption" color="secondaryText">
                      {label}
                    </Text>
                    <Text>{value}</Text>
                  </Stack>
                ))}
            </Card>
          </Section>
        }
        right={
          <>
            <StepSection matter={matter} userNames={file.userNames} />
            <Stack>
              {deadline && (
                <DateField
                  label={t('nextDeadline')}
                  value={deadline}
                  error={deadline <= today ? t('errors.deadlineNotInFuture') : undefined}
                  onChange={setChosenDeadline}
                />
              )}
              {stages
                .filter((stage) => stage !== dueStage)
                .map((stage) => (
                  <Button
                    key={stage}
                    isCompact
                    variant="secondary"
                    {...getLetterAction(stage, deadline)}
                  />
                ))}
              {matter.matterType === 'defect' && !matter.closedOn && (
                <Button
                  isCompact
                  variant="secondary"
                  icon={CheckIcon}
                  label={t('defects:close.action')}
                  onPress={() => closeDefect(matter.defect)}
                />
              )}
            </Stack>
          </>
        }
      />
    </Screen>
  );
}
