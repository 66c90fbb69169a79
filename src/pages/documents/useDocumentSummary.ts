import ClipboardText from 'iconsax-react-nativejs/dist/cjs/ClipboardText';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Paperclip2 from 'iconsax-react-nativejs/dist/cjs/Paperclip2';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import type { IconComponent, Status } from '../../components';
import { getPaymentStatus, type PaymentStatus } from '../../domain/payments/paymentStatus';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { DocumentRow } from '../../services/documents/documentList';
import type { Tone } from '../../theme';
import { useDocumentDebit } from '../banking/useDocumentDebit';

interface DocumentSummary {
  title: string;
  number: string | null;
  recipientName: string | null;
  icon: IconComponent;
  status: Status | null;
}

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  draft: 'neutral',
  cancellation: 'neutral',
  cancelled: 'neutral',
  paidCash: 'good',
  paid: 'good',
  overpaid: 'warning',
  nothingDue: 'neutral',
  partlyPaid: 'warning',
  unpaid: 'warning',
  overdue: 'bad',
};

export function useDocumentSummary(row: DocumentRow): DocumentSummary {
  const { t } = useTranslation('documents');
  const { getValueLabel } = useRecordLabels();
  const today = useToday();
  const debitStatus = useDocumentDebit(row);

  switch (row.entity) {
    case 'invoice': {
      const paymentStatus = getPaymentStatus(row.record, row.isCancelled, today);
      return {
        title: t(row.record.cancelsInvoiceId ? 'kinds.cancellation' : 'kinds.invoice'),
        number: row.record.number,
        recipientName: row.record.recipient?.name ?? null,
        icon: ReceiptText,
        status: debitStatus ?? {
          label: t(`payment.${paymentStatus}`),
          tone: PAYMENT_TONES[paymentStatus],
        },
      };
    }
    case 'formDoc': {
      const isDraft = row.record.status === 'draft';
      return {
        title: getValueLabel('formTemplate', row.record.template),
        number: null,
        recipientName: row.record.recipient?.name ?? null,
        icon: ClipboardText,
        status: debitStatus ?? {
          label: getValueLabel('formStatus', isDraft ? 'draft' : 'signed'),
          tone: isDraft ? 'neutral' : 'good',
        },
      };
    }
    case 'document':
      return {
        title: row.record.title,
        number: null,
        recipientName: null,
        icon: row.record.kind === 'other' ? Paperclip2 : DocumentText,
        status: row.record.signatureId
          ? { label: getValueLabel('formStatus', 'signed'), tone: 'good' }
          : null,
      };
  }
}
