import { fromUint8Array } from 'js-base64';

export function buildDataUri(mediaType: string, bytes: Uint8Array): string {
  return `data:${mediaType};base64,${fromUint8Array(bytes)}`;
}
