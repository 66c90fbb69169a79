import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getCanvasSize } from '../../domain/photos/photoEdits';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { DrawingSurface } from '../drawing/DrawingSurface';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import type { PhotoImage } from './useLoadedImage';

export function ZoomablePhoto({ image, ...state }: PhotoImage): ReactElement {
  const { getEntityLabel } = useRecordLabels();
  if (!image) return <PhotoPlaceholder {...state} />;
  return (
    <DrawingSurface
      label={getEntityLabel('photo')}
      canvasSize={getCanvasSize(image, 0)}
      marks={[]}
      background={<Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />}
    />
  );
}
