import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Random } from '../../dev/demo/random';
import type { SimulatedDevice } from './simulatedDevice';

export interface NetworkObserver {
  /** Called for each response, including those that never reach the device. */
  onResponse(device: SimulatedDevice, response: AxiosResponse, isDelivered: boolean): Promise<void>;
  /** Called while a response is on its way. */
  onInFlight(device: SimulatedDevice): Promise<void>;
}

const FAULT_WEIGHTS = {
  none: 70,
  loseRequest: 5,
  loseResponse: 10,
  repeatRequest: 4,
  deliverAgainLater: 5,
  actWhileInFlight: 6,
};

/** Sends real HTTP requests, and loses, repeats and delays some. */
export class FaultyNetwork {
  hasFaults = false;
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly random: Random,
    private readonly observer: NetworkObserver,
    private readonly countEvent: (name: string) => void,
  ) {}

  async sendRequest(
    device: SimulatedDevice,
    adapter: AxiosAdapter,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const sendOnce = async (isDelivered: boolean) => {
      const response = await adapter({ ...config, signal: undefined });
      await this.observer.onResponse(device, response, isDelivered);
      return response;
    };
    const fault = this.hasFaults ? this.random.pickWeighted(FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') this.countEvent(fault);

    if (fault === 'loseResponse' || fault === 'repeatRequest') await sendOnce(false);
    if (fault === 'loseRequest' || fault === 'loseResponse') throw new AxiosError('Network Error');
    if (fault === 'deliverAgainLater') this.delayedRequests.push(() => sendOnce(false));
    const response = await sendOnce(true);
    if (fault === 'actWhileInFlight') await this.observer.onInFlight(device);
    return response;
  }

  async deliverDelayedRequests(): Promise<void> {
    for (const sendRequest of this.delayedRequests.splice(0)) {
      // After a server restart the kept-alive socket may be closed.
      await sendRequest().catch((error: unknown) => {
        if (!(error instanceof AxiosError)) throw error;
      });
    }
  }
}
