export interface MailDraft {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  /** From `FileSystem.writeCacheFile`. */
  attachmentUris: string[];
}

/** Android does not report whether a mail was sent, so `handedOver` is the best result. */
export type ComposeResult = 'handedOver' | 'cancelled';

export interface MailComposer {
  /** False if the device has no mail account. */
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<ComposeResult>;
}
