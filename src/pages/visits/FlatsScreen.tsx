import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import type { ReactElement } from 'react';
import { Banner, Button, GridScreen, IconButton, Screen, useAction } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  hasUnmarkedFlats,
  listPlannedFlats,
  resolveMarkedWork,
  type VisitPlan,
} from '../../domain/visits/visitWork';
import { requiresEvidence } from '../../domain/work/workTargets';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { loadCurrentPlan } from '../../services/visits/visitActions';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { FlatCheckCard } from './FlatCheckCard';
import { useFlatProgressText } from './FlatsRow';
import { useOpenTaskHint } from './useOpenTaskHint';
import { useSaveMarks, useVisitPlan } from './useVisitPlan';

export function FlatsScreen(): ReactElement {
  const { propertyId, appointmentId } = useRouteParams<'Flats'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => {
        const appointment = file.appointments.find(({ id }) => id === appointmentId);
        if (!appointment) return <DeletedRecordScreen />;
        return <PlanLoader file={file} appointment={appointment} />;
      }}
    </PropertyFileGate>
  );
}

function PlanLoader({
  file,
  appointment,
}: {
  file: PropertyFile;
  appointment: EntityRecord<'appointment'>;
}): ReactElement {
  const { t } = useTranslation('visits');
  const plan = useVisitPlan(appointment);
  if (!plan) return <Screen title={t('flats.title')} isLoading />;
  return <FlatChecklist file={file} plan={plan} />;
}

function FlatChecklist({ file, plan }: { file: PropertyFile; plan: VisitPlan }): ReactElement {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const params = useRouteParams<'Flats'>();
  const session = useSession();
  const saveMarks = useSaveMarks(params.appointmentId);
  const getProgressText = useFlatProgressText();
  const getHint = useOpenTaskHint();
  const work = resolveMarkedWork(plan);
  const flatOptions = work.options.filter(({ flatId }) => flatId !== null);
  const hints = work.openTasks.filter(requiresEvidence).map((task) => getHint(plan, work, task));

  const openVisit = useAction(async () => {
    const currentPlan = await loadCurrentPlan(session, plan.appointment);
    const outcome = hasUnmarkedFlats(currentPlan) ? 'partial' : 'done';
    navigation.navigate('Visit', { ...params, outcome }, { pop: true });
  });

  return (
    <GridScreen
      title={t('flats.title')}
      subtitle={getProgressText(work.flats)}
      actions={
        flatOptions.length > 0 && (
          <IconButton
            icon={TaskSquare}
            label={t('flats.markAll')}
            onPress={() =>
              saveMarks(
                listPlannedFlats(plan).map(({ id }) => id),
                true,
              )
            }
          />
        )
      }
      listHeader={hints.map(({ task, ...hint }) => (
        <Banner key={task} {...hint} />
      ))}
      items={work.flats}
      getKey={({ unit }) => unit.id}
      renderItem={(flat) => (
        <FlatCheckCard
          file={file}
          plan={plan}
          flat={flat}
          options={flatOptions.filter(({ flatId }) => flatId === flat.unit.id)}
          onRecordEvidence={hints[0]?.action?.onPress}
        />
      )}
      footer={<Button label={t('visit.title')} icon={ArrowRight} onPress={openVisit} />}
    />
  );
}
