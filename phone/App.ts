import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type {Yoga} from 'yoga-layout/load';

import type {Device} from './Device';
import {loadBundle, symbolicate} from './bundles';
import {Instance} from './engine/Instance';
import {ROOT_TAG, Surface} from './fabric/Surface';
import {installNativeSide} from './modules/install';

const PATIENCE_MS = 60_000;

/** The app's process: the exported bundle, running on a device. */
export class App {
  readonly instance: Instance;
  readonly surface: Surface;
  readonly native: ReturnType<typeof installNativeSide>;

  /** Loads the bundle and mounts nothing, as a background launch does. */
  constructor(
    readonly device: Device,
    yoga: Yoga,
    appState: Instance['appState'],
    bundle = loadBundle(device.platform),
  ) {
    this.instance = new Instance(device);
    this.surface = new Surface(this.instance.js, yoga);
    this.native = installNativeSide(this.instance, this.surface);
    this.setAppState(appState);
    const {js} = this.instance;
    js.run(() => js.evaluate(bundle));
  }

  mount(): void {
    const {js} = this.instance;
    const parameters = {rootTag: ROOT_TAG, initialProps: {}, fabric: true};
    js.post(() =>
      js.global.RN$AppRegistry.runApplication('main', js.copy(parameters)),
    );
  }

  /** The user goes to the home screen, or comes back. */
  moveTo(appState: Instance['appState']): void {
    this.setAppState(appState);
    this.instance.emit('appStateDidChange', {app_state: appState});
  }

  /** The system's alarm goes off. Resolves to what the task reports. */
  async runBackgroundTask(name: string): Promise<unknown> {
    const {tasks} = this.native;
    // For as long as a task runs, Android lets timers run too.
    this.instance.timers.isFrozen = false;
    const id = tasks.start(name);
    await this.until('the task to end', () => tasks.results.has(id));
    this.setAppState(this.instance.appState);
    return tasks.results.get(id);
  }

  /**
   * Resolves to the first truthy result, read while the app has no work in hand.
   * Any problem in the app ends the wait.
   */
  async until<T>(what: string, read: () => T): Promise<NonNullable<T>> {
    const {js, ui} = this.instance;
    const deadline = Date.now() + PATIENCE_MS;
    while (Date.now() < deadline) {
      await nextTurn();
      this.check();
      if (js.backlog + ui.backlog > 0) continue;
      const result = read();
      if (result) return result;
      await sleep(20);
    }
    const words = this.surface.views.flatMap(view => view.props.text ?? []);
    throw new Error(`Waited in vain for ${what}. Mounted: ${words.join('|')}`);
  }

  /** Lets the app do all that needs neither a timer nor the network. */
  async settle(): Promise<void> {
    await this.until('the app to rest', () => true);
  }

  /** Throws the problems that have come up since the last check. */
  check(): void {
    const problems = this.instance.problems.splice(0);
    if (problems.length) throw new Error(symbolicate(problems.join('\n')));
  }

  /** Ends the process without warning, as the system may. */
  kill(): void {
    this.instance.stop();
  }

  private setAppState(appState: Instance['appState']): void {
    this.instance.appState = appState;
    // JavaTimerManager.kt stops every timer while the activity is paused.
    this.instance.timers.isFrozen =
      this.device.platform === 'android' && appState === 'background';
  }
}
