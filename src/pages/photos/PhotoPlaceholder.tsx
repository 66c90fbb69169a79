import GallerySlash from 'iconsax-react-nativejs/dist/cjs/GallerySlash';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, LoadingState } from '../../components';
import { describeError } from '../../hooks/describeError';
import { useTranslation } from '../../hooks/useTranslation';
import type { PhotoImage } from './useLoadedImage';

/** Stands in the place of a photo that is loading or cannot be shown. */
export function PhotoPlaceholder({ error, retryLoading }: PhotoImage): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  if (!error) return <LoadingState />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon={GallerySlash}
        title={t('unavailable')}
        message={describeError(error)}
        action={{ label: t('common:retry'), onPress: retryLoading }}
      />
    </ScrollView>
  );
}
