import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { Banner, Button, Card, PeriodFields, Section, useFormField } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { getPeriodSpan } from '../../domain/calendar/timeSpan';
import { addDays, toLocalDate } from '../../domain/dates/calendarDate';
import type { Period } from '../../domain/dates/period';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

/** Edits the form's `leavePeriods`. The newest entry stands first. */
export function LeaveSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { getFieldLabel } = useRecordLabels();
  const { value: periods, onChange } = useFormField<Period[]>('leavePeriods');
  const tomorrow = addDays(useToday(), 1);

  return (
    <Section
      title={getFieldLabel('workingTime', 'leavePeriods')}
      hint={periods.length === 0 ? t('workingTime.noLeave') : undefined}
      action={{
        label: t('common:add'),
        icon: Add,
        onPress: () => onChange([{ firstDate: tomorrow, lastDate: tomorrow }, ...periods]),
      }}
    >
      {periods.map((period, index) => (
        <LeaveCard
          key={periods.length - index}
          userId={userId}
          period={period}
          onChange={(changed) =>
            onChange(periods.map((other) => (other === period ? changed : other)))
          }
          onRemove={() => onChange(periods.filter((other) => other !== period))}
        />
      ))}
    </Section>
  );
}

interface LeaveCardProps {
  userId: string;
  period: Period;
  onChange(period: Period): void;
  onRemove(): void;
}

function LeaveCard({ userId, period, onChange, onRemove }: LeaveCardProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { navigate } = useNavigation();
  const entries = useLocalQuery(listCalendarEntries, userId, getPeriodSpan(period)) ?? [];
  const plannedEntries = entries.filter(({ status }) => status === 'planned');
  const [firstEntry] = plannedEntries;

  return (
    <Card>
      <PeriodFields period={period} onChange={onChange} />
      {firstEntry && (
        <Banner
          tone="warning"
          message={t('workingTime.plannedInLeave', { count: plannedEntries.length })}
          onPress={() => navigate('HandOver', { userId, date: toLocalDate(firstEntry.start) })}
        />
      )}
      <Button
        isCompact
        variant="plain"
        icon={Trash}
        label={t('common:remove')}
        onPress={onRemove}
      />
    </Card>
  );
}
