import { fromUint8Array } from 'js-base64';
import { lazy, Suspense, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../src/ports/documents';

// A chunk of its own, as on the phone: PDF.js is as large as the rest of the bundle.
const PdfJsPage = lazy(() => import('../../src/infrastructure/PdfJsPage'));

const VIEWER_STYLE = { flex: '1 1 auto', minHeight: 0, overflow: 'auto' };

async function readBase64(uri: string): Promise<string> {
  return fromUint8Array(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

/** Stands in for the web view around Android's viewer. */
export function PdfViewer({ uri, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  return (
    <div tabIndex={0} data-pdf-uri={uri} style={VIEWER_STYLE}>
      <Suspense>
        <PdfJsPage
          key={uri}
          accessibilityLabel={accessibilityLabel}
          readPdfBase64={() => readBase64(uri)}
          onFailed={async (message) => onError(new Error(message))}
        />
      </Suspense>
    </div>
  );
}
