import { File } from 'expo-file-system';
import {
  printAsync,
  printToFileAsync,
  type FilePrintOptions,
  type FilePrintResult,
} from 'expo-print';
import { Platform } from 'react-native';
import { MEBIBYTE } from '../domain/limits';
import type { PageMargins, Printer } from '../ports/documents';

const A4_IN_POINTS = { width: 595, height: 842 };
const POINTS_PER_MILLIMETRE = 72 / 25.4;
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
/** For each started mebibyte of HTML, since a run's print job has hundreds of pages. */
export const RENDER_TIMEOUT_MS = 45_000;

function buildIosOptions(html: string, margins: PageMargins): FilePrintOptions {
  return {
    html,
    margins: {
      top: margins.top * POINTS_PER_MILLIMETRE,
      right: margins.right * POINTS_PER_MILLIMETRE,
      bottom: margins.bottom * POINTS_PER_MILLIMETRE,
      left: margins.left * POINTS_PER_MILLIMETRE,
    },
  };
}

function buildAndroidOptions(html: string, margins: PageMargins): FilePrintOptions {
  const { top, right, bottom, left } = margins;
  return {
    html: `${html}<style>@page { margin: ${top}mm ${right}mm ${bottom}mm ${left}mm }</style>`,
    // The WebView would otherwise apply the system's font size to the document.
    textZoom: 100,
  };
}

/** `printToFileAsync` never settles if the system ends the process of its web view. */
function printToFileWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  const timeoutMs = RENDER_TIMEOUT_MS * Math.ceil((options.html?.length || 1) / MEBIBYTE);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync took more than ${timeoutMs} ms`)),
      timeoutMs,
    );
    void printToFileAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  async renderPdf(html, margins) {
    const buildOptions = Platform.OS === 'ios' ? buildIosOptions : buildAndroidOptions;
    const { uri } = await printToFileWithTimeout({
      ...A4_IN_POINTS,
      ...buildOptions(html, margins),
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== IOS_CANCELLATION_CODE) throw error;
    }
  },
};
