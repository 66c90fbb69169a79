import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../components';
import { listRecordSyncStates } from '../../database/sync/statusQueries';
import type { RecordReference } from '../../domain/sync/protocol';
import { useLocalQuery } from '../../hooks/useLocalQuery';

const MARK_STYLES = {
  pending: { icon: Timer1, color: 'secondaryText' },
  failed: { icon: Danger, color: 'bad' },
  flagged: { icon: Warning2, color: 'warning' },
} as const;

/** Marks a record that is unsent, failed or in conflict. Shows nothing for a synced one. */
export function RecordSyncMark({ entity, recordId }: RecordReference): ReactElement | null {
  const state = useLocalQuery(listRecordSyncStates, entity)?.[recordId] ?? 'synced';
  return state === 'synced' ? null : <StateMark state={state} />;
}

function StateMark({ state }: { state: keyof typeof MARK_STYLES }): ReactElement {
  const { t } = useTranslation('sync');
  const { icon, color } = MARK_STYLES[state];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="small" color={color} style={{ flexShrink: 1 }}>
        {t(`marks.${state}`)}
      </Text>
    </Row>
  );
}
