import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Platform } from '../../src/ports/platform';
import { createTestPlatform } from './testPlatform';

export interface LinkProfile {
  /** Shared by both directions. */
  kilobitsPerSecond: number;
  /** The time until all connections drop the next time. */
  getDropIntervalMs?(): number;
  /** By default the bytes pass at once, and only the device's clock and timeouts see the delay. */
  isRealTime?: boolean;
}

const SEGMENT_BYTES = 1400;
// A timer fires late. The link makes up for that much, or it would be slower than its profile.
const TIMER_SLACK_MS = 25;

/** A TCP proxy on loopback that stands for a mobile link between one device and the server. */
export class ThrottlingProxy {
  url = '';
  /** Since the last `setProfile`, headers included. */
  traffic = { sentBytes: 0, receivedBytes: 0, dropCount: 0 };
  /** Each request since the last `setProfile`, such as `POST /sync/push`. */
  requests: string[] = [];
  /** Holds a request back until it resolves. */
  beforeRequest: (request: string) => Promise<unknown> = async () => {};

  private profile: LinkProfile = { kilobitsPerSecond: Infinity };
  private transmissionMs = 0;
  private nextDropMs = Infinity;
  private busyUntilMs = 0;
  private readonly sockets = new Set<Socket>();
  private readonly silentSockets = new WeakSet<Socket>();
  private readonly events = new EventEmitter();
  private readonly listener = createServer({ noDelay: true });

  static async start(serverUrl: string): Promise<ThrottlingProxy> {
    const proxy = new ThrottlingProxy();
    const { hostname, port } = new URL(serverUrl);
    proxy.listener.on('connection', (deviceSocket) => {
      const serverSocket = connect({ host: hostname, port: Number(port), noDelay: true });
      void proxy.forwardData(deviceSocket, serverSocket, 'sentBytes');
      void proxy.forwardData(serverSocket, deviceSocket, 'receivedBytes');
    });
    await once(proxy.listener.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.listener.address() as AddressInfo).port}`;
    return proxy;
  }

  setProfile(profile: LinkProfile): void {
    this.profile = profile;
    this.traffic = { sentBytes: 0, receivedBytes: 0, dropCount: 0 };
    this.requests = [];
    this.scheduleDrop();
  }

  /** The next connection that carries data discards all of it, and stays open. Resolves then. */
  silenceNextConnection(): Promise<void> {
    return new Promise((resolve) => {
      this.events.once('data', (socket: Socket) => {
        this.silentSockets.add(socket);
        resolve();
      });
    });
  }

  /** A clock and an HTTP transport for which only transmissions take time. */
  createDevicePorts(): Pick<Platform, 'clock' | 'http'> {
    const { http } = createTestPlatform();
    const startMs = Date.now();
    const adapter: typeof http.adapter = async (config) => {
      const request = `${config.method?.toUpperCase()} ${config.url}`;
      this.requests.push(request);
      await this.beforeRequest(request);

      const timeout = new AbortController();
      const deadlineMs = this.transmissionMs + (config.timeout ?? Infinity);
      const checkDeadline = () => this.transmissionMs > deadlineMs && timeout.abort();
      const signal = AbortSignal.any([timeout.signal, config.signal as AbortSignal]);
      this.events.on('transmitted', checkDeadline);
      try {
        return await http.adapter({ ...config, signal, timeout: 0 });
      } finally {
        this.events.off('transmitted', checkDeadline);
      }
    };
    return {
      clock: { getNow: () => new Date(startMs + this.transmissionMs) },
      http: { ...http, adapter },
    };
  }

  async stop(): Promise<void> {
    this.sockets.forEach((socket) => socket.destroy());
    await new Promise((resolve) => this.listener.close(resolve));
  }

  private async forwardData(
    source: Socket,
    destination: Socket,
    counter: 'sentBytes' | 'receivedBytes',
  ): Promise<void> {
    this.sockets.add(source);
    try {
      for await (const data of source) {
        this.events.emit('data', source);
        if (this.silentSockets.has(source)) continue;
        for (let start = 0; start < data.length && destination.writable; start += SEGMENT_BYTES) {
          const segment: Buffer = data.subarray(start, start + SEGMENT_BYTES);
          this.traffic[counter] += segment.length;
          await this.transmitSegment(segment.length);
          if (destination.writable) destination.write(segment);
        }
      }
    } catch {
      // A connection that is dropped or reset ends like any other.
    }
    this.sockets.delete(source);
    destination.destroySoon();
  }

  private async transmitSegment(byteCount: number): Promise<void> {
    const durationMs = (8 * byteCount) / this.profile.kilobitsPerSecond;
    if (this.profile.isRealTime) {
      const nowMs = performance.now();
      this.busyUntilMs = Math.max(this.busyUntilMs, nowMs - TIMER_SLACK_MS) + durationMs;
      if (this.busyUntilMs > nowMs) await sleep(this.busyUntilMs - nowMs);
    }
    this.transmissionMs += durationMs;
    this.events.emit('transmitted');
    if (this.transmissionMs < this.nextDropMs) return;
    this.traffic.dropCount++;
    this.sockets.forEach((socket) => socket.destroy());
    this.scheduleDrop();
  }

  private scheduleDrop(): void {
    this.nextDropMs = this.transmissionMs + (this.profile.getDropIntervalMs?.() ?? Infinity);
  }
}
