import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { beginWork, leaveProperty } from '../../services/visits/visitPresence';

const screenCountsByPropertyId = new Map<string, number>();

/** A visit begins with the first screen that records work, and can end when the last one closes. */
export function useVisitPresence(propertyId: string, recordsWork: boolean): void {
  const session = useSession();

  useEffect(() => {
    if (recordsWork) beginWork(session, propertyId).catch(ignoreClosedStore);
  }, [session, propertyId, recordsWork]);

  useEffect(() => {
    function leaveIfClosed(): void {
      if (screenCountsByPropertyId.get(propertyId)) return;
      leaveProperty(session, propertyId).catch(ignoreClosedStore);
    }

    changeScreenCount(propertyId, 1);
    return () => {
      changeScreenCount(propertyId, -1);
      // The next stop's queries come before this transaction.
      session.store.waitUntilIdle().then(leaveIfClosed, ignoreClosedStore);
    };
  }, [session, propertyId]);
}

function changeScreenCount(propertyId: string, difference: number): void {
  const count = (screenCountsByPropertyId.get(propertyId) ?? 0) + difference;
  screenCountsByPropertyId.set(propertyId, count);
}

/** Signing out closes the store under the open screens. The visit then ends with its day. */
function ignoreClosedStore(): void {}
