import { startSimulation, type Simulation } from './simulation';

let simulation: Simulation;

beforeAll(async () => {
  simulation = await startSimulation();
});
afterAll(() => simulation.stop());

test.each([1, 2, 3, 4])('every invariant holds under the faults of seed %i', async (seed) => {
  expect(await simulation.runSeed(seed)).toBeNull();
});
