import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { NotLoadedScreen } from '../pages/sync/NotLoadedScreen';
import { canOpenEarly, type OpenedRoute } from './earlyRoutes';

interface BackfillGateProps {
  route: OpenedRoute;
  children: ReactElement;
}

/** Mounts a screen only once the first sync has brought the records that it shows. */
export function BackfillGate({ route, children }: BackfillGateProps): ReactElement {
  const isLoaded = useAppSelector(
    ({ sync: { backfill } }) => !backfill || canOpenEarly(route, backfill.loadedPropertyIds),
  );
  return isLoaded ? children : <NotLoadedScreen />;
}
