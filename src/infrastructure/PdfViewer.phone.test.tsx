import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import PdfJsPage from './PdfJsPage';
import { PdfViewer } from './PdfViewer';

function buildViewer(uri: string, onError = jest.fn()) {
  return <PdfViewer uri={uri} accessibilityLabel="Invoice" onError={onError} />;
}

if (Platform.OS === 'ios') {
  test('reports a file that cannot be opened', () => {
    const onError = jest.fn();
    const error = new Error('Load pdf failed');
    render(buildViewer('file:///broken.pdf', onError));
    screen.UNSAFE_getByType(Pdf).props.onError(error);
    expect(onError).toHaveBeenCalledWith(error);
  });
} else {
  test("passes the file's content to the web view", async () => {
    const file = new File(Paths.document, 'invoice.pdf');
    file.write('%PDF-1.7');
    render(buildViewer(file.uri));
    const base64 = await screen.UNSAFE_getByType(PdfJsPage).props.readPdfBase64();
    expect(atob(base64)).toBe('%PDF-1.7');
  });

  test("reports the web view's failure", async () => {
    const onError = jest.fn();
    render(buildViewer('file:///broken.pdf', onError));
    await screen.UNSAFE_getByType(PdfJsPage).props.onFailed('Invalid PDF structure');
    expect(onError).toHaveBeenCalledWith(new Error('Invalid PDF structure'));
  });

  test('mounts a new web view for another file', () => {
    render(buildViewer('file:///first.pdf'));
    const firstPage = screen.UNSAFE_getByType(PdfJsPage);
    screen.rerender(buildViewer('file:///second.pdf'));
    expect(screen.UNSAFE_getByType(PdfJsPage) === firstPage).toBe(false);
  });
}
