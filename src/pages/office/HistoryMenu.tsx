import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import type { RecordReference } from '../../domain/sync/protocol';
import { useHistoryActions } from './useHistoryActions';

/** Renders nothing for an employee. */
export function HistoryMenu({ entity, recordId }: RecordReference): ReactElement | null {
  const [action] = useHistoryActions(entity, recordId);
  if (!action) return null;
  return (
    <MenuSection>
      <MenuRow {...action} />
    </MenuSection>
  );
}
