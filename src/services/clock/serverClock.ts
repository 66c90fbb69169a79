import type { AxiosAdapter } from 'axios';
import { createObservableValue } from '../../concurrency/observableValue';
import { MINUTE_MS } from '../../domain/dates/durations';
import { SERVER_TIME_HEADER } from '../../domain/dates/serverTime';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/subscription';

/** The server's time minus the device's. It is 0 while the device's clock is about right. */
export interface ClockOffset {
  getOffsetMs(): number;
  subscribe(listener: () => void): Unsubscribe;
}

/** A `clock` with the server's time, and the `http` transport from whose responses it learns it. */
export interface ServerClock extends Pick<Platform, 'clock' | 'http'> {
  offset: ClockOffset;
  /** Restores the last offset, for a launch without a connection. */
  loadStoredOffset(): Promise<void>;
}

interface ClockSample {
  deviceMs: number;
  serverMs: number;
}

const STORAGE_KEY = 'clockSample';
const TOLERANCE_MS = 5 * MINUTE_MS;
const SAMPLE_PRECISION_MS = MINUTE_MS;

export function createServerClock({
  clock: deviceClock,
  http,
  secureStorage,
}: Pick<Platform, 'clock' | 'http' | 'secureStorage'>): ServerClock {
  const storedSample = createObservableValue<ClockSample | null>(null);

  const getDeviceMs = (): number => deviceClock.getNow().getTime();
  const getOffsetMs = (): number => computeOffsetMs(storedSample.getValue(), getDeviceMs());

  async function saveSample(newSample: ClockSample): Promise<void> {
    const sample = storedSample.getValue();
    if (Math.abs(newSample.serverMs - newSample.deviceMs) <= TOLERANCE_MS) {
      if (!sample) return;
      storedSample.setValue(null);
      await secureStorage.deleteItem(STORAGE_KEY);
    } else if (!sample || !isSimilarSample(sample, newSample)) {
      storedSample.setValue(newSample);
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(newSample));
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    const startMs = getDeviceMs();
    const response = await http.adapter(config);
    const deviceMs = getDeviceMs();
    const serverMs = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
    // After a long download, or with the app suspended meanwhile, the header is outdated.
    if (!Number.isNaN(serverMs) && Math.abs(deviceMs - startMs) <= SAMPLE_PRECISION_MS) {
      // Without the keychain, the offset still holds until the app ends.
      await saveSample({ deviceMs, serverMs }).catch(() => undefined);
    }
    return response;
  };

  return {
    clock: { getNow: () => new Date(getDeviceMs() + getOffsetMs()) },
    http: { ...http, adapter },
    offset: { getOffsetMs, subscribe: storedSample.subscribe },
    async loadStoredOffset() {
      const json = await secureStorage.getItem(STORAGE_KEY);
      if (json && !storedSample.getValue()) storedSample.setValue(JSON.parse(json) as ClockSample);
    },
  };
}

/** A sample is void once the user seems to have corrected the device's clock, in either direction. */
function computeOffsetMs(sample: ClockSample | null, deviceMs: number): number {
  if (!sample) return 0;
  const offsetMs = sample.serverMs - sample.deviceMs;
  const wasSetBack = offsetMs < 0 && deviceMs < sample.deviceMs - SAMPLE_PRECISION_MS;
  const hasCaughtUp = offsetMs > 0 && deviceMs > sample.serverMs - SAMPLE_PRECISION_MS;
  return wasSetBack || hasCaughtUp ? 0 : offsetMs;
}

function isSimilarSample(first: ClockSample, second: ClockSample): boolean {
  return (
    Math.abs(first.deviceMs - second.deviceMs) <= SAMPLE_PRECISION_MS &&
    Math.abs(first.serverMs - second.serverMs) <= SAMPLE_PRECISION_MS
  );
}
