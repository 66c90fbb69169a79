import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import GallerySlash from 'iconsax-react-nativejs/dist/cjs/GallerySlash';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, IconWell, Touchable } from '../../components';
import type { ListedPhoto } from '../../database/queries/photos';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, spacing } from '../../theme';
import { UPLOAD_STATE_STYLES } from './uploadStateStyles';
import { usePhotoImage } from './usePhotoImage';

/** Fills its parent. */
export function ThumbnailImage({ photo }: { photo: EntityRecord<'photo'> }): ReactElement {
  const styles = useStyles();
  const { image, error } = usePhotoImage(photo, 'thumbnail');
  if (image) return <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon icon={error ? GallerySlash : Gallery} size={28} color="secondaryText" />
    </View>
  );
}

interface PhotoThumbnailProps {
  photo: ListedPhoto;
  onPress(): void;
}

export function PhotoThumbnail({ photo, onPress }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const label = t('thumbnail', {
    time: formatDateTime(photo.takenAt),
    state: t(`uploadStates.${photo.uploadState}`),
  });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
      <ThumbnailImage photo={photo} />
      <View style={styles.badge}>
        <IconWell {...UPLOAD_STATE_STYLES[photo.uploadState]} size={28} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: 104,
    height: 88,
    overflow: 'hidden',
    borderRadius: radii.well,
    backgroundColor: colors.field,
    // The placeholder or the badge can be replaced under the finger, which would lose the tap.
    pointerEvents: 'box-only',
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
