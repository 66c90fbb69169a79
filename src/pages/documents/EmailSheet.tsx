import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  CheckRow,
  Sheet,
  Stack,
  Text,
  TextField,
  useBusyAction,
  useToast,
} from '../../components';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityValues } from '../../domain/entities/registry';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { loadSigningState } from '../../services/documents/unsignedDocuments';
import {
  checkDocuments,
  findSendWarning,
  type CheckedDocument,
} from '../../services/mail/attachmentChecks';
import {
  groupByAddressee,
  saveContactEmail,
  type MailAddressee,
} from '../../services/mail/emailRecipient';
import { canServerSendMail } from '../../services/mail/mailServerStatus';
import { sendThroughMailApp, sendThroughServer } from '../../services/mail/sendDocuments';
import { SweepSignatureSheet } from './SweepSignatureRequest';

interface EmailSheetProps {
  isVisible: boolean;
  propertyId: string;
  documents: readonly DocumentReference[];
  onClose(): void;
}

/** Asks for the sweep's signature first if a certificate lacks it. */
export function EmailSheet({ isVisible, ...props }: EmailSheetProps): ReactElement | null {
  const signingState = useLocalQuery(loadSigningState, props.documents);
  const [skipsUnsigned, setSkipsUnsigned] = useState(false);
  if (!isVisible || !signingState) return null;

  const { sendableDocuments, unsignedDocuments } = signingState;
  if (unsignedDocuments.length === 0 || skipsUnsigned) {
    return <AddresseeSheets {...props} documents={sendableDocuments} />;
  }
  return (
    <SweepSignatureSheet
      documents={unsignedDocuments}
      onSkip={sendableDocuments.length > 0 ? () => setSkipsUnsigned(true) : undefined}
      onClose={props.onClose}
    />
  );
}

/** Asks for the address of each addressee of `documents` in turn. */
function AddresseeSheets(props: Omit<EmailSheetProps, 'isVisible'>): ReactElement | null {
  const groups = useLocalQuery(groupByAddressee, props.propertyId, props.documents);
  const hasSmtp = useLocalQuery(canServerSendMail);
  const [groupIndex, setGroupIndex] = useState(0);
  const group = groups?.[groupIndex];
  const documents = useLocalQuery(checkDocuments, props.propertyId, group?.documents ?? []);
  if (!group || !documents || hasSmtp === undefined) return null;

  const hasNextGroup = groupIndex + 1 < groups.length;
  function closeGroup(): void {
    setGroupIndex(hasNextGroup ? groupIndex + 1 : 0);
    if (!hasNextGroup) props.onClose();
  }

  return (
    <OpenEmailSheet
      key={groupIndex}
      {...props}
      addressee={group.addressee}
      documents={documents}
      hasSmtp={hasSmtp}
      onClose={closeGroup}
    />
  );
}

function OpenEmailSheet({
  propertyId,
  documents,
  addressee,
  hasSmtp,
  onClose,
}: Pick<EmailSheetProps, 'propertyId' | 'onClose'> & {
  documents: CheckedDocument[];
  addressee: MailAddressee | null;
  hasSmtp: boolean;
}): ReactElement {
  const { t } = useTranslation(['documents', 'common', 'enforcement']);
  const session = useSession();
  const { showToast } = useToast();
  // The sheet can open on a cached result, so both defaults follow the query until they are edited.
  const knownAddress = addressee?.email ?? '';
  const [typedAddress = knownAddress, setTypedAddress] = useState<string>();
  const [keepsAddress = knownAddress === '', setKeepsAddress] = useState<boolean>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const toAddress = typedAddress.trim();
  const isAddressValid = isEmailAddress(toAddress);
  const canKeepAddress =
    addressee !== null &&
    !addressee.isAuthority &&
    (knownAddress === '' || toAddress !== knownAddress);

  const missingAddressHint = addressee?.isAuthority
    ? t('enforcement:authority.noEmail')
    : t('email.noAddress');
  const titles = documents.map(({ title }) => title).join(', ');
  const warnings = documents.flatMap((item) => {
    const warning = findSendWarning(item, toAddress);
    return warning ? t(`email.warnings.${warning}`, { title: item.title }) : [];
  });
  const isConfirmed = warnings.length > 0;
  const isStale = documents.some(({ staleReason }) => staleReason);
  const confirmLabel = t(isStale ? 'email.sendAnyway' : 'email.sendAgain');

  const [sendDocuments, isSending] = useBusyAction(
    async (channel: EntityValues<'email'>['channel']) => {
      setIsSubmitted(true);
      if (!isAddressValid) return;
      if (canKeepAddress && keepsAddress) await saveContactEmail(session, addressee.id, toAddress);

      const dispatch = { propertyId, toAddress, documents, isConfirmed };
      if (channel === 'server') await sendThroughServer(session, dispatch);
      else if ((await sendThroughMailApp(session, dispatch)) === 'cancelled') return;
      onClose();
      showToast(t(channel === 'server' ? 'delivery.queued' : 'delivery.handedOver'));
    },
  );

  return (
    <Sheet
      isVisible
      title={t('email.title')}
      onClose={onClose}
      footer={
        <Stack gap="xs">
          {hasSmtp && (
            <Button
              label={isConfirmed ? confirmLabel : t('email.send')}
              icon={Send2}
              isBusy={isSending}
              onPress={() => sendDocuments('server')}
            />
          )}
          <Button
            variant={hasSmtp ? 'plain' : 'main'}
            isCompact={hasSmtp}
            label={t('email.useMailApp')}
            icon={Sms}
            isDisabled={isSending}
            onPress={() => sendDocuments('mailApp')}
          />
        </Stack>
      }
    >
      <Text variant="detail" color="secondaryText">
        {addressee?.name ? t('email.contents', { titles, name: addressee.name }) : titles}
      </Text>
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join('\n')} />}
      {!hasSmtp && <Banner message={t('email.noSmtp')} />}
      <TextField
        kind="email"
        icon={Sms}
        label={t('email.address')}
        hint={knownAddress ? undefined : missingAddressHint}
        error={isSubmitted && !isAddressValid ? t('common:validation.email') : undefined}
        autoFocus={!knownAddress}
        value={typedAddress}
        onChange={setTypedAddress}
      />
      {canKeepAddress && (
        <CheckRow
          label={t('email.keep', { name: addressee.name })}
          value={keepsAddress}
          onChange={setKeepsAddress}
        />
      )}
    </Sheet>
  );
}
