import { simpleParser, type ParsedMail } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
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
  /** The reply to `RCPT TO` for each listed recipient: `451` or `'550 5.1.1 User unknown'`. */
  refusals: Map<string, number | string>;
  /** Leaves `RCPT TO` unanswered for `recipient` until `resume` is called. */
  stallRecipient(recipient: string): { getSessionCount(): number; resume(): void };
  /** Waits for a message to `recipient` and removes it from `messages`. */
  takeMessage(recipient: string): Promise<ReceivedMail>;
  stop(): Promise<void>;
}

const MESSAGE_TIMEOUT_MS = 20_000;

function createReplyError(reply: string): Error {
  const responseCode = Number.parseInt(reply, 10);
  return Object.assign(new Error(reply.slice(4) || 'Refused'), { responseCode });
}

export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messages: ReceivedMail[] = [];
  const refusals = new Map<string, number | string>();
  const stalledCallbacks = new Map<string, (() => void)[]>();
  const events = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const refusal = refusals.get(address);
      if (stalledCallbacks.has(address)) stalledCallbacks.get(address)!.push(callback);
      else callback(refusal ? createReplyError(String(refusal)) : null);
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
    stallRecipient(recipient) {
      const callbacks: (() => void)[] = [];
      stalledCallbacks.set(recipient, callbacks);
      return {
        getSessionCount: () => callbacks.length,
        resume() {
          stalledCallbacks.delete(recipient);
          for (const callback of callbacks.splice(0)) callback();
        },
      };
    },
    async takeMessage(recipient) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      for (;;) {
        const index = messages.findIndex((message) => message.recipients.includes(recipient));
        if (index >= 0) return messages.splice(index, 1)[0]!;
        await once(events, 'message', { signal });
      }
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
