'use dom';

import type { DOMProps } from 'expo/dom';
import { toUint8Array } from 'js-base64';
import { useEffect, useEffectEvent } from 'react';
import { decodeJpeg, findQrCode } from '../domain/analyzer/qrImage';

export interface DecodingJob {
  id: number;
  jpegBase64: string;
  contrast: number;
}

interface QrDecoderPageProps {
  job: DecodingJob | null;
  onResult(jobId: number, bytes: number[] | null): Promise<void>;
  dom?: DOMProps;
}

/** Expo bundles this for a web view, and passes its props and results as JSON. */
export default function QrDecoderPage({ job, onResult }: QrDecoderPageProps): null {
  const runJob = useEffectEvent(() => {
    if (!job) return;
    const bytes = findQrCode(decodeJpeg(toUint8Array(job.jpegBase64)), job.contrast);
    void onResult(job.id, bytes && [...bytes]);
  });
  // Each render of the parent delivers the same job as a new object.
  useEffect(() => runJob(), [job?.id]);
  return null;
}
