import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useState, type ReactElement } from 'react';
import {
  CheckIcon,
  ChipChoice,
  DateField,
  MenuRow,
  MenuSection,
  useActionSheet,
  type Action,
} from '../../components';
import { listPermittedStages, type Matter } from '../../domain/enforcement/matter';
import type { Step } from '../../domain/enforcement/steps';
import type { EnforcementStage } from '../../domain/entities/enforcementStep';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { recordOutsideLetter } from '../../services/enforcement/enforcementSteps';
import { DeliverySheet } from './DeliverySheet';
import { STAGE_ICONS } from './useMatterLetter';
import { useVoidSteps } from './useVoidSteps';

interface StepSectionProps {
  matter: Matter;
  userNames: Partial<Record<string, string>>;
}

/** What has gone out in a matter, oldest first. */
export function StepSection({ matter, userNames }: StepSectionProps): ReactElement {
  const { t } = useTranslation(['enforcement', 'defects', 'documents']);
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const getVoidAction = useVoidSteps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stages = listPermittedStages(matter, useSession().user.role);
  const { steps, queuedSteps, closedOn } = matter;
  const getLabel = ({ stage }: Step): string => getValueLabel('enforcementStepStage', stage);

  function getOpenAction({ documentId: recordId }: Step): Action | undefined {
    if (!recordId) return undefined;
    const onPress = (): void =>
      navigation.navigate('DocumentViewer', { entity: 'document', recordId });
    return { icon: DocumentText, label: t('openLetter'), onPress };
  }

  function renderStep(step: Step): ReactElement {
    const actions = [getOpenAction(step), getVoidAction([step])].flatMap((action) => action ?? []);
    return (
      <MenuRow
        key={step.id}
        icon={STAGE_ICONS[step.stage]}
        label={getLabel(step)}
        value={formatDate(step.date)}
        detail={joinDetails([
          getValueLabel('enforcementStepChannel', step.channel),
          userNames[step.userId],
          step.deadline && t('deadlineUntil', { date: formatDate(step.deadline) }),
        ])}
        onPress={
          actions.length > 0 ? () => chooseAction({ title: getLabel(step), actions }) : undefined
        }
      />
    );
  }

  const addAction = {
    icon: Add,
    label: t('outsideLetter.action'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <MenuSection title={t('steps')} action={stages.length > 0 ? addAction : undefined}>
        {steps.length + queuedSteps.length === 0 && <MenuRow label={t('noSteps')} />}
        {steps.map(renderStep)}
        {queuedSteps.map((step) => (
          <MenuRow
            key={step.id}
            icon={STAGE_ICONS[step.stage]}
            tone="warning"
            label={t('documents:delivery.queued')}
            detail={t(`actions.${step.stage}`)}
            onPress={getOpenAction(step)?.onPress}
          />
        ))}
        {closedOn && (
          <MenuRow
            icon={CheckIcon}
            tone="good"
            label={t('defects:states.fixed')}
            value={formatDate(closedOn)}
          />
        )}
      </MenuSection>
      {isSheetOpen && (
        <OutsideLetterSheet matter={matter} stages={stages} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface OutsideLetterSheetProps {
  matter: Matter;
  stages: EnforcementStage[];
  onClose(): void;
}

function OutsideLetterSheet({ matter, stages, onClose }: OutsideLetterSheetProps): ReactElement {
  const { t } = useTranslation(['enforcement', 'common']);
  const { getFieldLabel, getOptions } = useRecordLabels();
  const session = useSession();
  const firstOpenStage = stages.find((stage) => !matter.steps.some((step) => step.stage === stage));
  const [stage, setStage] = useState(firstOpenStage ?? stages[0] ?? 'reported');
  const [chosenDeadline, setChosenDeadline] = useState<string | null>(null);
  const deadline = stage === 'reported' ? null : chosenDeadline;

  return (
    <DeliverySheet
      title={t('outsideLetter.title')}
      earliestDate={matter.date}
      deadline={deadline}
      onSave={(delivery) => recordOutsideLetter(session, matter, { stage, deadline }, delivery)}
      onClose={onClose}
    >
      <ChipChoice<EnforcementStage>
        label={getFieldLabel('enforcementStep', 'stage')}
        options={getOptions('enforcementStepStage', stages)}
        value={stage}
        onChange={setStage}
      />
      {stage !== 'reported' && (
        <DateField
          label={t('letterDeadline')}
          placeholder={t('common:notSet')}
          value={deadline}
          onChange={setChosenDeadline}
          onClear={() => setChosenDeadline(null)}
        />
      )}
    </DeliverySheet>
  );
}
