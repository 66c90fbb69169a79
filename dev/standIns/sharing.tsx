import type { Sharing } from '../../src/ports/sharing';
import { showSystemDialog } from '../shell/SystemDialog';
import { FileLink } from './FileLink';

const DIALOG_TITLE = 'Share sheet';

export const sharing: Sharing = {
  async shareFile({ uri }) {
    await showSystemDialog({ title: DIALOG_TITLE, content: <FileLink uri={uri} /> });
  },
  async shareText(text) {
    await showSystemDialog({ title: DIALOG_TITLE, content: text });
  },
};
