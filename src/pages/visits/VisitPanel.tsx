import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, type ReactElement } from 'react';
import {
  Banner,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useAction,
  useIsNarrow,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { VisitOutcome } from '../../domain/entities/visit';
import { isStatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import { isPartlyMarked, resolveMarkedWork, type VisitPlan } from '../../domain/visits/visitWork';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { loadCurrentPlan } from '../../services/visits/visitActions';
import { createStyles, radii, spacing, TONE_COLORS } from '../../theme';
import { ENTRY_STYLES } from '../calendar/useEntryLabels';
import { BeginCheckButton } from '../statutoryChecks/BeginCheckButton';
import { FireplaceChecklist } from './FireplaceChecklist';
import { FlatsRow } from './FlatsRow';

const OUTCOME_ORDER = ['noAccess', 'partial', 'done'] as const;

interface VisitPanelProps {
  plan: VisitPlan;
  file: PropertyFile;
}

/** The ways to finish an open appointment other than as planned. */
export const VisitPanel = memo(function VisitPanel({
  plan,
  file: { visits, installations },
}: VisitPanelProps): ReactElement {
  const { t } = useTranslation('visits');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const { appointment } = plan;
  const work = resolveMarkedWork(plan);
  const failedAttemptCount = countFailedAttempts(visits);

  const openVisit = useAction(async (chosenOutcome: VisitOutcome) => {
    const isPartial =
      chosenOutcome === 'done' && isPartlyMarked(await loadCurrentPlan(session, appointment));
    navigation.navigate('Visit', {
      propertyId: appointment.propertyId,
      appointmentId: appointment.id,
      outcome: isPartial ? 'partial' : chosenOutcome,
    });
  });

  return (
    <Stack>
      {failedAttemptCount > 0 && (
        <Banner tone="warning" message={t('failedAttempts', { count: failedAttemptCount })} />
      )}
      {work.openTasks.filter(isStatutoryTask).map((task) => (
        <BeginCheckButton key={task} appointment={appointment} kind={task} />
      ))}
      <FlatsRow appointment={appointment} flats={work.flats} />
      {plan.flats.length === 0 && (
        <FireplaceChecklist
          appointmentId={appointment.id}
          installations={installations}
          options={work.options}
        />
      )}
      <Row align="stretch">
        {OUTCOME_ORDER.map((outcome) => {
          const { icon, tone } = ENTRY_STYLES[outcome];
          const isDone = outcome === 'done';
          return (
            <Touchable key={outcome} onPress={() => openVisit(outcome)} style={styles.action}>
              <Icon icon={isDone ? Edit2 : icon} color={TONE_COLORS[tone].graphic} />
              <Text variant={isNarrow ? 'small' : 'caption'} align="center">
                {isDone ? t('signAndFinish') : getValueLabel('visitOutcome', outcome)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
});

const useStyles = createStyles(({ colors }) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
