import { MailComposerStatus, composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { MailComposer } from '../ports/mailComposer';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ attachmentUris, ...draft }) {
    const { status } = await composeAsync({ ...draft, attachments: attachmentUris });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
  },
};
