import { StackActions, useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import MoneyTime from 'iconsax-react-nativejs/dist/cjs/MoneyTime';
import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useTranslation } from 'react-i18next';
import { useConfirm, useConfirmDeletion, type SheetAction } from '../../components';
import { findCancellation } from '../../database/queries/invoices';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { DocumentRow } from '../../services/documents/documentList';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { deleteDocument } from '../../services/documents/manageDocuments';
import {
  cancelInvoice,
  correctInvoice,
  savePaymentDate,
} from '../../services/invoices/issueInvoice';

interface ActionHandlers {
  onRename(): void;
  onDeleted(): void;
}

/** What the user may do with a document besides printing and sending it. */
export function useDocumentActions(
  row: DocumentRow,
  { onRename, onDeleted }: ActionHandlers,
): SheetAction[] {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const invoiceActions = useInvoiceActions(row.entity === 'invoice' ? row.record : null);
  const { id, propertyId, signatureId } = row.record;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('viewer.deleteTitle'),
      message: t('viewer.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteDocument(session, { entity: row.entity, recordId: id });
    onDeleted();
  }

  const actions: SheetAction[] = [];
  if (propertyId) {
    actions.push({
      label: t('actions.openProperty'),
      icon: Home,
      onPress: () => navigation.navigate('Property', { propertyId }),
    });
  }
  if (row.entity === 'document' && !signatureId && (propertyId || session.user.role === 'master')) {
    actions.push(
      { label: t('actions.rename'), icon: Edit2, onPress: onRename },
      { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: requestDeletion },
    );
  }
  return [...actions, ...invoiceActions];
}

function useInvoiceActions(invoice: EntityRecord<'invoice'> | null): SheetAction[] {
  const { t } = useTranslation('documents');
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const cancellation = useLocalQuery(findCancellation, invoice?.id ?? '');
  if (!invoice || cancellation === undefined) return [];
  const { id, propertyId, cancelsInvoiceId, paidCash, paidOn } = invoice;

  function openInvoice(recordId: string): void {
    navigation.dispatch(StackActions.push('DocumentViewer', { entity: 'invoice', recordId }));
  }

  async function confirmCorrection(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('viewer.correctTitle'),
      message: t('viewer.correctMessage'),
      confirmLabel: t('actions.correct'),
      cancelLabel: t('viewer.keepInvoice'),
    });
    if (!isConfirmed) return;
    const draft = await writeDocuments(session, (transaction) => correctInvoice(transaction, id));
    navigation.navigate('InvoiceEditor', { propertyId, invoiceId: draft.id });
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('viewer.cancelTitle'),
      message: t('viewer.cancelMessage'),
      confirmLabel: t('actions.cancelInvoice'),
      cancelLabel: t('viewer.keepInvoice'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const copy = await writeDocuments(session, (transaction) => cancelInvoice(transaction, id));
    openInvoice(copy.id);
  }

  if (cancelsInvoiceId) {
    return [
      {
        label: t('actions.openOriginal'),
        icon: ReceiptText,
        onPress: () => openInvoice(cancelsInvoiceId),
      },
    ];
  }
  if (cancellation) {
    return [
      {
        label: t('actions.openCancellation'),
        icon: ReceiptMinus,
        onPress: () => openInvoice(cancellation.id),
      },
    ];
  }
  const paymentAction = {
    label: t(paidOn ? 'actions.markUnpaid' : 'actions.markPaid'),
    icon: paidOn ? MoneyTime : MoneyTick,
    onPress: () => savePaymentDate(session, id, paidOn ? null : today),
  };
  return [
    ...(paidCash ? [] : [paymentAction]),
    { label: t('actions.correct'), icon: Edit2, onPress: confirmCorrection },
    {
      label: t('actions.cancelInvoice'),
      icon: ReceiptMinus,
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];
}
