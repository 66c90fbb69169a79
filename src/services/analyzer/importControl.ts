/** Lets a screen cancel an import and show its progress. */
export interface ImportControl {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}
