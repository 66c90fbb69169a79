import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A local URI from `FileSystem`. */
  uri: string;
  accessibilityLabel: string;
  onError(error: unknown): void;
}

/** Fills its parent with the scrollable pages of a PDF on a transparent ground. Works offline. */
export type PdfViewer = ComponentType<PdfViewerProps>;
