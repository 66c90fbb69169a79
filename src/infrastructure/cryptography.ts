import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../ports/storage';

export const cryptography: Cryptography = {
  createUuid: () => randomUUID(),
  // `getRandomBytes` would fall back to `Math.random` in a development build.
  createRandomHex: (byteCount) => encodeHex(getRandomValues(new Uint8Array(byteCount))),
  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return encodeHex(new Uint8Array(hash));
  },
};

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
