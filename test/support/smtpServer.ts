import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailConfig } from '../../server/config';

export interface ReceivedMail extends ParsedMail {
  /** The addresses of the SMTP envelope. */
  recipients: string[];
}

export interface TestSmtpServer {
  /** The `mail` option of `startTestServer`. */
  config: MailConfig;
  messages: ReceivedMail[];
  /** The SMTP reply code, such as 550 or 451, with which each listed recipient is refused. */
  refusals: Map<string, number>;
  /** Waits for a message to `recipient` and removes it from `messages`. */
  takeMessage(recipient: string): Promise<ReceivedMail>;
  stop(): Promise<void>;
}

const MESSAGE_TIMEOUT_MS = 20_000;

export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messages: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const events = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusals.get(address);
      callback(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        messages.push({ ...mail, recipients });
        events.emit('message');
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    config: { smtpUrl: `smtp://127.0.0.1:${port}`, senderAddress: 'kehrtag@example.com' },
    messages,
    refusals,
    async takeMessage(recipient) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      for (;;) {
        const index = messages.findIndex((message) => message.recipients.includes(recipient));
        if (index >= 0) return messages.splice(index, 1)[0];
        await once(events, 'message', { signal });
      }
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
