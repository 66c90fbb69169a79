import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Icon, Row, Text } from '../../components';
import { createObservableValue } from '../../concurrency/observableValue';
import {
  listRecordSyncStates,
  pickSyncState,
  type RecordSyncStates,
} from '../../database/sync/statusQueries';
import type { RecordReference } from '../../domain/sync/protocol';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';

const MARK_STYLES = {
  pending: { icon: Timer1, color: 'secondaryText' },
  failed: { icon: Danger, color: 'bad' },
  flagged: { icon: Warning2, color: 'warning' },
} as const;

const SyncStatesContext = createContext(createObservableValue<RecordSyncStates>({}));

/** Loads the states once for all marks, so that a row has its mark at its first render. */
export function SyncStatesProvider({ children }: PropsWithChildren): ReactElement {
  const [states] = useState(() => createObservableValue<RecordSyncStates>({}));
  const loadedStates = useLocalQuery(listRecordSyncStates);
  useLayoutEffect(() => states.setValue(loadedStates ?? {}), [states, loadedStates]);
  return <SyncStatesContext value={states}>{children}</SyncStatesContext>;
}

/** Marks a record that is unsent, failed or in conflict. Shows nothing for a synced one. */
export function RecordSyncMark(record: RecordReference): ReactElement | null {
  const states = useContext(SyncStatesContext);
  const state = useSyncExternalStore(states.subscribe, () =>
    pickSyncState(states.getValue(), record),
  );
  return state === 'synced' ? null : <StateMark state={state} />;
}

const StateMark = memo(function StateMark({
  state,
}: {
  state: keyof typeof MARK_STYLES;
}): ReactElement {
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
});
