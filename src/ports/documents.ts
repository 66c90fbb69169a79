import type { ComponentType } from 'react';

/** In millimetres. */
export interface PageMargins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Printer {
  /**
   * Lays out `html` on A4 pages, offline, and returns the PDF. `html` must not set the page's
   * size or margins, and its images must be inline SVG or base64, since iOS drops local files.
   */
  renderPdf(html: string, margins: PageMargins): Promise<Uint8Array>;
  /** Opens the print dialog for the PDF at `uri`. Cancelling the dialog is not an error. */
  printPdf(uri: string): Promise<void>;
}

export interface PdfMerger {
  /** Shows nothing. `mergePdfs` works while it is mounted. */
  Host: ComponentType;
  /** One PDF in which each of `pdfs` starts on a new sheet. */
  mergePdfs(pdfs: readonly Uint8Array[]): Promise<Uint8Array>;
}

export interface PdfViewerProps {
  /** A local URI from `FileSystem`. */
  uri: string;
  accessibilityLabel: string;
  onError(error: unknown): void;
}

/** Fills its parent with a PDF's scrollable pages on a transparent background. Works offline. */
export type PdfViewer = ComponentType<PdfViewerProps>;

export interface PickedDocument {
  name: string;
  /** For `FileSystem.readUri`. */
  uri: string;
  /** Null if the file's provider reports no size. */
  sizeInBytes: number | null;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. */
  pickDocument(mediaTypes: readonly string[]): Promise<PickedDocument | null>;
}
