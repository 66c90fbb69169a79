import { PhotoCameraScreen } from '../../pages/photos/PhotoCameraScreen';
import { PhotoEditorScreen } from '../../pages/photos/PhotoEditorScreen';
import { PhotoViewerScreen } from '../../pages/photos/PhotoViewerScreen';
import { RoofSketchScreen } from '../../pages/sketch/RoofSketchScreen';
import type { PhotoTarget } from '../../services/photos/photos';

export type MediaParams = {
  PhotoCamera: PhotoTarget;
  PhotoViewer: { photoId: string };
  PhotoEditor: { photoId: string };
  RoofSketch: { propertyId: string };
};

export const mediaScreens = {
  PhotoCamera: PhotoCameraScreen,
  PhotoViewer: PhotoViewerScreen,
  PhotoEditor: PhotoEditorScreen,
  RoofSketch: RoofSketchScreen,
};
