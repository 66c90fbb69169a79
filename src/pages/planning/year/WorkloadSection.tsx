import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard, ProgressBar, Section, useTwoColumnWidth } from '../../../components';
import type { UserWorkload } from '../../../domain/planning/yearOverview';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing, useTheme } from '../../../theme';

const MIN_CARD_WIDTH = 240;

interface WorkloadSectionProps {
  workloads: readonly UserWorkload[];
  isCurrentMonth: boolean;
}

/** Each user's hours against their working time. An employee sees only their own. */
export function WorkloadSection({ workloads, isCurrentMonth }: WorkloadSectionProps): ReactElement {
  const { t } = useTranslation('planning');
  const { navigate } = useNavigation();
  const { formatNumber } = useFormat();
  const { user } = useSession();
  const { scale } = useTheme();
  const flexBasis = useTwoColumnWidth() === null ? '100%' : MIN_CARD_WIDTH * scale;
  const isMaster = user.role === 'master';
  const formatHours = (minutes: number): string => formatNumber(Math.ceil(minutes / 60));

  function renderCard(workload: UserWorkload): ReactElement {
    const { userId, name, workingMinutes, bookedMinutes, dueMinutes } = workload;
    const neededMinutes = bookedMinutes + dueMinutes;
    const isOverloaded = neededMinutes > workingMinutes;
    const hoursText = t('year.hoursOfWorkingTime', {
      hours: formatHours(neededMinutes),
      workingHours: formatHours(workingMinutes),
    });
    return (
      <View key={userId} style={[styles.card, { flexBasis }]}>
        <ListCard
          title={name}
          detail={joinDetails([
            hoursText,
            dueMinutes > 0 && t('year.unplannedHours', { hours: formatHours(dueMinutes) }),
          ])}
          status={isOverloaded ? { label: t('year.overloaded'), tone: 'bad' } : null}
          onPress={isMaster ? () => navigate('WorkingTime', { userId }) : undefined}
        >
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              progress={neededMinutes / workingMinutes}
              label={hoursText}
              tone={isOverloaded ? 'bad' : 'accent'}
            />
          </View>
        </ListCard>
      </View>
    );
  }

  return (
    <Section title={t(isCurrentMonth ? 'year.hoursFromToday' : 'year.hours')}>
      <View style={styles.cards}>
        {workloads.filter(({ userId }) => isMaster || userId === user.id).map(renderCard)}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1 },
  bar: { paddingTop: spacing.xs },
});
