import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A local URI from `FileSystem`. */
  uri: string;
  accessibilityLabel: string;
  onError(error: unknown): void;
}

/** Fills its parent with a PDF's scrollable pages on a transparent background. Works offline. */
export type PdfViewer = ComponentType<PdfViewerProps>;
