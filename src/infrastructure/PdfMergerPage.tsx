'use dom';

import type { DOMProps } from 'expo/dom';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { useEffect, useEffectEvent } from 'react';
import { mergePdfs } from '../domain/documents/mergePdfs';

interface PdfMergerPageProps {
  pdfCount: number;
  readPdfBase64(index: number): Promise<string>;
  onMerged(pdfBase64: string): Promise<void>;
  onFailed(message: string): Promise<void>;
  dom?: DOMProps;
}

/** Merges once, when it mounts. Expo bundles this for a web view, and passes all values as JSON. */
export default function PdfMergerPage({
  pdfCount,
  readPdfBase64,
  onMerged,
  onFailed,
}: PdfMergerPageProps): null {
  const runJob = useEffectEvent(() =>
    mergePdfs(pdfCount, async (index) => toUint8Array(await readPdfBase64(index))).then(
      (bytes) => onMerged(fromUint8Array(bytes)),
      (error: unknown) => onFailed(String(error)),
    ),
  );
  useEffect(() => void runJob(), []);
  return null;
}
