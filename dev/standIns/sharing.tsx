import type { MailComposer, Sharing } from '../../src/ports/sharing';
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

export const mailComposer: MailComposer = {
  isAvailable: async () => true,
  async composeMail({ recipients, subject, body, attachmentUris }) {
    const content = (
      <>
        <p>To: {recipients.join(', ')}</p>
        <p>Subject: {subject}</p>
        <p>{body}</p>
        {attachmentUris.map((uri) => (
          <FileLink key={uri} uri={uri} />
        ))}
      </>
    );
    const isSent = await showSystemDialog({ title: 'Mail app', content, confirmLabel: 'Send' });
    return isSent ? 'handedOver' : 'cancelled';
  },
};
