import { useNavigation } from '@react-navigation/native';
import ClipboardTick from 'iconsax-react-nativejs/dist/cjs/ClipboardTick';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import {
  ListCard,
  Section,
  useAction,
  useActionSheet,
  useConfirm,
  useExpandableList,
} from '../../components';
import { getUserNames } from '../../database/queries/users';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { sortNewestFirst } from '../../domain/visits/visitHistory';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { storeReport } from '../../services/documents/storeReport';
import { undoVisit } from '../../services/visits/visitActions';
import { ENTRY_STYLES } from '../calendar/useEntryLabels';
import { RecordSyncMark } from '../sync/RecordSyncMark';

type Visit = EntityRecord<'visit'>;

export function VisitHistory({ visits }: { visits: readonly Visit[] }): ReactElement | null {
  const { t } = useTranslation('visits');
  const { visibleItems, showAllButton } = useExpandableList(sortNewestFirst(visits), 2);
  if (visits.length === 0) return null;

  return (
    <Section title={t('history.title')}>
      {visibleItems.map((visit) => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
      {showAllButton}
    </Section>
  );
}

function VisitCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const chooseAction = useActionSheet();
  const { formatDateTime } = useFormat();
  const { getTaskLabel, getValueLabel } = useRecordLabels();
  const userName = useLocalQuery(getUserNames)?.[visit.userId];
  const { icon, tone } = ENTRY_STYLES[visit.outcome];
  const title = formatDateTime(visit.finishedAt);

  const openReport = useAction(async () => {
    const report = await writeDocuments(session, (transaction) =>
      storeReport(transaction, { type: 'visitReport', visitId: visit.id }),
    );
    navigation.navigate('DocumentViewer', { entity: 'document', recordId: report.id });
  });

  const requestUndo = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('history.revertTitle'),
      message: t(
        visit.evidenceIds.length > 0
          ? 'history.revertMessageWithEvidence'
          : 'history.revertMessage',
      ),
      confirmLabel: t('history.revert'),
      isDestructive: true,
    });
    if (isConfirmed) await undoVisit(session, visit.id);
  });

  const documentActions = [
    { label: t('history.openReport'), icon: DocumentText, onPress: openReport },
    {
      label: getValueLabel('reportType', 'workProof'),
      icon: ClipboardTick,
      onPress: () => navigation.navigate('WorkProof', { visitId: visit.id }),
    },
  ];
  const undoAction = {
    label: t('history.revert'),
    icon: Trash,
    isDestructive: true,
    onPress: requestUndo,
  };
  const actions = visit.signatureId ? documentActions : [...documentActions, undoAction];

  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={title}
      status={{ label: getValueLabel('visitOutcome', visit.outcome), tone }}
      detail={joinDetails([
        visit.noAccessReason && getValueLabel('noAccessReason', visit.noAccessReason),
        visit.tasks.map(getTaskLabel).join(', '),
        userName,
        visit.signatureId && t('history.signed'),
        visit.notes,
      ])}
      onPress={() => chooseAction({ title, actions })}
    >
      <RecordSyncMark entity="visit" recordId={visit.id} />
    </ListCard>
  );
}
