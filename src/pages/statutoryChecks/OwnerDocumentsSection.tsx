import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import type { ReactElement } from 'react';
import { CheckRow, IconButton, MenuRow, MenuSection, Text } from '../../components';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import type { DocumentReference } from '../../domain/entities/email';
import type { CheckFile, OwnerFile } from '../../domain/statutoryChecks/checkFile';
import { planDocuments, type DocumentChoice } from '../../domain/statutoryChecks/documentPlan';
import { getFirstPartId } from '../../domain/statutoryChecks/surveyHistory';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from '../decrees/useDecreeText';
import { CheckItem } from './CheckItem';
import { useFeeText } from './useFeeText';

interface OwnerDocumentsSectionProps {
  checkFile: CheckFile;
  owner: OwnerFile;
  flatLabel: string | undefined;
  choice: DocumentChoice;
  onChoose(changes: DocumentChoice): void;
  onEditFee(): void;
}

/** One owner's certificate, decree and fee invoice: those that exist, and those to be issued. */
export function OwnerDocumentsSection({
  checkFile,
  owner,
  flatLabel,
  choice,
  onChoose,
  onEditFee,
}: OwnerDocumentsSectionProps): ReactElement {
  const { t } = useTranslation('statutoryChecks', { keyPrefix: 'documents' });
  const { navigate } = useNavigation();
  const { role } = useSession().user;
  const { formatDate, formatMoney } = useFormat();
  const { formatAnnualPeriods } = useDecreeText();
  const { getTaskLabel } = useRecordLabels();
  const describeFee = useFeeText(owner.feeTable);
  const { unitId, lastPart, addressee, certificate, decree, decreeLetter, decreeProposal } = owner;
  const plan = planDocuments(checkFile, owner, role, choice);
  const openDocument = (entity: DocumentReference['entity'], recordId: string): void =>
    navigate('DocumentViewer', { entity, recordId });

  function describeRows(rows: readonly DecreeRow[]): string {
    const lines = rows.map(
      ({ task, periods }) => `${getTaskLabel(task)}: ${formatAnnualPeriods(periods)}`,
    );
    return [...new Set(lines)].join('\n');
  }

  function editDecree(): void {
    const { propertyId, kind } = lastPart;
    const origin = kind === 'acceptance' ? kind : 'survey';
    navigate('DecreeEditor', { propertyId, unitId, origin, sourceId: getFirstPartId(lastPart) });
  }

  return (
    <MenuSection
      title={joinDetails([
        addressee ? t('addressedTo', { name: addressee.name }) : t('title'),
        flatLabel,
      ])}
      hint={addressee ? (addressee.email ?? t('noEmail')) : undefined}
    >
      {certificate && !plan.issuesCertificate ? (
        <MenuRow
          icon={DocumentText}
          tone="good"
          label={t('certificate')}
          onPress={() => openDocument('document', certificate.id)}
        />
      ) : (
        <MenuRow icon={DocumentText} label={t('certificate')} detail={t('notIssued')} />
      )}
      {decree && (
        <MenuRow
          icon={DocumentText}
          tone="good"
          label={t('decree')}
          value={formatDate(decree.issuedOn)}
          onPress={decreeLetter ? () => openDocument('document', decreeLetter.id) : undefined}
        />
      )}
      {decreeProposal && role !== 'master' && (
        <MenuRow icon={DocumentText} tone="neutral" label={t('decree')} detail={t('byMaster')} />
      )}
      {decreeProposal && role === 'master' && (
        <CheckItem
          label={t('decree')}
          value={plan.issuesDecree}
          onChange={(issuesDecree) => onChoose({ issuesDecree })}
          trailing={<IconButton icon={Edit2} label={t('editDecree')} onPress={editDecree} />}
        >
          <Text variant="detail" color="secondaryText">
            {describeRows(decreeProposal.decreeRows)}
          </Text>
        </CheckItem>
      )}
      {plan.issuesDecree && addressee && (
        <CheckRow
          label={t('heard', { name: addressee.name })}
          detail={t('heardDetail')}
          value={choice.isHeard ?? false}
          onChange={(isHeard) => onChoose({ isHeard })}
        />
      )}
      {owner.invoices.map(({ id, number, total }) => (
        <MenuRow
          key={id}
          icon={ReceiptText}
          tone="good"
          label={t('invoice')}
          detail={number}
          value={formatMoney(total)}
          onPress={() => openDocument('invoice', id)}
        />
      ))}
      {plan.fee && (
        <CheckItem
          label={t('invoice')}
          detail={describeFee(plan.fee)}
          value={plan.issuesInvoice}
          isDisabled={plan.fee.items.length === 0}
          onChange={(issuesInvoice) => onChoose({ issuesInvoice })}
          trailing={<IconButton icon={Edit2} label={t('editFees')} onPress={onEditFee} />}
        >
          {plan.fee.unmeasuredChimneyCount > 0 && (
            <Text variant="detail" color="warning">
              {t('unmeasuredChimneys', { count: plan.fee.unmeasuredChimneyCount })}
            </Text>
          )}
        </CheckItem>
      )}
    </MenuSection>
  );
}
