import type { AxiosResponse } from 'axios';
import { v4 as createUuid } from 'uuid';
import { createRandom, type Random } from '../../dev/demo/random';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import type { PushResponse } from '../../src/domain/sync/protocol';
import { createBackup, restoreBackup, type ServerBackup } from '../support/serverBackup';
import type { ReceivedMail } from '../support/smtpServer';
import { insertServerRecords } from '../support/syncRequests';
import type { TestAccount } from '../support/testAccounts';
import { buildTestHouse, toRecordBatch } from '../support/testRecords';
import type { TestServer } from '../support/testServer';
import { ChangeLedger } from './changeLedger';
import { FaultyNetwork, type NetworkObserver } from './faultyNetwork';
import { checkLoadedRecords, repeatFirstSync } from './firstSync';
import { checkConvergence, checkFiles, checkResponse, checkServerConsistency } from './invariants';
import { checkForwardedEdits, endBegunVisits, SeenMarkers } from './lateWork';
import { checkLoans } from './loans';
import { readServerRecords, readServerState } from './serverState';
import { SimulatedDevice } from './simulatedDevice';
import { checkConflictCards } from './simulatedForms';
import { UserActions } from './userActions';

export interface SimulationEnvironment {
  server: TestServer;
  receivedMails: ReceivedMail[];
  serverClock: { offsetMs: number };
  accountsByDeviceName: Record<keyof typeof DEVICE_WEIGHTS, TestAccount>;
  /** How often each event has happened, over all runs. */
  eventCounts: Record<string, number>;
}

const STEP_COUNT = 60;
const DAY_MS = 86_400_000;
// One round to push, and one to pull what the others pushed.
const SETTLING_ROUND_COUNT = 2;

const DEVICE_WEIGHTS = {
  master: 32,
  employee: 28,
  employeeTablet: 20,
  colleague: 16,
  foreignMaster: 4,
};

const STEP_WEIGHTS = {
  performUserAction: 680,
  runSync: 230,
  killAppDuringSync: 25,
  restartApp: 10,
  repeatFirstSync: 20,
  toggleConnection: 15,
  deliverDelayedRequests: 20,
  expireTokens: 10,
  setWrongClocks: 15,
  restartServer: 2,
  takeBackup: 10,
  restoreServer: 6,
};

/** One seed's sequence of events, on a server that holds nothing but the accounts. */
export class SimulationRun implements NetworkObserver {
  readonly trace: string[] = [];
  private readonly random: Random;
  private readonly network: FaultyNetwork;
  private readonly devices: SimulatedDevice[];
  private readonly ledger = new ChangeLedger();
  private readonly seenMarkers = new SeenMarkers();
  private readonly server: TestServer;
  private backup!: ServerBackup;
  private readonly filesAtRestore = new Map<SimulatedDevice, string[]>();
  /** The sync engine catches what an observer throws, so it is kept for the end of the step. */
  private observerError: unknown = null;

  constructor(
    private readonly environment: SimulationEnvironment,
    seed: number,
  ) {
    this.server = environment.server;
    this.random = createRandom(`simulation/${seed}`);
    this.network = new FaultyNetwork(this.random, this, (name) => this.recordEvent(name));
    this.devices = Object.entries(environment.accountsByDeviceName).map(
      ([name, account]) =>
        new SimulatedDevice(name, account, this.server, this.network, this.random),
    );
  }

  /** Throws at the first violated invariant. */
  async execute(): Promise<void> {
    for (const device of this.devices) await device.startApp();
    try {
      await this.insertHouses();
      await this.takeBackup();
      for (const device of this.devices) await device.runSync();
      this.network.hasFaults = true;
      for (let step = 0; step < STEP_COUNT; step++) await this.performStep();
      this.network.hasFaults = false;
      await this.synchronizeAllDevices();
      for (const { forms } of this.devices) await forms.saveAllInputs(this.ledger);
      await this.synchronizeAllDevices();
      for (const device of this.devices) await endBegunVisits(device);
      await this.checkInvariants();
      await this.checkEndOfLoans();
    } finally {
      for (const device of this.devices) await device.close();
    }
  }

  async onResponse(device: SimulatedDevice, response: AxiosResponse, isDelivered: boolean) {
    const { status, data, config } = response;
    await this.captureError(async () => {
      if (status >= 500) throw new Error(`${config.url} answered ${status}: ${data}`);
      if (status !== 200 || !/^\/sync\/(push|pull)/.test(config.url!)) return;
      const body: PushResponse = JSON.parse(data);
      this.seenMarkers.addMarkers(device, `${config.data}${isDelivered ? data : ''}`);
      if (Object.keys(body.changes).length > 0) {
        checkResponse(device, body, await readServerRecords(this.server.context));
      }
      if (isDelivered)
        this.ledger.addReportedConflict(body.results?.map((result) => result.overwritten));
    });
  }

