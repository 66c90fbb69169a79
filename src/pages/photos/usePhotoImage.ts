import { useCallback } from 'react';
import type { EntityRecord } from '../../domain/entities/registry';
import { IMAGE_SIDES } from '../../domain/photos/imageFormat';
import { useSession } from '../../hooks/useSession';
import { renderOriginal, resolvePhotoUri } from '../../services/photos/photoFiles';
import { measureImage, useLoadedImage, type PhotoImage } from './useLoadedImage';

/** Without a stored file, a variant is rendered from the original. */
const VARIANTS = {
  thumbnail: { field: 'thumbnailUri', maxSide: IMAGE_SIDES.thumbnail },
  edited: { field: 'editedUri', maxSide: IMAGE_SIDES.edited },
  unedited: { field: null, maxSide: IMAGE_SIDES.edited },
  original: { field: null, maxSide: IMAGE_SIDES.viewedOriginal },
} as const;

/** Downloads the file if necessary. */
export function usePhotoImage(
  photo: EntityRecord<'photo'>,
  variant: keyof typeof VARIANTS,
): PhotoImage {
  const session = useSession();
  const { id, originalUri } = photo;
  const { field, maxSide } = VARIANTS[variant];
  const fileKey = field && photo[field];
  const loadImage = useCallback(
    () =>
      fileKey
        ? resolvePhotoUri(session, id, fileKey).then(measureImage)
        : renderOriginal(session, { id, originalUri }, maxSide),
    [session, id, originalUri, fileKey, maxSide],
  );
  return useLoadedImage(variant, loadImage);
}
