import DocumentForward from 'iconsax-react-nativejs/dist/cjs/DocumentForward';
import DocumentPrevious from 'iconsax-react-nativejs/dist/cjs/DocumentPrevious';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import { useBusyAction, useToast, type Action } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { DocumentEntry } from '../../services/documents/documentList';
import { renewReport } from '../../services/documents/storeReport';
import { isMissingSourceError, type VersionDetails } from '../../services/documents/versionState';

export interface Versions {
  /** Null for a document that has no versions. */
  details: VersionDetails | null;
  /** Takes the place of printing and sending if the document is not current. */
  mainAction: Action | null;
  menuActions: Action[];
  isRenewing: boolean;
  renewVersion(): Promise<void>;
}

/** What the viewer offers about the versions of `entry`. */
export function useVersions(
  { entity, record }: DocumentEntry,
  details: VersionDetails | null,
  openVersion: (documentId: string) => void,
): Versions {
  const { t } = useTranslation('documents');
  const session = useSession();
  const { showToast } = useToast();

  const [renewVersion, isRenewing] = useBusyAction(async () => {
    try {
      const { id } = await renewReport(session, record.id);
      showToast(t(id === record.id ? 'versions.unchanged' : 'versions.renewed'));
      openVersion(id);
    } catch (error) {
      if (!isMissingSourceError(error)) throw error;
      showToast(t('errors.reportSourceDeleted'), 'warning');
    }
  });

  const versions: Versions = {
    details,
    mainAction: null,
    menuActions: [],
    isRenewing,
    renewVersion,
  };
  if (!details || entity !== 'document') return versions;

  const { state, latestId, previousId } = details;
  const renewAction = { icon: Refresh, label: t('versions.renew'), onPress: renewVersion };
  if (state === 'replaced') {
    const onPress = (): void => openVersion(latestId);
    versions.mainAction = { icon: DocumentForward, label: t('versions.openCurrent'), onPress };
  } else if (state === 'outdated') {
    versions.mainAction = renewAction;
  } else if (record.reportRequest && !record.signatureId) {
    versions.menuActions.push(renewAction);
  }
  if (previousId) {
    const onPress = (): void => openVersion(previousId);
    versions.menuActions.push({
      icon: DocumentPrevious,
      label: t('versions.openEarlier'),
      onPress,
    });
  }
  return versions;
}
