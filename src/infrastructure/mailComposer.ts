import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { MailComposer } from '../ports/sharing';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ attachmentUris, ...draft }) {
    const { status } = await composeAsync({ ...draft, attachments: attachmentUris });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
  },
};
