import { useEffect } from 'react';
import { useAction, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { recoverPhotos } from '../../services/photos/libraryImport';

/** At launch, finishes adding the photos that the app's termination interrupted. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation('photos');
  const session = useSession();
  const { showToast } = useToast();
  const runRecovery = useAction(async () => {
    const count = await recoverPhotos(session);
    if (count > 0) showToast(t('savedCount', { count }));
  });
  useEffect(() => void runRecovery(), [runRecovery, session]);
}
