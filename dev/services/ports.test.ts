import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST, resolvePorts } from './ports';

const FREE_PORTS = { PORT: '0', APP_PORT: '0', INBOX_PORT: '0' };

test('every service gets its own port', async () => {
  expect(new Set(Object.values(await resolvePorts(FREE_PORTS))).size).toBe(5);
});

test('a port in use is reported with the variable that changes it', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(resolvePorts({ ...FREE_PORTS, APP_PORT: String(port) })).rejects.toThrow(
    new RegExp(`Port ${port} is already in use.*APP_PORT`),
  );
  server.close();
});

test('a port that is not a number is reported with its variable', async () => {
  await expect(resolvePorts({ PORT: 'http' })).rejects.toThrow('PORT=http is unusable');
});
