import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components';
import type { Assignee } from '../../../database/queries/assignment';
import { useTranslation } from '../../../hooks/useTranslation';

interface AssigneeFilterProps {
  assignees: readonly Assignee[] | undefined;
  /** Null for everyone. */
  assigneeId: string | null;
  onChange(assigneeId: string | null): void;
}

export function AssigneeFilter({
  assignees,
  assigneeId,
  onChange,
}: AssigneeFilterProps): ReactElement {
  const { t } = useTranslation(['district', 'common']);
  const shownAssignees = assignees?.filter(
    ({ id, active, propertyCount }) => active || propertyCount > 0 || id === assigneeId,
  );
  return (
    <View role="group" aria-label={t('assignment.assignee')}>
      <ChipRow isScrollable>
        <Chip
          label={t('common:all')}
          isSelected={assigneeId === null}
          onPress={() => onChange(null)}
        />
        {shownAssignees?.map(({ id, name, propertyCount }) => (
          <Chip
            key={id}
            label={name}
            count={propertyCount}
            isSelected={id === assigneeId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
