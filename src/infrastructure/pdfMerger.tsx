import { fromUint8Array, toUint8Array } from 'js-base64';
import { createRef, useImperativeHandle, useState, type ReactElement } from 'react';
import type { PdfMerger } from '../ports/documents';
import { HiddenView } from './HiddenView';
import PdfMergerPage from './PdfMergerPage';

/** The page never answers if the system ends the process of its web view. */
export const MERGE_TIMEOUT_MS = 90_000;

interface MergingJob {
  id: number;
  pdfs: readonly Uint8Array[];
  resolve(pdf: Uint8Array): void;
  reject(error: Error): void;
}

interface HostHandle {
  changeJobs(getJobs: (jobs: MergingJob[]) => MergingJob[]): void;
}

const hostRef = createRef<HostHandle>();
let lastJobId = 0;

function Host(): ReactElement | null {
  const [jobs, changeJobs] = useState<MergingJob[]>([]);
  useImperativeHandle(hostRef, () => ({ changeJobs }), []);
  const [job] = jobs;
  if (!job) return null;

  return (
    <HiddenView>
      <PdfMergerPage
        key={job.id}
        pdfCount={job.pdfs.length}
        readPdfBase64={async (index) => fromUint8Array(job.pdfs[index] ?? new Uint8Array())}
        onMerged={async (pdfBase64) => job.resolve(toUint8Array(pdfBase64))}
        onFailed={async (message) => job.reject(new Error(message))}
      />
    </HiddenView>
  );
}

async function mergePdfs(pdfs: readonly Uint8Array[]): Promise<Uint8Array> {
  const host = hostRef.current;
  if (!host) throw new Error('pdfMerger.Host is not mounted');
  const id = ++lastJobId;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      const message = `Merging ${pdfs.length} PDFs took more than ${MERGE_TIMEOUT_MS} ms`;
      timer = setTimeout(() => reject(new Error(message)), MERGE_TIMEOUT_MS);
      host.changeJobs((jobs) => [...jobs, { id, pdfs, resolve, reject }]);
    });
  } finally {
    clearTimeout(timer);
    host.changeJobs((jobs) => jobs.filter((job) => job.id !== id));
  }
}

/** Merges in a web view's process. Without a JIT, 60 letters take 5 seconds of the app's thread. */
export const pdfMerger: PdfMerger = { Host, mergePdfs };
