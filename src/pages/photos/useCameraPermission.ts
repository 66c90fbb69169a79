import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';

/** Asks once, and checks again on return from the system settings. Undefined until answered. */
export function useCameraPermission(): boolean | undefined {
  const { appLifecycle, media } = usePlatform();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const markDenied = (): void => setIsGranted(false);
    media.camera.requestPermission().then(setIsGranted, markDenied);
    // Asking here would loop, because Android's prompt itself sends the app to the background.
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) media.camera.hasPermission().then(setIsGranted, markDenied);
    });
  }, [appLifecycle, media]);

  return isGranted;
}
