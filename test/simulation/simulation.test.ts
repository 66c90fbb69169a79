import { SCENARIO_NAMES, startSimulation, type Simulation } from './simulation';

// A seed takes several seconds of CPU time, and `npm test` runs it beside the build.
jest.setTimeout(180_000);

let simulation: Simulation;

beforeAll(async () => {
  simulation = await startSimulation();
});
afterAll(() => simulation.stop());

describe.each(SCENARIO_NAMES)('the %s scenario', (scenario) => {
  test.each([1, 2, 3, 4])('keeps every invariant under the faults of seed %i', async (seed) => {
    expect(await simulation.runSeed(scenario, seed)).toBeNull();
  });
});
