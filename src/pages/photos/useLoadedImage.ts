import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { hasErrorCode } from '../../domain/errors/appError';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { SizedImage } from '../../ports/photos';

/** Neither `image` nor `error` is set while it loads. */
export interface PhotoImage {
  image?: SizedImage;
  error?: unknown;
  retryLoading(): void;
}

export function measureImage(uri: string): Promise<SizedImage> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
  );
}

/**
 * Calls `loadImage` whenever it changes, and again after each sync while its file is unavailable.
 * The last image stays meanwhile, unless `key` has changed too.
 */
export function useLoadedImage(key: string, loadImage: () => Promise<SizedImage>): PhotoImage {
  const [result, setResult] = useState<Omit<PhotoImage, 'retryLoading'> & { key: string }>();
  const [retryCount, setRetryCount] = useState(0);
  const isUnavailable = hasErrorCode(result?.error, 'fileUnavailable');
  const lastSyncedAt = useAppSelector(({ sync }) => (isUnavailable ? sync.lastSyncedAt : null));

  useEffect(() => {
    let isCurrent = true;
    loadImage().then(
      (image) => isCurrent && setResult({ key, image }),
      (error: unknown) => isCurrent && setResult({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, loadImage, retryCount, lastSyncedAt]);

  function retryLoading(): void {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  }

  if (result?.key !== key) return { retryLoading };
  return { image: result.image, error: result.error, retryLoading };
}
