import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Screen, SegmentedControl, StatusPill } from '../../components';
import { findPhoto, type ListedPhoto } from '../../database/queries/photos';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { sizes, spacing } from '../../theme';
import { DarkTheme, MediaScreen } from '../drawing/MediaScreen';
import { useHasUnsavedEdits } from '../drawing/useEditHistory';
import { DeletedRecordScreen } from '../property/PropertyFileGate';
import { PhotoDefectField } from './PhotoDefectField';
import { getPhotoDraftKey } from './photoDraft';
import { PhotoMenu } from './PhotoMenu';
import { UPLOAD_STATE_STYLES } from './uploadStateStyles';
import { usePhotoImage } from './usePhotoImage';
import { ZoomablePhoto } from './ZoomablePhoto';

const VARIANTS = ['edited', 'original'] as const;
type Variant = (typeof VARIANTS)[number];

export function PhotoViewerScreen(): ReactElement {
  const photo = useLocalQuery(findPhoto, useRouteParams<'PhotoViewer'>().photoId);
  if (photo === null) return <DeletedRecordScreen />;
  return (
    <DarkTheme>{photo ? <PhotoViewer photo={photo} /> : <Screen title="" isLoading />}</DarkTheme>
  );
}

function PhotoViewer({ photo }: { photo: ListedPhoto }): ReactElement {
  const { t } = useTranslation(['photos', 'drawing']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const [variant, setVariant] = useState<Variant>('edited');
  const photoImage = usePhotoImage(photo, variant);
  const hasUnsavedEdits = useHasUnsavedEdits(getPhotoDraftKey(photo.id));

  function openEditor(): void {
    setVariant('edited');
    navigation.navigate('PhotoEditor', { photoId: photo.id });
  }

  return (
    <MediaScreen
      title={getValueLabel('installationKind', photo.area)}
      subtitle={formatDateTime(photo.takenAt)}
      actions={<PhotoMenu photo={photo} />}
      controls={
        <Row isWrapping align="flex-end" justify="center">
          <PhotoDefectField photo={photo} style={styles.control} />
          {photo.edits && (
            <View style={styles.control}>
              <SegmentedControl<Variant>
                label={t('viewer.variant')}
                options={VARIANTS.map((value) => ({ value, label: t(`viewer.${value}`) }))}
                value={variant}
                onChange={setVariant}
              />
            </View>
          )}
          <View style={styles.control}>
            <Button isCompact icon={Edit2} label={t('editor.open')} onPress={openEditor} />
          </View>
        </Row>
      }
    >
      <ZoomablePhoto {...photoImage} />
      <Row isWrapping style={styles.statuses}>
        <StatusPill
          {...UPLOAD_STATE_STYLES[photo.uploadState]}
          label={t(`uploadStates.${photo.uploadState}`)}
        />
        {hasUnsavedEdits && <StatusPill tone="warning" label={t('drawing:unsaved')} />}
      </Row>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 300, maxWidth: sizes.maxSheetWidth },
  statuses: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    maxWidth: '80%',
    pointerEvents: 'none',
  },
});
