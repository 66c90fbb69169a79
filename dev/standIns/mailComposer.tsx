import type { MailComposer } from '../../src/ports/mailComposer';
import { showSystemDialog } from '../shell/SystemDialog';
import { FileLink } from './FileLink';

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
