import isEqual from 'fast-deep-equal';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { ListCard } from '../../components';
import { getEntity, type EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { RecordHistoryEntry } from '../../domain/office/recordHistory';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { FieldComparison } from '../changes/FieldComparison';

interface HistoryEntryCardProps {
  entity: EntityName;
  entry: RecordHistoryEntry;
}

const ACTION_APPEARANCES = {
  create: { icon: Add, tone: 'good' },
  update: { icon: Edit2, tone: 'accent' },
  delete: { icon: Trash, tone: 'bad' },
} as const;

const EMPTY_VALUES = ['', [], {}];

/** Omits a new record's empty fields, and its UUIDs, which would only repeat their labels. */
function pickReadableValues(entity: EntityName, values: UntypedValues): UntypedValues {
  const { fields } = getEntity(entity);
  const readableEntries = Object.entries(values).filter(
    ([name, value]) =>
      fields[name]?.kind !== 'uuid' && !EMPTY_VALUES.some((empty) => isEqual(value, empty)),
  );
  return Object.fromEntries(readableEntries);
}

export function HistoryEntryCard({ entity, entry }: HistoryEntryCardProps): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'history' });
  const { formatDateTime } = useFormat();
  const { action, authorKind, userName } = entry;
  const isExternal = authorKind !== 'device' && authorKind !== 'server';
  const author = joinDetails([userName, isExternal && t(`authors.${authorKind}`)]);
  const before = { label: t('before'), values: entry.before };
  const after = { label: t('after'), values: entry.after };
  const sides =
    action === 'update'
      ? { left: before, right: after }
      : { left: { ...after, values: pickReadableValues(entity, entry.after) } };

  return (
    <ListCard
      {...ACTION_APPEARANCES[action]}
      caption={formatDateTime(entry.changedAt)}
      title={t(`actions.${action}`)}
      detail={author || t('authors.server')}
      footer={action !== 'delete' && <FieldComparison entity={entity} {...sides} />}
    />
  );
}
