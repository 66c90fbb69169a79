import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../ports/documents';

const FIT_WIDTH = 0;

/** For iOS, where react-native-pdf draws with PDFKit. */
export function PdfViewer({ uri, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  return (
    <View style={styles.viewer} accessibilityLabel={accessibilityLabel}>
      <Pdf
        style={styles.viewer}
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
