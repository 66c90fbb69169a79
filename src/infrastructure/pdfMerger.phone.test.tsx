import { act, render } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { MERGE_TIMEOUT_MS, pdfMerger } from './pdfMerger';

const LETTER_WIDTH = 100;

async function createPdf(pageCount: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) pdf.addPage([LETTER_WIDTH, 200]);
  return pdf.save();
}

// Under jest, the page runs in place and not in a web view.
async function mergeInHost(pdfs: Uint8Array[]): Promise<Uint8Array> {
  let outcome!: Promise<[PromiseSettledResult<Uint8Array>]>;
  let merged!: Promise<Uint8Array>;
  act(() => {
    merged = pdfMerger.mergePdfs(pdfs);
    outcome = Promise.allSettled([merged]);
  });
  await act(() => outcome);
  return merged;
}

beforeEach(() => {
  render(<pdfMerger.Host />);
});

afterEach(() => {
  jest.useRealTimers();
});

test('starts each PDF on a new sheet', async () => {
  const merged = await mergeInHost(await Promise.all([1, 2, 1].map(createPdf)));
  const pages = (await PDFDocument.load(merged)).getPages();
  const kinds = pages.map((page) => (page.getWidth() === LETTER_WIDTH ? 'letter' : 'blank'));
  expect(kinds).toEqual(['letter', 'blank', 'letter', 'letter', 'letter']);
});

test('rejects an unreadable PDF, and then runs the next job', async () => {
  await expect(mergeInHost([Uint8Array.of(1, 2, 3)])).rejects.toThrow('No PDF header');
  const merged = await mergeInHost([await createPdf(2)]);
  expect((await PDFDocument.load(merged)).getPageCount()).toBe(2);
});

test('rejects a job that the page has not answered in time', async () => {
  jest.useFakeTimers();
  await act(async () => {
    const rejection = expect(pdfMerger.mergePdfs([])).rejects.toThrow(`${MERGE_TIMEOUT_MS} ms`);
    jest.advanceTimersByTime(MERGE_TIMEOUT_MS);
    await rejection;
  });
});
