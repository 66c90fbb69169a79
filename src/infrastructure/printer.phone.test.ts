import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer, RENDER_TIMEOUT_MS } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const MARGINS = { top: 25.4, right: 0, bottom: 12.7, left: 50.8 };
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const outputFile = new File(Paths.cache, 'output.pdf');

beforeEach(() => {
  outputFile.write(PDF_BYTES);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: outputFile.uri, numberOfPages: 1 });
});

test('renderPdf asks for A4', async () => {
  await printer.renderPdf('<p>Text</p>', MARGINS);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('renderPdf sets the margins in the way that the platform applies', async () => {
  await printer.renderPdf('<p>Text</p>', MARGINS);
  const expected = Platform.select<object>({
    ios: { html: '<p>Text</p>', margins: { top: 72, right: 0, bottom: 36, left: 144 } },
    android: { html: '<p>Text</p><style>@page { margin: 25.4mm 0mm 12.7mm 50.8mm }</style>' },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

test('renderPdf returns the bytes and leaves no file behind', async () => {
  expect(await printer.renderPdf('', MARGINS)).toEqual(PDF_BYTES);
  expect(outputFile.exists).toBe(false);
});

test('renderPdf rejects when the native call hangs', async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
  const rendering = printer.renderPdf('', MARGINS);
  jest.advanceTimersByTime(RENDER_TIMEOUT_MS);
  jest.useRealTimers();
  await expect(rendering).rejects.toThrow('took more than');
});

test('printPdf resolves when the dialog is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printPdf(outputFile.uri)).resolves.toBeUndefined();
});

test('printPdf rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValue(error);
  await expect(printer.printPdf(outputFile.uri)).rejects.toBe(error);
});
