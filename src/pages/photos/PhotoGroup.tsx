import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  CloseIcon,
  IconButton,
  IconWell,
  Row,
  Stack,
  Text,
  useBusyAction,
  useIsNarrow,
  useToast,
  type IconComponent,
} from '../../components';
import type { ListedPhoto } from '../../database/queries/photos';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { addLibraryPhotos } from '../../services/photos/libraryImport';
import type { PhotoTarget } from '../../services/photos/photos';
import { sizes, spacing } from '../../theme';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoGroupProps {
  title: string;
  icon: IconComponent;
  /** Where new photos go. */
  target: PhotoTarget;
  photos: ListedPhoto[];
}

/** A row of thumbnails. Its plus button reveals the camera above it and the library beside it. */
export function PhotoGroup({ title, icon, target, photos }: PhotoGroupProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);

  const [pickPhotos, isPicking] = useBusyAction(async () => {
    setIsExpanded(false);
    const count = await addLibraryPhotos(session, target);
    if (count > 0) showToast(t('savedCount', { count }));
  });

  function openCamera(): void {
    setIsExpanded(false);
    navigation.navigate('PhotoCamera', target);
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Stack gap="sm" style={styles.content}>
        <Row gap="md" style={styles.header}>
          {!isNarrow && <IconWell icon={icon} />}
          <View style={styles.filling}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="secondaryText">
              {photos.length > 0 ? t('count', { count: photos.length }) : t('none')}
            </Text>
          </View>
        </Row>
        {(photos.length > 0 || isExpanded) && (
          <Row align="flex-end">
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.thumbnails}
            >
              {photos.map((photo) => (
                <PhotoThumbnail
                  key={photo.id}
                  photo={photo}
                  onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
                />
              ))}
            </ScrollView>
            {isExpanded && <IconButton icon={Gallery} label={t('pick')} onPress={pickPhotos} />}
          </Row>
        )}
      </Stack>
      <Stack gap="sm" style={styles.buttons}>
        {isExpanded && (
          <IconButton
            icon={Camera}
            variant="filled"
            label={t('camera.open')}
            onPress={openCamera}
          />
        )}
        <IconButton
          icon={isExpanded ? CloseIcon : Add}
          variant={isExpanded ? 'neutral' : 'accent'}
          label={t(isExpanded ? 'common:cancel' : 'add')}
          isBusy={isPicking}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, padding: 14 },
  content: { flex: 1, justifyContent: 'space-between' },
  header: { minHeight: sizes.touchTarget },
  filling: { flex: 1 },
  thumbnails: { gap: spacing.sm },
  buttons: { justifyContent: 'flex-end' },
});
