import { createTransport, type SendMailOptions } from 'nodemailer';
import { AppError } from '../../src/domain/errors/appError';
import type { MailConfig } from '../config';

export interface MailMessage extends Omit<SendMailOptions, 'from'> {
  /** Shown beside the server's sender address. */
  senderName?: string;
}

export interface Mailer {
  isConfigured: boolean;
  /** Throws `mailNotConfigured`, or nodemailer's error with its `responseCode`. */
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer(config: MailConfig | null): Mailer {
  if (!config) {
    return {
      isConfigured: false,
      sendMail: () => Promise.reject(createNotConfiguredError()),
    };
  }
  const transport = createTransport({
    url: config.smtpUrl,
    // Codes and invoices must not leave the host unencrypted.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(config.smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 3 * SMTP_TIMEOUT_MS,
  });
  return {
    isConfigured: true,
    async sendMail({ senderName = 'Kehrtag', ...message }) {
      await transport.sendMail({
        ...message,
        from: { name: senderName, address: config.senderAddress },
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
}

export function requireMailer(mailer: Mailer): void {
  if (!mailer.isConfigured) throw createNotConfiguredError();
}

function createNotConfiguredError(): AppError {
  return new AppError('mailNotConfigured', 'SMTP_URL is not set');
}
