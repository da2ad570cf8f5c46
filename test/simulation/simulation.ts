import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {setImmediate as drainMicrotasks} from 'node:timers/promises';

import {deviceChanged} from 'src/redux/device/deviceSlice';
import {type Runtime, createRuntime} from 'src/redux/runtime/runtime';
import type {StandIn} from 'standin/index';

import {START, installClock, override} from './clock';
import {type NetworkSettings, createNetwork} from './network';

export type SimulationOptions = Partial<NetworkSettings> & {seed?: number};
export type Simulation = ReturnType<typeof createSimulation>;

const HOUR = 3_600_000;
const WEB_URL = 'https://github.test';
const HOST = {
  apiUrl: `${WEB_URL}/api`,
  webUrl: WEB_URL,
  statusUrl: `${WEB_URL}/status.json`,
  isDemo: false,
};
const STORAGE_WRITES = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];

/** Mulberry32. */
function seededRandom(seed: number): () => number {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let t = Math.imul(seed ^ (seed >>> 15), seed | 1);
    t ^= t + Math.imul(t ^ (t >>> 7), t | 61);
    return ((t ^ (t >>> 14)) >>> 0) / 2 ** 32;
  };
}

/**
 * The real runtime against a stand-in, on a virtual clock. Nothing happens
 * between the calls that run the clock, and a seed always gives the same run.
 */
export function createSimulation(
  standIn: StandIn,
  {seed = 1, ...settings}: SimulationOptions = {},
) {
  const {world, faults, requests} = standIn;
  const clock = installClock();
  world.clock.source = () => START + clock.now();
  const {network, adapter, errors} = createNetwork(
    standIn,
    clock,
    seededRandom(seed),
    settings,
  );

  let runtime: Runtime;
  let isAlive = false;
  let restoreStorage = () => {};
  const restorers = [
    clock.uninstall,
    override(Math, {random: seededRandom(~seed)}),
    override(axios.defaults, {adapter: sendWhileAlive}),
  ];

  /** A killed app sends nothing, and never hears of what it had sent. */
  async function sendWhileAlive(config) {
    const sender = runtime;
    const reply = isAlive && adapter(config);
    await Promise.allSettled([reply]);
    return isAlive && runtime === sender ? reply : new Promise(() => {});
  }

  /** Runs until `isTrue`, or for `ms`, and says whether it came true. */
  async function runUntil(isTrue: () => unknown, ms: number) {
    const cameTrue = await clock.run(() => errors.length || isTrue(), ms);
    if (errors.length) throw errors.splice(0)[0];
    return cameTrue;
  }

  /** Runs until `isTrue`, and throws if that takes longer than `limit`. */
  async function until(isTrue: () => unknown, limit = HOUR) {
    if (await runUntil(isTrue, limit)) return;
    throw new Error(`Not true within ${limit} ms: ${isTrue}`);
  }

  /** Runs until a promise of the app's has settled, and gives its result. */
  async function wait<T>(promise: Promise<T>, limit = HOUR): Promise<T> {
    let isSettled = false;
    const onSettled = () => (isSettled = true);
    Promise.resolve(promise).then(onSettled, onSettled);
    await until(() => isSettled, limit);
    return promise;
  }

  const setDevice = state => void runtime.app.dispatch(deviceChanged(state));

  /** Ends the app at once. Only the requests that it had sent go on. */
  function kill() {
    if (!isAlive) return;
    isAlive = false;
    const ignored = STORAGE_WRITES.map(name => [name, async () => {}]);
    restoreStorage = override(AsyncStorage, Object.fromEntries(ignored));
    runtime.close();
    clock.dropTimers();
    // What the dead app's pending promises go on to schedule never runs.
    clock.freezeTimers();
  }

  async function killAndCleanUp() {
    kill();
    await drainMicrotasks();
    clock.dropTimers();
    restoreStorage();
  }

  /** Starts the app from what is stored, killing it first if it is running. */
  async function launch(device: object = {isForeground: true}) {
    await killAndCleanUp();
    isAlive = true;
    runtime = createRuntime();
    setDevice(device);
    await wait(runtime.loaded);
    await wait(runtime.activeSession()?.persistence.loaded);
  }

  async function signIn(login = 'ana') {
    const userId = world.addUser(login).databaseId;
    await wait(
      runtime.signIn({
        host: HOST,
        profile: {userId, login, avatarUrl: ''},
        credentials: {token: world.addToken(login), refreshToken: null},
        recordId: null,
      }),
    );
    await wait(runtime.activeSession().persistence.loaded);
  }

  return {
    world,
    faults,
    requests,
    network,
    /** For the scenario's own choices. It does not disturb the network's. */
    random: seededRandom(seed + 2 ** 30),

    get runtime() {
      return runtime;
    },
    get session() {
      return runtime.activeSession();
    },
    get isAlive() {
      return isAlive;
    },
    dispatch: action => runtime.activeSession().store.dispatch(action),
    select: <T>(selector: (state) => T): T =>
      selector(runtime.activeSession().store.getState()),
    setDevice,
    launch,
    signIn,
    kill,

    now: clock.now,
    after: clock.after,
    advance: async (ms: number) => void (await runUntil(() => false, ms)),
    runUntil,
    until,
    wait,
    freezeTimers: clock.freezeTimers,
    thawTimers: () => void (isAlive && clock.thawTimers()),
    jumpPhoneClock: clock.jumpPhoneClock,

    /** Gives back the real clock, and leaves a phone with nothing stored. */
    async close() {
      if (!restorers.length) return;
      await killAndCleanUp();
      restorers.splice(0).forEach(restore => restore());
      await AsyncStorage.clear();
    },
  };
}

/** Launches the app with `ana` signed in, and waits for her inbox to load. */
export async function loadInbox(sim: Simulation) {
  const {network, requests} = sim;
  const restoreNetwork = override(network, {latency: [100, 100], loss: 0});
  await sim.launch();
  await sim.signIn();
  const isQuiet = () =>
    !requests.inFlight && sim.now() - requests.all.at(-1)?.endedAt >= 5000;
  do await sim.advance(1000);
  while (!isQuiet());
  restoreNetwork();
  requests.clear();
  network.bytes = 0;
}
