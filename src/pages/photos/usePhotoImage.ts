import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import type { EntityRecord } from '../../domain/entities/registry';
import { hasErrorCode } from '../../domain/errors/appError';
import { IMAGE_SIDES } from '../../domain/photos/imageFormat';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import type { SizedImage } from '../../ports/photos';
import { renderOriginal, resolvePhotoUri } from '../../services/photos/photoFiles';

/** Without a stored file, a variant is rendered from the original. */
const VARIANTS = {
  thumbnail: { field: 'thumbnailUri', maxSide: IMAGE_SIDES.thumbnail },
  edited: { field: 'editedUri', maxSide: IMAGE_SIDES.edited },
  unedited: { field: null, maxSide: IMAGE_SIDES.edited },
  original: { field: null, maxSide: IMAGE_SIDES.viewedOriginal },
} as const;

/** Neither `image` nor `error` is set while it loads. */
export interface PhotoImage {
  image?: SizedImage;
  error?: unknown;
  retryLoading(): void;
}

/** Downloads the file if necessary, and tries again after each sync while it is unavailable. */
export function usePhotoImage(
  photo: EntityRecord<'photo'>,
  variant: keyof typeof VARIANTS,
): PhotoImage {
  const session = useSession();
  const { id, originalUri } = photo;
  const { field, maxSide } = VARIANTS[variant];
  const fileKey = field && photo[field];
  const [result, setResult] = useState<Omit<PhotoImage, 'retryLoading'> & { variant: string }>();
  const [retryCount, setRetryCount] = useState(0);
  const isUnavailable = hasErrorCode(result?.error, 'fileUnavailable');
  const lastSyncedAt = useAppSelector(({ sync }) => (isUnavailable ? sync.lastSyncedAt : null));

  useEffect(() => {
    async function loadImage(): Promise<SizedImage> {
      if (!fileKey) return renderOriginal(session, { id, originalUri }, maxSide);
      const uri = await resolvePhotoUri(session, id, fileKey);
      return new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
      );
    }

    let isCurrent = true;
    loadImage().then(
      (image) => isCurrent && setResult({ variant, image }),
      (error: unknown) => isCurrent && setResult({ variant, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, id, originalUri, fileKey, maxSide, variant, retryCount, lastSyncedAt]);

  function retryLoading(): void {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  }

  return result?.variant === variant ? { ...result, retryLoading } : { retryLoading };
}
