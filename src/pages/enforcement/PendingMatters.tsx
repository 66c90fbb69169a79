import type { ReactElement } from 'react';
import { Stack, useExpandableList } from '../../components';
import { listMatters } from '../../database/queries/matters';
import { listWritableStages } from '../../domain/enforcement/matter';
import { formatMatterKey } from '../../domain/enforcement/steps';
import type { MatterType } from '../../domain/entities/enforcementStep';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { MatterCard } from './MatterCard';

interface PendingMattersProps {
  propertyId: string;
  types: readonly MatterType[];
  /** Limits the list to the matters of these records. */
  sourceIds?: readonly string[];
}

/** The open matters in which the user can write a letter. */
export function PendingMatters({
  propertyId,
  types,
  sourceIds,
}: PendingMattersProps): ReactElement | null {
  const { role } = useSession().user;
  const matters = (useLocalQuery(listMatters, useToday(), propertyId) ?? [])
    .filter(
      ({ matterType, sourceId }) =>
        types.includes(matterType) && (sourceIds?.includes(sourceId) ?? true),
    )
    .filter((matter) => listWritableStages(matter, role).length > 0);
  const { visibleItems, showAllButton } = useExpandableList(matters, 2);
  if (matters.length === 0) return null;

  return (
    <Stack>
      {visibleItems.map((matter) => (
        <MatterCard key={formatMatterKey(matter)} matter={matter} />
      ))}
      {showAllButton}
    </Stack>
  );
}
