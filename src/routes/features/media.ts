export type MediaParams = {
  PhotoViewer: { photoId: string };
  PhotoEditor: { photoId: string };
  RoofSketch: { propertyId: string };
};

export const mediaScreens = {};
