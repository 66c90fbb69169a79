import axios from 'axios';
import type { Printer } from '../../src/ports/documents';
import { getAddresses } from '../addresses';
import { showSystemDialog } from '../shell/SystemDialog';
import { FileLink } from './FileLink';
import { PdfViewer } from './PdfViewer';

export const printer: Printer = {
  async renderPdf(html, margins) {
    const response = await axios.post<ArrayBuffer>(
      `${getAddresses().printServiceUrl}/pdf`,
      { html, margins },
      { responseType: 'arraybuffer' },
    );
    return new Uint8Array(response.data);
  },
  async printPdf(uri) {
    const content = (
      <>
        <PdfViewer uri={uri} accessibilityLabel="Pages to print" onError={console.error} />
        <FileLink uri={uri} />
      </>
    );
    await showSystemDialog({ title: 'Print dialog', content });
  },
};
