import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { IconButton, MenuRow, MenuSection } from '../../components';
import { getUserNames } from '../../database/queries/users';
import { listWorkEntries } from '../../database/queries/workEntries';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import type { WorkEntry } from '../../domain/work/workEntries';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

const SHOWN_ENTRY_COUNT = 5;

interface WorkHistoryProps {
  fireplace: EntityRecord<'installation'>;
  task: string;
  /** Undefined if the user may not take an entry back. */
  onVoid?(entry: WorkEntry): unknown;
}

/** The latest entries of one task on a fireplace, newest first. */
export function WorkHistory({ fireplace, task, onVoid }: WorkHistoryProps): ReactElement | null {
  const { t } = useTranslation('visits');
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const userNames = useLocalQuery(getUserNames);
  const entries = useLocalQuery(listWorkEntries, fireplace.propertyId)
    ?.filter((entry) => entry.installationId === fireplace.id && entry.task === task)
    .slice(-SHOWN_ENTRY_COUNT)
    .reverse();
  if (!entries?.length) return null;
  return (
    <MenuSection title={t('dueWork.history')}>
      {entries.map((entry) => (
        <MenuRow
          key={entry.id}
          label={formatDate(entry.date)}
          detail={joinDetails([
            getValueLabel('workEntrySource', entry.source),
            entry.firmName,
            entry.userId && userNames?.[entry.userId],
          ])}
          trailing={
            onVoid &&
            !hasOwnRecord(entry) && (
              <IconButton
                icon={Trash}
                variant="neutral"
                label={t('dueWork.takeBack', { date: formatDate(entry.date) })}
                onPress={() => onVoid(entry)}
              />
            )
          }
        />
      ))}
    </MenuSection>
  );
}

/** The entry of a measurement, a Formblatt or a statutory check is taken back with that record. */
function hasOwnRecord({ measurementId, source }: WorkEntry): boolean {
  return measurementId !== null || source === 'proof' || source === 'statutoryCheck';
}
