import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconWell, Row, Touchable } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii } from '../../theme';
import { ThumbnailImage } from './PhotoThumbnail';

interface CameraControlsProps {
  accessory?: ReactNode;
  canTakePhoto: boolean;
  onTakePhoto(): unknown;
  onDone(): void;
}

export function CameraControls({
  accessory,
  canTakePhoto,
  onTakePhoto,
  onDone,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>{accessory}</View>
      <Touchable
        aria-label={t('camera.takePhoto')}
        disabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={[styles.shutterRing, !canTakePhoto && styles.disabled]}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.side}>
        <Button isCompact variant="secondary" label={t('common:done')} onPress={onDone} />
      </View>
    </Row>
  );
}

export function EditPhotoButton({
  photo,
  onPress,
}: {
  photo: EntityRecord<'photo'>;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <Touchable aria-label={t('editor.open')} onPress={onPress} style={styles.thumbnail}>
      <ThumbnailImage key={photo.id} photo={photo} />
      <IconWell icon={Edit2} size={28} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: 80,
    height: 80,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.text },
  disabled: { opacity: 0.4 },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 3,
    overflow: 'hidden',
    borderRadius: radii.well,
    backgroundColor: colors.field,
  },
}));
