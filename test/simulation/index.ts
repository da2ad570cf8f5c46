import {
  type Simulation,
  type SimulationOptions,
  createSimulation,
  loadInbox,
} from './simulation';

// The entry for Jest. The benchmarks use ./simulation directly.

let current: Simulation | undefined;
afterEach(() => current?.close());

/** A simulation with an empty world and no app running. It ends the last one. */
export async function simulate(options: SimulationOptions = {}) {
  await current?.close();
  const {createStandIn} = requireOutside('standin');
  return (current = createSimulation(createStandIn(), options));
}

/** `ana` in the foreground with `count` unread loaded, and the log empty. */
export async function simulateInbox(
  count: number,
  {prepare, ...options}: SimulationOptions & {prepare?: (world) => void} = {},
) {
  const sim = await simulate(options);
  sim.world.populate('ana', count, {seed: options.seed});
  prepare?.(sim.world);
  await loadInbox(sim);
  return sim;
}
