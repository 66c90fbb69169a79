import { useNavigation } from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import { Icon, IconButton, useActionSheet, useConfirm, type SheetAction } from '../../components';
import type { ReminderRow } from '../../database/queries/overdueInvoices';
import type { Reminder } from '../../domain/reminders/reminderRecords';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { createReport } from '../../services/documents/storeReport';
import { buildLetterRequest, voidReminder } from '../../services/reminders/reminders';
import { UndoIcon } from '../drawing/toolIcons';
import { CardWarning } from '../monthEnd/CardWarning';
import type { SelectionCard } from '../monthEnd/SelectionScreen';

/** Returns a function that describes an overdue invoice's card, with its menu. */
export function useReminderCard(): (row: ReminderRow) => SelectionCard {
  const { t } = useTranslation(['reminders', 'letterRuns', 'invoices', 'payments']);
  const { formatDate, formatMoney } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { navigate } = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const chooseAction = useActionSheet();

  async function openLetter(reminder: Reminder): Promise<void> {
    const { id } = await createReport(session, buildLetterRequest(reminder));
    navigate('DocumentViewer', { entity: 'document', recordId: id });
  }

  async function requestVoid({ id, stage, feeInvoiceId }: Reminder): Promise<void> {
    const isConfirmed = await confirm({
      title: t('voidQuestion'),
      message: t(stage === 'statutory' && feeInvoiceId ? 'voidFeeMessage' : 'voidMessage'),
      confirmLabel: t('payments:voidConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await writeDocuments(session, (transaction) => voidReminder(transaction, id));
  }

  function openMenu({ invoice, lastReminder }: ReminderRow): Promise<void> {
    const { id: invoiceId, propertyId, number, propertyAddress } = invoice;
    const actions: SheetAction[] = [
      {
        label: t('openInvoice'),
        icon: ReceiptText,
        onPress: () => navigate('DocumentViewer', { entity: 'invoice', recordId: invoiceId }),
      },
      {
        label: t('invoices:markPaid'),
        icon: MoneyTick,
        onPress: () => navigate('PaymentEditor', { propertyId, invoiceId }),
      },
    ];
    if (lastReminder) {
      actions.push(
        { label: t('openLetter'), icon: DocumentText, onPress: () => openLetter(lastReminder) },
        {
          label: t('void'),
          icon: UndoIcon,
          isDestructive: true,
          onPress: () => requestVoid(lastReminder),
        },
      );
    }
    return chooseAction({
      title: t('payments:invoice', { number }),
      message: propertyAddress ?? undefined,
      actions,
    });
  }

  function describeHistory({ invoice, lastReminder }: ReminderRow): string | null {
    if (!lastReminder) return invoice.dueOn && t('dueSince', { date: formatDate(invoice.dueOn) });
    const { stage, date } = lastReminder;
    return t('lastStage', { stage: getValueLabel('reminderStage', stage), date: formatDate(date) });
  }

  return (row) => {
    const { invoice, amount, dueStage, nextStage, nextStageOn, caution, lacksAuthority } = row;
    const outlook = nextStage
      ? t('nextStageOn', { date: formatDate(nextStageOn) })
      : t('noStageLeft');
    const warnings = [
      lacksAuthority && t('authorityMissing'),
      dueStage && caution && t(`cautions.${caution}`),
    ];
    return {
      caption: formatMoney(amount),
      status: dueStage && { label: getValueLabel('reminderStage', dueStage) },
      title: invoice.recipient?.name || String(invoice.number),
      detail: [invoice.number, describeHistory(row), !dueStage && outlook]
        .filter(Boolean)
        .join('\n'),
      leading: <Icon icon={Clock} size={24} color="secondaryText" />,
      children: <CardWarning lines={warnings} />,
      trailing: (
        <IconButton
          variant="neutral"
          icon={More}
          label={t('letterRuns:moreFor', { name: invoice.number })}
          onPress={() => openMenu(row)}
        />
      ),
      onPress: () => (lacksAuthority ? navigate('Authority') : openMenu(row)),
    };
  };
}
