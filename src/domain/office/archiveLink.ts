export interface ArchiveLink {
  /** Holds a secret that works once. */
  path: string;
}
