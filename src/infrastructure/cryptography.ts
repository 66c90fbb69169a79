import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../ports/storage';

export const cryptography: Cryptography = {
  createUuid: () => randomUUID(),
  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
