export interface Cryptography {
  createUuid(): string;
  /** Returns the digest in lower-case hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
