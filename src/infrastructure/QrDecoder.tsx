import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { QrDecoderProps } from '../ports/analyzer';
import { cropImage } from './cropImage';
import { HiddenView } from './HiddenView';
import QrDecoderPage, { type DecodingJob } from './QrDecoderPage';

/** Decodes in a web view's process. In Hermes, a miss would hold the app's thread for seconds. */
export function QrDecoder({ ref }: QrDecoderProps): ReactElement {
  const [job, setJob] = useState<DecodingJob | null>(null);
  const resolversByJobId = useRef<((bytes: Uint8Array | null) => void)[]>([]);

  useImperativeHandle(ref, () => ({
    async findCode(uri, { side, contrast }) {
      const jpegBase64 = await cropImage(uri, side);
      return new Promise((resolve) => {
        setJob({ id: resolversByJobId.current.length, jpegBase64, contrast });
        resolversByJobId.current.push(resolve);
      });
    },
  }));

  async function resolveJob(jobId: number, bytes: number[] | null): Promise<void> {
    resolversByJobId.current[jobId]?.(bytes && Uint8Array.from(bytes));
  }

  return (
    <HiddenView>
      <QrDecoderPage job={job} onResult={resolveJob} />
    </HiddenView>
  );
}
