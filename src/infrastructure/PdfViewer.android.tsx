import type { DOMProps } from 'expo/dom';
import { File } from 'expo-file-system';
import type { ReactElement } from 'react';
import type { PdfViewerProps } from '../ports/documents';
import PdfJsPage from './PdfJsPage';

const WEB_VIEW_PROPS: DOMProps = {
  // Expo's own web view cannot zoom.
  useExpoDOMWebView: false,
  containerStyle: { flex: 1 },
  style: { flex: 1 },
};

/**
 * Draws with PDF.js in a web view's process. On Android, react-native-pdf closes a document while
 * its render thread still uses it, which crashes the app (wonday/react-native-pdf#1041).
 */
export function PdfViewer({ uri, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  return (
    <PdfJsPage
      key={uri}
      accessibilityLabel={accessibilityLabel}
      readPdfBase64={() => new File(uri).base64()}
      onFailed={async (message) => onError(new Error(message))}
      dom={WEB_VIEW_PROPS}
    />
  );
}
