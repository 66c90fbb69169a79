import { createBackup, restoreBackup } from '../support/serverBackup';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDistrict, logInTestAccount } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { getSimulatedNow, resetClock } from './clock';
import { SimulationRun, type SimulationEnvironment } from './simulationRun';
import { WorkdayRun } from './workdays/workdayRun';

/** `sync` edits records under every fault. `workdays` calls the app's services over several days. */
const SCENARIOS = { sync: SimulationRun, workdays: WorkdayRun };
export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export interface SimulationFailure {
  error: unknown;
  /** The events up to the failure. */
  trace: string[];
}

export interface Simulation {
  eventCounts: Record<string, number>;
  runSeed(scenario: ScenarioName, seed: number): Promise<SimulationFailure | null>;
  stop(): Promise<void>;
}

/** Starts the real server on a temporary database, with five devices in two districts. */
export async function startSimulation(): Promise<Simulation> {
  const serverClock = { offsetMs: 0 };
  const smtp = await startSmtpServer();
  const server = await startTestServer({
    mail: smtp.config,
    getNow: () => getSimulatedNow(serverClock.offsetMs),
  });
  const { master, employee, colleague } = await createTestDistrict(server);
  const employeeTablet = await logInTestAccount(server, employee.user.email);
  const { master: foreignMaster } = await createTestDistrict(server);
  const initialState = await createBackup(server.context);
  const environment: SimulationEnvironment = {
    server,
    serverClock,
    receivedMails: smtp.messages,
    accountsByDeviceName: { master, employee, employeeTablet, colleague, foreignMaster },
    eventCounts: {},
  };
  return {
    eventCounts: environment.eventCounts,
    async runSeed(scenario, seed) {
      resetClock();
      serverClock.offsetMs = 0;
      smtp.messages.length = 0;
      await restoreBackup(server.context, initialState);
      const run = new SCENARIOS[scenario](environment, seed);
      return run.execute().then(
        () => null,
        (error: unknown) => ({ error, trace: run.trace }),
      );
    },
    async stop() {
      await server.stop();
      await smtp.stop();
    },
  };
}
