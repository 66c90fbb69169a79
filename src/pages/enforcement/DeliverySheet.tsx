import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, ChipChoice, DateField, Sheet, useBusyAction, useToast } from '../../components';
import type { Delivery } from '../../domain/enforcement/steps';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

interface DeliverySheetProps {
  title: string;
  earliestDate: string;
  /** The deadline that the user has entered for the letter. */
  deadline?: string | null;
  onSave(delivery: Delivery): Promise<void>;
  onClose(): void;
  /** Further fields, above those of the delivery. */
  children?: ReactNode;
}

/** Asks how and when a letter went out. */
export function DeliverySheet({
  title,
  earliestDate,
  deadline,
  onSave,
  onClose,
  children,
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation(['enforcement', 'common']);
  const { formatDate } = useFormat();
  const { getFieldLabel, getOptions } = useRecordLabels();
  const { showToast } = useToast();
  const today = useToday();
  const [channel, setChannel] = useState<Delivery['channel']>('post');
  const [date, setDate] = useState(today);

  function findDateError(): string | undefined {
    if (date > today) return t('common:validation.futureDate');
    if (deadline && date > deadline) return t('delivery.afterDeadline');
    return date < earliestDate
      ? t('delivery.tooEarly', { date: formatDate(earliestDate) })
      : undefined;
  }

  const [saveDelivery, isSaving] = useBusyAction(async () => {
    if (findDateError()) return;
    await onSave({ channel, date });
    onClose();
    showToast(t('common:saved'));
  });

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common:save')} isBusy={isSaving} onPress={saveDelivery} />}
    >
      {children}
      <ChipChoice<Delivery['channel']>
        label={getFieldLabel('enforcementStep', 'channel')}
        options={getOptions('enforcementStepChannel')}
        value={channel}
        onChange={setChannel}
      />
      <DateField
        label={t('delivery.date')}
        value={date}
        error={findDateError()}
        onChange={setDate}
      />
    </Sheet>
  );
}
