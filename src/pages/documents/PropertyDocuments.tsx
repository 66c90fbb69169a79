import { useNavigation } from '@react-navigation/native';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import ClipboardText from 'iconsax-react-nativejs/dist/cjs/ClipboardText';
import ClipboardTick from 'iconsax-react-nativejs/dist/cjs/ClipboardTick';
import Paperclip2 from 'iconsax-react-nativejs/dist/cjs/Paperclip2';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, LoadingState, Section, useActionSheet } from '../../components';
import { FORM_TEMPLATE_NAMES } from '../../domain/forms/formTemplates';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { searchDocuments } from '../../services/documents/documentList';
import { DocumentCard } from './DocumentCard';
import { useAttachPdf } from './useAttachPdf';
import { useOpenDocument } from './useOpenDocument';

interface PropertyDocumentsProps {
  propertyId: string;
  appointmentId?: string;
}

const PAGE_SIZE = 8;
const TEMPLATE_ICONS = {
  sepaMandate: Bank,
  workOrder: ClipboardTick,
  standardForm: ClipboardText,
  privacyReceipt: ShieldTick,
};

/** The documents section of a house file. */
export function PropertyDocuments({
  propertyId,
  appointmentId,
}: PropertyDocumentsProps): ReactElement {
  const { t } = useTranslation(['documents', 'forms']);
  const { getValueLabel } = useRecordLabels();
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const openDocument = useOpenDocument();
  const [pickPdf] = useAttachPdf(propertyId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = useRetainedLocalQuery(searchDocuments, {
    filter: 'all',
    propertyId,
    limit: visibleCount + 1,
    today: useToday(),
  });

  function chooseTemplate(): Promise<void> {
    return chooseAction({
      title: t('forms:chooseTemplate'),
      actions: FORM_TEMPLATE_NAMES.map((template) => ({
        label: getValueLabel('formTemplate', template),
        icon: TEMPLATE_ICONS[template],
        onPress: () => navigation.navigate('FormEditor', { propertyId, appointmentId, template }),
      })),
    });
  }

  return (
    <Section
      title={t('title')}
      action={{ label: t('actions.attachPdf'), icon: Paperclip2, onPress: pickPdf }}
      hint={rows?.length === 0 ? t('list.emptyHouseFile') : undefined}
    >
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('actions.newInvoice')}
          icon={ReceiptText}
          onPress={() => navigation.navigate('InvoiceEditor', { propertyId, appointmentId })}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('actions.newForm')}
          icon={ClipboardText}
          onPress={chooseTemplate}
        />
      </ButtonRow>
      {!rows && <LoadingState />}
      {rows?.slice(0, visibleCount).map((row) => (
        <DocumentCard key={row.record.id} row={row} isInHouseFile onOpen={openDocument} />
      ))}
      {rows && rows.length > visibleCount && (
        <Button
          isCompact
          variant="plain"
          label={t('list.showMore')}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Section>
  );
}
