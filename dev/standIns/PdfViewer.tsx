import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../src/ports/documents';
import { getAddresses } from '../addresses';

type PdfJs = typeof import('unpdf/pdfjs');

const PIXEL_RATIO = 2;
const VIEWER_STYLE = { flex: '1 1 auto', minHeight: 0, overflow: 'auto' };

async function renderPages(uri: string, width: number): Promise<HTMLCanvasElement[]> {
  // Loaded by the browser, since PDF.js is an ES module as large as the rest of the bundle.
  const moduleUrl = `${getAddresses().printServiceUrl}/pdfjs.mjs`;
  const { getDocument } = (await import(/* @metro-ignore */ moduleUrl)) as PdfJs;
  const data = await (await fetch(uri)).arrayBuffer();
  const loadingTask = getDocument({ data, disableFontFace: true });
  const pdf = await loadingTask.promise;

  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const scale = (width * PIXEL_RATIO) / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await loadingTask.destroy();
  return canvases;
}

export function PdfViewer({ uri, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, window.innerWidth).then(
      (canvases) => isCurrent && container.current?.replaceChildren(...canvases),
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      ref={container}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      data-pdf-uri={uri}
      style={VIEWER_STYLE}
    />
  );
}
