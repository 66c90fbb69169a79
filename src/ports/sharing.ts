import type { Unsubscribe } from './subscription';

export interface SharedFile {
  /** From `FileSystem.writeCacheFile`, so that the recipient sees a readable file name. */
  uri: string;
  mediaType: string;
  title: string;
}

/** The system's share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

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

export interface Links {
  /** Opens `url` in another app. Throws `linkUnsupported` if no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Reports the URLs that other apps send to this one while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
