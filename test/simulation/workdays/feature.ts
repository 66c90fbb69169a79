import type { Random } from '../../../dev/demo/random';
import type { ReceivedMail } from '../../support/smtpServer';
import type { TestDevice } from '../../support/testDevice';
import type { TestServer } from '../../support/testServer';
import type { ServerState } from '../serverState';
import type { SimulatedDevice } from '../simulatedDevice';

export interface ActionContext {
  /** The acting user's device. */
  session: TestDevice;
  /** A property that the device holds. */
  propertyId: string;
  today: string;
  random: Random;
}

export interface WorkdayAction {
  weight: number;
  /** Calls the app's services. Returns a note for the trace, or null if it had nothing to act on. */
  perform(context: ActionContext): Promise<string | null>;
}

/** The state after the last day, when every device has synced without faults. */
export interface FinalState extends ServerState {
  server: TestServer;
  devices: SimulatedDevice[];
  receivedMails: ReceivedMail[];
  /** Holds every record of the district. */
  master: TestDevice;
}

/** One feature's actions and invariants. Each run creates its own, so it may remember events. */
export interface WorkdayFeature {
  actions: Record<string, WorkdayAction>;
  /** Does after each sync what the server's workers would do some time later. */
  runServerJobs?(server: TestServer): Promise<void>;
  /** Runs after each action and each sync, for the device that took the step. */
  checkDevice?(session: TestDevice): Promise<void>;
  checkFinalState?(state: FinalState): Promise<void>;
}