  async onInFlight(device: SimulatedDevice): Promise<void> {
    if (!device.isAboutToBeKilled()) await this.captureError(() => this.performUserAction(device));
  }

  private async captureError(work: () => Promise<void>): Promise<void> {
    await work().catch((error: unknown) => (this.observerError ??= error));
  }

  private recordEvent(name: string, detail = ''): void {
    const { eventCounts } = this.environment;
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    this.trace.push(`${name} ${detail}`);
  }

  private async performStep(): Promise<void> {
    const { random, environment } = this;
    const name = random.pickWeighted(STEP_WEIGHTS);
    const deviceName = random.pickWeighted(DEVICE_WEIGHTS);
    const device = this.devices.find((candidate) => candidate.name === deviceName)!;
    if (name !== 'performUserAction') this.recordEvent(name, device.name);
    const steps: Record<typeof name, () => unknown> = {
      performUserAction: () => this.performUserAction(device),
      runSync: () => device.runSync(),
      killAppDuringSync: () => device.killDuringSync(random.getInteger(0, 50)),
      restartApp: () => device.restartApp(),
      repeatFirstSync: () => repeatFirstSync(device, this.ledger),
      toggleConnection: () => device.app.setOnline(random.getBoolean(0.5)),
      deliverDelayedRequests: () => this.network.deliverDelayedRequests(),
      expireTokens: () => (environment.serverClock.offsetMs += DAY_MS),
      setWrongClocks: () => {
        device.clockOffsetMs = random.getInteger(-30, 400) * DAY_MS;
        environment.serverClock.offsetMs += random.getInteger(-1, 1) * DAY_MS;
      },
      restartServer: () => this.server.restart(),
      takeBackup: () => this.takeBackup(),
      restoreServer: () => this.restoreServer(),
    };
    await steps[name]();
    if (this.observerError) throw this.observerError;
    await checkLoadedRecords(this.server.context, device);
  }

  private async performUserAction(device: SimulatedDevice): Promise<void> {
    const action = await new UserActions(device, this.ledger, this.random).performRandomAction();
    if (action) this.recordEvent(action.name, `${device.name} ${action.recordId}`);
  }

  private async insertHouses(): Promise<void> {
    const createId = () => createUuid({ random: this.random.getBytes(16) });
    const { employee, colleague, foreignMaster } = this.environment.accountsByDeviceName;
    for (const { id, districtId } of [employee.user, colleague.user, foreignMaster.user]) {
      const { property, unit, contact, appointment, installation } = buildTestHouse(id, createId);
      const batch = toRecordBatch({ property, unit, contact, appointment, installation });
      await insertServerRecords(this.server, districtId, batch);
    }
  }

  private async takeBackup(): Promise<void> {
    this.backup = await createBackup(this.server.context);
  }

  private async restoreServer(): Promise<void> {
    const { context } = this.server;
    const stateBefore = await readServerState(context);
    await restoreBackup(context, this.backup);
    await markDatabaseRestored(context);
    await this.ledger.noteRestore(stateBefore, await readServerState(context), this.devices);
    await this.takeBackup();
    for (const device of this.devices) {
      const rows = await device.app.store.db.selectFrom('document').select('pdfUri').execute();
      const fileKeys = rows.map(({ pdfUri }) => pdfUri!);
      this.filesAtRestore.set(device, fileKeys);
    }
  }

  private async synchronizeAllDevices(): Promise<void> {
    for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
      for (const device of this.devices) {
        device.app.setOnline(true);
        await device.runSync();
      }
    }
    if (this.observerError) throw this.observerError;
  }

  private async checkInvariants(): Promise<void> {
    const { context } = this.server;
    const state = await readServerState(context);
    checkServerConsistency(state.recordsById);
    await checkLoans(context, state);
    for (const device of this.devices) {
      await checkConflictCards(device);
      await checkConvergence(device, state.recordsById);
      await checkFiles(context, device, state.recordsById, this.filesAtRestore.get(device));
    }
    await this.ledger.checkChanges(state, this.devices);
    // A restore takes the flags and the history that these checks rely on.
    if (this.filesAtRestore.size > 0) return;
    this.seenMarkers.checkDeletions(state);
    for (const device of this.devices) await checkForwardedEdits(device, state);
  }

  /** A week later, no device keeps a property whose loan has ended. */
  private async checkEndOfLoans(): Promise<void> {
    this.environment.serverClock.offsetMs += 7 * DAY_MS;
    for (const device of this.devices) await device.runSync();
    if (this.observerError) throw this.observerError;
    const recordsById = await readServerRecords(this.server.context);
    for (const device of this.devices) await checkConvergence(device, recordsById);
  }
}
