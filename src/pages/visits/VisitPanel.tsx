import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, Row, Stack, Text, Touchable, useIsNarrow } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitOutcome } from '../../domain/entities/visit';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { createStyles, radii, spacing, TONE_COLORS } from '../../theme';
import { ENTRY_STYLES } from '../calendar/useEntryLabels';
import { FlatsRow } from './FlatsRow';
import { useFlatWork } from './useFlatWork';

const OUTCOME_ORDER = ['noAccess', 'partial', 'done'] as const;

interface VisitPanelProps {
  appointment: EntityRecord<'appointment'>;
  visits: readonly EntityRecord<'visit'>[];
}

/** The ways to finish an open appointment other than as planned. */
export const VisitPanel = memo(function VisitPanel({
  appointment,
  visits,
}: VisitPanelProps): ReactElement {
  const { t } = useTranslation('visits');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { getValueLabel } = useRecordLabels();
  const flatWork = useFlatWork(appointment.id);
  const failedAttemptCount = countFailedAttempts(visits);

  function openVisit(chosenOutcome: VisitOutcome): void {
    const outcome = chosenOutcome === 'done' && flatWork?.isPartlyDone ? 'partial' : chosenOutcome;
    navigation.navigate('Visit', {
      propertyId: appointment.propertyId,
      appointmentId: appointment.id,
      outcome,
    });
  }

  return (
    <Stack>
      {failedAttemptCount > 0 && (
        <Banner tone="warning" message={t('failedAttempts', { count: failedAttemptCount })} />
      )}
      <FlatsRow appointment={appointment} />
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
