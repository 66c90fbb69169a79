import type { Size } from '../domain/drawing/geometry';
import type { Orientation } from '../domain/photos/photoEdits';

/** The size is in pixels. */
export interface SizedImage extends Size {
  uri: string;
}

export interface ImageProcessor {
  /**
   * Writes a JPEG to the cache: the image at `uri`, upright whatever its EXIF data says, then
   * reduced to at most `maxSide` pixels, then put into `orientation`.
   */
  renderJpeg(uri: string, maxSide: number, orientation?: Orientation): Promise<SizedImage>;
}
