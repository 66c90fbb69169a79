import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

interface DatabaseProxy {
  url: string;
  /** Drops all connections and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
  resume(): Promise<void>;
  /** Accepts connections and forwards nothing, until `stop`. */
  silence(): void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isSilent = false;
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
    if (isSilent) socket.unpipe();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    silence() {
      isSilent = true;
      sockets.forEach((socket) => socket.unpipe());
    },
    async stop() {
      isSilent = false;
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => proxy.close(resolve));
    },
    async resume() {
      await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
