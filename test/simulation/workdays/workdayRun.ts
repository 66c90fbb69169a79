import type { AxiosResponse } from 'axios';
import { createRandom, type Random } from '../../../dev/demo/random';
import { addDays, toLocalDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import { renderPendingPdfs } from '../../../src/services/documents/pdfRendering';
import { getSimulatedNow } from '../clock';
import { FaultyNetwork, type NetworkObserver } from '../faultyNetwork';
import { checkConvergence, checkServerConsistency } from '../invariants';
import { readServerState } from '../serverState';
import { SimulatedDevice } from '../simulatedDevice';
import type { SimulationEnvironment } from '../simulationRun';
import { insertWorkdayDistrict } from './district';
import type { WorkdayAction } from './feature';
import { FEATURE_FACTORIES } from './features';

const DAY_COUNT = 4;
const STEPS_PER_DAY = 12;
const DAYS_BETWEEN_WORKDAYS = [1, 4, 20, 95, 370];
const SYNC_PROBABILITY = 0.25;
const ACTION_ATTEMPT_COUNT = 5;
// One round to push, and one to pull what the others pushed.
const SETTLING_ROUND_COUNT = 2;
const DEVICE_WEIGHTS = { master: 30, employee: 40, employeeTablet: 20, colleague: 10 };

/** One seed's workdays, on which a district's users call the app's services on four devices. */
export class WorkdayRun implements NetworkObserver {
  readonly trace: string[] = [];
  private readonly random: Random;
  private readonly network: FaultyNetwork;
  private readonly devices: SimulatedDevice[];
  private readonly features = FEATURE_FACTORIES.map((createFeature) => createFeature());
  /** The sync engine catches what an observer throws, so it is kept for the end of the step. */
  private serverError: Error | null = null;

  constructor(
    private readonly environment: SimulationEnvironment,
    seed: number,
  ) {
    const { server, accountsByDeviceName } = environment;
    this.random = createRandom(`workdays/${seed}`);
    this.network = new FaultyNetwork(this.random, this, (name) => this.recordEvent(name));
    this.devices = Object.keys(DEVICE_WEIGHTS).map(
      (name) =>
        new SimulatedDevice(name, accountsByDeviceName[name], server, this.network, this.random),
    );
  }

  /** Throws at the first violated invariant. */
  async execute(): Promise<void> {
    let today = addDays(toLocalDate(getSimulatedNow()), this.random.getInteger(1, 365));
    for (const device of this.devices) await device.startApp();
    try {
      await insertWorkdayDistrict(this.environment, this.random, today);
      for (const device of this.devices) await this.syncDevice(device);
      this.network.hasFaults = true;
      for (let day = 0; day < DAY_COUNT; day++) {
        this.startDay(today);
        for (let step = 0; step < STEPS_PER_DAY; step++) await this.performStep(today);
        await this.network.deliverDelayedRequests();
        today = addDays(today, this.random.pickItem(DAYS_BETWEEN_WORKDAYS));
      }
      this.network.hasFaults = false;
      for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
        for (const device of this.devices) await this.syncDevice(device);
      }
      await this.checkFinalState();
    } finally {
      for (const device of this.devices) await device.close();
    }
  }

  async onResponse(_device: SimulatedDevice, { status, data, config }: AxiosResponse) {
    if (status >= 500) this.serverError ??= new Error(`${config.url} answered ${status}: ${data}`);
  }

  // Users act between rounds here, so that an invariant can compare the states around an action.
  async onInFlight(): Promise<void> {}

  private recordEvent(name: string, detail = ''): void {
    const { eventCounts } = this.environment;
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    this.trace.push(`${name} ${detail}`);
  }

  private getDevice(name: string): SimulatedDevice {
    return this.devices.find((device) => device.name === name)!;
  }

  private startDay(date: string): void {
    const offsetMs = Date.parse(toTimestamp(date, '09:00')) - getSimulatedNow().getTime();
    this.environment.serverClock.offsetMs = offsetMs;
    for (const device of this.devices) device.clockOffsetMs = offsetMs;
    this.recordEvent('startDay', date);
  }

  private async performStep(today: string): Promise<void> {
    const device = this.getDevice(this.random.pickWeighted(DEVICE_WEIGHTS));
    if (this.random.getBoolean(SYNC_PROBABILITY)) await this.syncDevice(device);
    else await this.performAction(device, today);
  }

  private async syncDevice(device: SimulatedDevice): Promise<void> {
    this.recordEvent('runSync', device.name);
    await device.runSync();
    for (const feature of this.features) await feature.runServerJobs?.(this.environment.server);
    await this.checkDevice(device);
  }

  private async performAction(device: SimulatedDevice, today: string): Promise<void> {
    const { random } = this;
    const session = device.app;
    // One row per contact, so that the block is chosen more often than a house.
    const rows = await session.store.db
      .selectFrom('contact')
      .innerJoin('property', 'property.id', 'contact.propertyId')
      .select('propertyId')
      .orderBy('contact.id')
      .execute();
    if (rows.length === 0) return;
    const { propertyId } = random.pickItem(rows);
    const actions: Record<string, WorkdayAction> = Object.assign(
      {},
      ...this.features.map((feature) => feature.actions),
    );
    const weights = Object.fromEntries(
      Object.entries(actions).map(([name, { weight }]) => [name, weight]),
    );
    for (let attempt = 0; attempt < ACTION_ATTEMPT_COUNT; attempt++) {
      const name = random.pickWeighted(weights);
      const note = await actions[name].perform({ session, propertyId, today, random });
      if (note === null) continue;
      this.recordEvent(name, `${device.name} at ${propertyId}: ${note}`);
      break;
    }
    await renderPendingPdfs(session);
    await this.checkDevice(device);
  }

  private async checkDevice({ app }: SimulatedDevice): Promise<void> {
    if (this.serverError) throw this.serverError;
    for (const feature of this.features) await feature.checkDevice?.(app);
  }

  private async checkFinalState(): Promise<void> {
    const { devices } = this;
    const { server, receivedMails } = this.environment;
    const state = await readServerState(server.context);
    checkServerConsistency(state.recordsById);
    for (const device of devices) await checkConvergence(device, state.recordsById);
    const finalState = {
      ...state,
      server,
      devices,
      receivedMails,
      master: this.getDevice('master').app,
    };
    for (const feature of this.features) await feature.checkFinalState?.(finalState);
  }
}
