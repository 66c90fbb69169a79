import { startSmtpServer } from '../test/support/smtpServer';
import { startTestServer } from '../test/support/testServer';

test('answers the health check', async () => {
  const server = await startTestServer();
  const response = await server.app.inject('/health');
  await server.stop();
  expect(response.json()).toEqual({ status: 'ok' });
});

test('sends mail from the configured address', async () => {
  const smtp = await startSmtpServer();
  const server = await startTestServer({ mail: smtp.config });
  await server.context.mailer.sendMail({ to: 'anna@example.com', subject: 'Hello', text: 'Hi' });
  const message = await smtp.takeMessage('anna@example.com');
  await Promise.all([server.stop(), smtp.stop()]);
  expect(message.from?.value).toEqual([{ name: 'Kehrtag', address: 'kehrtag@example.com' }]);
});
