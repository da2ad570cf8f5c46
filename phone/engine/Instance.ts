import type {Device} from '../Device';
import {TimerQueue} from './Clock';
import {Engine, type Untyped} from './Engine';
import {createScheduler} from './scheduler';

const ERROR_LEVEL = 3;

type TimerArgs = [run: Untyped, delay?: number, ...args: unknown[]];

/** One run of the app's process, with the globals that ReactInstance.cpp sets. */
export class Instance {
  /** Fatal errors, `console.error`s and calls to hosts that are not the test's. */
  readonly problems: string[] = [];
  readonly js: Engine;
  readonly ui: Engine;
  /** The app's timers. Android freezes them while the app is off screen. */
  readonly timers: TimerQueue;
  /** The timers of native code, which never freeze. */
  readonly nativeTimers: TimerQueue;
  appState: 'active' | 'background' = 'background';
  private readonly callable = new Map<string, () => Untyped>();
  private readonly stopFrames: () => void;

  constructor(readonly device: Device) {
    const {clock} = device;
    const fatal = (error: Error): void =>
      void this.problems.push(`Fatal: ${error?.stack ?? error}`);
    this.js = new Engine(clock, fatal);
    this.ui = new Engine(clock, fatal);
    this.timers = new TimerQueue(clock.now);
    this.nativeTimers = new TimerQueue(clock.now);
    this.stopFrames = clock.onFrame(() => {
      this.timers.fireDue(this.js.post);
      this.nativeTimers.fireDue(this.js.post);
    });

    const timer =
      (isRepeating: boolean) =>
      (...[run, delay, ...args]: TimerArgs) =>
        this.timers.add(() => run(...args), Number(delay) || 0, isRepeating);
    const clear = (id: number): void => this.timers.remove(id);
    Object.assign(this.js.global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: this.callable.set.bind(this.callable),
      nativeRuntimeScheduler: createScheduler(this.js, clock.uptime),
      nativePerformanceNow: clock.uptime,
      nativeLoggingHook: (message: string, level: number) =>
        level === ERROR_LEVEL &&
        this.problems.push(`console.error: ${message}`),
      setTimeout: timer(false),
      setInterval: timer(true),
      requestAnimationFrame: (run: Untyped) =>
        this.timers.add(() => run(clock.uptime())),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    });
  }

  call(module: string, method: string, ...args: unknown[]): void {
    this.js.post(() =>
      this.callable.get(module)!()[method](...this.js.copy(args)),
    );
  }

  emit(event: string, body: unknown): void {
    this.call('RCTDeviceEventEmitter', 'emit', event, body);
  }

  stop(): void {
    this.stopFrames();
    this.js.stop();
    this.ui.stop();
  }
}
