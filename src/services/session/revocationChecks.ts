import { requestDeviceStatus } from '../../api/accountApi';
import type { DeviceStatus } from '../../domain/account/account';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/subscription';
import type { SessionManager } from './sessionManager';
import type { SessionIdentity } from './sessionStorage';

/** Not revoked if the server does not answer. A later check asks again. */
export function fetchIdentityStatus(
  { http }: Pick<Platform, 'http'>,
  { serverUrl, device }: SessionIdentity,
): Promise<DeviceStatus> {
  return requestDeviceStatus(http, serverUrl, device.id)
    .then(({ isRevoked, isDistrictDeleted }) => ({
      isRevoked: isRevoked === true,
      isDistrictDeleted: isDistrictDeleted === true,
    }))
    .catch(() => ({ isRevoked: false }));
}

/** Checks the signed-out users now, on reconnecting and on return to the foreground. */
export function startRevocationChecks(
  { network, appLifecycle }: Pick<Platform, 'network' | 'appLifecycle'>,
  sessionManager: SessionManager,
): Unsubscribe {
  function runCheck(): void {
    sessionManager
      .eraseRevokedData()
      .catch((error: unknown) => console.error('Erasing revoked data failed', error));
  }

  const subscriptions = [
    network.subscribe((isOnline) => isOnline && runCheck()),
    appLifecycle.subscribe((isInForeground) => isInForeground && runCheck()),
  ];
  runCheck();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
