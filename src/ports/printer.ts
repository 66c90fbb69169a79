export interface Printer {
  /**
   * Lays out `html` on A4 pages, offline, and returns the PDF. Images must be inline SVG or
   * base64, since iOS drops local files. Margins are set with the `@page` rule.
   */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Opens the print dialog for the PDF at `uri`. Cancelling the dialog is not an error. */
  printPdf(uri: string): Promise<void>;
}
