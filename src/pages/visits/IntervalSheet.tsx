import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChoiceField,
  DateField,
  MenuRow,
  Sheet,
  useAction,
  useConfirm,
} from '../../components';
import { findSchedule } from '../../domain/decrees/decreeSchedule';
import type { RecurringTask } from '../../domain/dueWork/dueWorkFields';
import { suggestIntervalMonths } from '../../domain/dueWork/intervals';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { WorkEntry } from '../../domain/work/workEntries';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { updateInstallation } from '../../services/installations/installations';
import { addTypedEntry, takeBackEntry } from '../../services/work/workEntries';
import { useDecreeText } from '../decrees/useDecreeText';
import { useIntervalText } from './useIntervalText';
import { WorkHistory } from './WorkHistory';

const OFFERED_MONTHS = [2, 3, 4, 6, 12, 24, 36, 42, 48, 60, null];
const SUGGESTED = 'suggested';

interface IntervalSheetProps {
  fireplace: EntityRecord<'installation'>;
  task: RecurringTask;
  onClose(): void;
}

/** Saves each change at once. */
export function IntervalSheet({ fireplace, task, onClose }: IntervalSheetProps): ReactElement {
  const { t } = useTranslation(['visits', 'common', 'decrees']);
  const navigation = useNavigation();
  const session = useSession();
  const { getTaskLabel } = useRecordLabels();
  const confirm = useConfirm();
  const { formatDate } = useFormat();
  const getIntervalText = useIntervalText();
  const { formatAnnualPeriods } = useDecreeText();
  const today = useToday();
  const [futureDate, setFutureDate] = useState<string | null>(null);
  const schedule = findSchedule(fireplace, task);
  const isMaster = session.user.role === 'master';
  const canChangeDates = isMaster || task !== 'survey';
  const override = fireplace.intervalOverrides.find((candidate) => candidate.task === task);
  const suggestion = getIntervalText(suggestIntervalMonths(fireplace, task));

  const saveChanges = useAction((changes: Partial<EntityValues<'installation'>>) =>
    updateInstallation(session, fireplace, changes),
  );

  const addDate = useAction(async (date: string) => {
    setFutureDate(date > today ? date : null);
    if (date <= today) await addTypedEntry(session, fireplace, task, date);
  });
  const requestVoid = useAction(async (entry: WorkEntry) => {
    onClose();
    const isConfirmed = await confirm({
      title: t('dueWork.takeBackTitle', { date: formatDate(entry.date) }),
      message: t('dueWork.takeBackMessage'),
      confirmLabel: t('dueWork.takeBackConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await takeBackEntry(session, entry);
  });

  function openDecree(): void {
    onClose();
    navigation.navigate('Decree', { propertyId: fireplace.propertyId });
  }

  function changeInterval(choice: string): unknown {
    const months = OFFERED_MONTHS.find((candidate) => String(candidate) === choice);
    const otherOverrides = fireplace.intervalOverrides.filter(
      (candidate) => candidate !== override,
    );
    return saveChanges({
      intervalOverrides:
        months === undefined ? otherOverrides : [...otherOverrides, { task, months }],
    });
  }

  return (
    <Sheet
      isVisible
      title={getTaskLabel(task)}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <DateField
        label={t('dueWork.lastDone')}
        value={futureDate ?? fireplace[`${task}DoneOn`]}
        error={futureDate ? t('common:validation.futureDate') : undefined}
        isDisabled={!canChangeDates}
        onChange={addDate}
      />
      {schedule ? (
        <MenuRow
          label={t('decrees:title')}
          detail={formatAnnualPeriods(schedule.periods)}
          onPress={openDecree}
        />
      ) : (
        <ChoiceField
          label={t('dueWork.interval')}
          hint={isMaster ? undefined : t('dueWork.masterOnly')}
          isDisabled={!isMaster}
          options={[
            { value: SUGGESTED, label: t('dueWork.suggested', { interval: suggestion }) },
            ...OFFERED_MONTHS.map((months) => ({
              value: String(months),
              label: getIntervalText(months),
            })),
          ]}
          value={override ? String(override.months) : SUGGESTED}
          onChange={changeInterval}
        />
      )}
      <WorkHistory
        fireplace={fireplace}
        task={task}
        onVoid={canChangeDates ? requestVoid : undefined}
      />
    </Sheet>
  );
}
