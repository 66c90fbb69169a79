'use dom';

import type { DOMProps } from 'expo/dom';
import { toUint8Array } from 'js-base64';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// PDF.js then parses on the web view's thread, since a page from `file:` cannot start a worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

/** About 200 dpi for A4, so that small print stays legible when it is zoomed. */
const MAX_CANVAS_WIDTH = 1650;
/** Canvas pixels per screen pixel. With more, scaling the canvas down drops thin strokes. */
const MAX_OVERSAMPLING = 2;
const A4_ASPECT_RATIO = 210 / 297;

interface PdfJsPageProps {
  accessibilityLabel: string;
  readPdfBase64(): Promise<string>;
  onFailed(message: string): Promise<void>;
  dom?: DOMProps;
}

/** Reads once, when it mounts. Expo bundles this for a web view, and passes all values as JSON. */
export default function PdfJsPage({
  accessibilityLabel,
  readPdfBase64,
  onFailed,
}: PdfJsPageProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const openPdf = useEffectEvent(async () => {
    const data = toUint8Array(await readPdfBase64());
    return getDocument({ data, isEvalSupported: false }).promise;
  });
  const reportError = useEffectEvent((error: unknown) => onFailed(String(error)));

  useEffect(() => {
    const opening = openPdf();
    opening.then(setPdf, reportError);
    return () => void opening.then((openedPdf) => openedPdf.destroy()).catch(() => undefined);
  }, []);

  return (
    <div role="document" aria-label={accessibilityLabel} style={{ width: '100%' }}>
      {/* Overrides the tag of Expo's template, which forbids zooming. */}
      <meta
        name="viewport"
        content="width=device-width, initial-scale=1, maximum-scale=4, user-scalable=yes"
      />
      <style>{'body { margin: 0 }'}</style>
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <LazyPage key={index} pdf={pdf} pageNumber={index + 1} onFailed={onFailed} />
        ))}
    </div>
  );
}

interface LazyPageProps extends Pick<PdfJsPageProps, 'onFailed'> {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

/** Has a canvas, of up to 15 MB, only near the viewport: a print job has hundreds of pages. */
function LazyPage({ pdf, pageNumber, onFailed }: LazyPageProps): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const reportError = useEffectEvent((error: unknown) => onFailed(String(error)));

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.forEach(({ isIntersecting }) => setIsNearViewport(isIntersecting)),
      { rootMargin: '50% 0px' },
    );
    if (frameRef.current) observer.observe(frameRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame || !isNearViewport) return;
    let isCurrent = true;
    renderPage(pdf, pageNumber).then(
      (canvas) => {
        if (!isCurrent) return;
        setAspectRatio(canvas.width / canvas.height);
        frame.replaceChildren(canvas);
      },
      (error: unknown) => {
        if (isCurrent) void reportError(error);
      },
    );
    return () => {
      isCurrent = false;
      frame.replaceChildren();
    };
  }, [pdf, pageNumber, isNearViewport]);

  return <div ref={frameRef} style={{ aspectRatio, marginBottom: 10, background: 'white' }} />;
}

async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const width = Math.min(MAX_CANVAS_WIDTH, MAX_OVERSAMPLING * screen.width * devicePixelRatio);
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%';
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error(`The canvas of page ${pageNumber} has no 2D context`);
  await page.render({ canvasContext, viewport }).promise;
  // Frees the page's decoded images.
  page.cleanup();
  return canvas;
}
