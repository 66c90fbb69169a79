import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  IconButton,
  ListScreen,
  useAction,
  useConfirm,
  useDraftAutosave,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { listInvoiceFirmDetails } from '../../domain/documents/firmDetails';
import type { CheckFile, OwnerFile } from '../../domain/statutoryChecks/checkFile';
import {
  getOwnerKey,
  planDocuments,
  type DocumentChoice,
  type DocumentChoices,
} from '../../domain/statutoryChecks/documentPlan';
import { canVoidCheck } from '../../domain/statutoryChecks/inspector';
import type { StatutoryCheck } from '../../domain/statutoryChecks/surveyHistory';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { voidCheck } from '../../services/statutoryChecks/recordCheck';
import { PendingMatters } from '../enforcement/PendingMatters';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { CheckCard } from './CheckCard';
import { DeliveryActions } from './DeliveryActions';
import { FeeSheet } from './FeeSheet';
import { MissingOwnerBanner } from './MissingOwnerBanner';
import { OwnerDocumentsSection } from './OwnerDocumentsSection';
import { useCanPerformCheck } from './useCanPerformCheck';

interface CheckDocumentsProps {
  file: PropertyFile;
  checkFile: CheckFile;
  draft: FormDraft<DocumentChoices>;
  onDelivered(): unknown;
}

/** A recorded check with each owner's documents. */
export function CheckDocuments({
  file,
  checkFile,
  draft,
  onDelivered,
}: CheckDocumentsProps): ReactElement {
  const { getValueLabel } = useRecordLabels();
  const { user } = useSession();
  const [choices, setChoices] = useState(draft.initialValues);
  useDraftAutosave(draft, choices, setChoices);
  const [feeOwnerKey, setFeeOwnerKey] = useState<string | null>(null);
  const { owners, lastPart } = checkFile;
  const isPermitted = useCanPerformCheck()(lastPart.kind);
  // The screen then stays open for the letter to the authority.
  const mustBeReported = lastPart.kind === 'causeCheck' || lastPart.result === 'shutDown';
  const getChoice = (owner: OwnerFile): DocumentChoice => choices[getOwnerKey(owner)] ?? {};
  const feeOwner = owners.find((owner) => getOwnerKey(owner) === feeOwnerKey);
  const fee = feeOwner && planDocuments(checkFile, feeOwner, user.role, getChoice(feeOwner)).fee;

  function changeChoice(owner: OwnerFile, changes: DocumentChoice): void {
    setChoices({ ...choices, [getOwnerKey(owner)]: { ...getChoice(owner), ...changes } });
  }

  return (
    <>
      <ListScreen
        title={getValueLabel('statutoryCheckKind', lastPart.kind)}
        subtitle={formatStreetLine(file.property)}
        avoidsKeyboard={false}
        actions={
          isPermitted && canVoidCheck(user, lastPart) && <VoidCheckButton check={lastPart} />
        }
        listHeader={<CheckSummary file={file} checkFile={checkFile} />}
        items={isPermitted ? owners : []}
        getKey={getOwnerKey}
        renderItem={(owner: OwnerFile) => (
          <OwnerDocumentsSection
            checkFile={checkFile}
            owner={owner}
            flatLabel={file.units.find(({ id }) => id === owner.unitId)?.label}
            choice={getChoice(owner)}
            onChoose={(changes) => changeChoice(owner, changes)}
            onEditFee={() => setFeeOwnerKey(getOwnerKey(owner))}
          />
        )}
        footer={
          isPermitted && (
            <DeliveryActions
              checkFile={checkFile}
              choices={choices}
              onIssued={() => setChoices({})}
              onDelivered={mustBeReported ? undefined : onDelivered}
            />
          )
        }
      />
      {feeOwner && fee && (
        <FeeSheet
          feeTable={feeOwner.feeTable}
          priceItems={checkFile.priceItems}
          fee={fee}
          onChange={(key, quantity) =>
            changeChoice(feeOwner, {
              quantities: { ...getChoice(feeOwner).quantities, [key]: quantity },
            })
          }
          onClose={() => setFeeOwnerKey(null)}
        />
      )}
    </>
  );
}

/** The check's records, and what stands in the way of its documents. */
function CheckSummary({
  file,
  checkFile: { parts, owners, openInstallationCount, voidedCheckInvoices },
}: Pick<CheckDocumentsProps, 'file' | 'checkFile'>): ReactElement {
  const { t } = useTranslation('statutoryChecks');
  const navigation = useNavigation();
  const propertyId = file.property.id;
  const canSurvey = useCanPerformCheck()('survey');
  const continueSurvey = (): void =>
    navigation.dispatch(
      StackActions.replace('StatutoryCheckEditor', { propertyId, kind: 'survey' }),
    );

  return (
    <>
      {parts.map((part) => (
        <CheckCard key={part.id} check={part} />
      ))}
      <PendingMatters
        propertyId={propertyId}
        types={['shutdown', 'causeCheck']}
        sourceIds={parts.map(({ id }) => id)}
      />
      {openInstallationCount > 0 && (
        <Banner
          tone="warning"
          message={t('openCount', { count: openInstallationCount })}
          action={
            canSurvey ? { label: t('documents.continue'), onPress: continueSurvey } : undefined
          }
        />
      )}
      {voidedCheckInvoices.map(({ id: recordId, number }) => (
        <Banner
          key={recordId}
          tone="warning"
          message={t('documents.groundlessInvoice', { number })}
          onPress={() => navigation.navigate('DocumentViewer', { entity: 'invoice', recordId })}
        />
      ))}
      {owners.some(({ addressee }) => !addressee) && <MissingOwnerBanner file={file} />}
      <MissingFirmDetails requiredDetails={listInvoiceFirmDetails('transfer')} />
    </>
  );
}

function VoidCheckButton({ check }: { check: StatutoryCheck }): ReactElement {
  const { t } = useTranslation('statutoryChecks', { keyPrefix: 'takeBack' });
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const { formatDate } = useFormat();

  const requestVoid = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('title', { date: formatDate(check.date) }),
      message: t('message'),
      confirmLabel: t('action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await voidCheck(session, check);
    navigation.goBack();
  });

  return <IconButton icon={Trash} variant="danger" label={t('action')} onPress={requestVoid} />;
}
