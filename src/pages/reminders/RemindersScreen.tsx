import { useNavigation } from '@react-navigation/native';
import MoneyTime from 'iconsax-react-nativejs/dist/cjs/MoneyTime';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactElement } from 'react';
import { Button, EmptyState, FocusedQueries } from '../../components';
import { listReminderRows, type ReminderRow } from '../../database/queries/overdueInvoices';
import { groupItems } from '../../domain/collections/groupItems';
import { REMINDER_STAGES } from '../../domain/entities/reminder';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { buildReminderRequests } from '../../services/reminders/reminders';
import { RunListScreen } from '../letterRuns/RunListScreen';
import { useStartRun, useUnfinishedRunText } from '../letterRuns/useLetterRun';
import { StepCard } from '../monthEnd/StepCard';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { useReminderCard } from './useReminderCard';

const SELECTION_RULES: SelectionRules<ReminderRow> = {
  getKey: ({ invoice }) => invoice.id,
  isSelectable: ({ dueStage, lacksAuthority }) => dueStage !== null && !lacksAuthority,
  isPreselected: ({ caution }) => caution === null,
};

export function RemindersStep(): ReactElement {
  const { t } = useTranslation(['reminders', 'letterRuns']);
  const { navigate } = useNavigation();
  const dueRows = useLocalQuery(listReminderRows, useToday())?.filter(({ dueStage }) => dueStage);
  const dueText = dueRows && (dueRows.length > 0 ? t('due', { count: dueRows.length }) : null);
  return (
    <StepCard
      icon={MoneyTime}
      title={t('letterRuns:reminders.title')}
      detail={t('stepDetail')}
      pendingText={useUnfinishedRunText('reminders') ?? dueText}
      onPress={() => navigate('Reminders')}
    />
  );
}

export function RemindersScreen(): ReactElement {
  return (
    <FocusedQueries>
      <ReminderList />
    </FocusedQueries>
  );
}

function ReminderList(): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatMoney } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const describeRow = useReminderCard();
  const [startRun, isStarting] = useStartRun('reminders');
  const selection = useSelection(useLocalQuery(listReminderRows, useToday()), SELECTION_RULES);
  const { selectedItems } = selection;
  const count = selectedItems.length;

  function sendSelectedReminders(): Promise<void> {
    const requests = buildReminderRequests(selectedItems);
    const requestsByStage = groupItems(requests, ({ stage }) => stage);
    const stageLines = REMINDER_STAGES.filter((stage) => requestsByStage.has(stage)).map(
      (stage) => `${requestsByStage.get(stage)?.length} × ${getValueLabel('reminderStage', stage)}`,
    );
    return startRun(requests, [...stageLines, '', t('sendMessage')].join('\n'));
  }

  return (
    <RunListScreen
      kind="reminders"
      selection={selection}
      total={formatMoney(sumAmounts(selectedItems.map(({ amount }) => amount)))}
      describeItem={describeRow}
      empty={<EmptyState icon={MoneyTime} title={t('emptyTitle')} message={t('emptyMessage')} />}
      footer={
        count > 0 && (
          <Button
            label={t('send', { count })}
            icon={Send2}
            isBusy={isStarting}
            onPress={sendSelectedReminders}
          />
        )
      }
    />
  );
}
