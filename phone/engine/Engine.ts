import {type Context, Script, constants, createContext} from 'node:vm';

import type {Clock} from './Clock';

/** A value that belongs to the bundle, whose types are gone. */
export type Untyped = any;

/** What Node has and Hermes lacks, so that an app that uses it fails here too. */
const TRIM_TO_HERMES = `
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) {
      delete Intl[name];
    }
  }
`;

const FOLLOW_CLOCK = `now => {
  Date.now = now;
  Date = new Proxy(Date, {
    construct: (Real, args, Target) =>
      Reflect.construct(Real, args.length ? args : [now()], Target),
  });
}`;

/** One JavaScript runtime. An app has two: React Native's and the worklets'. */
export class Engine {
  readonly global: Context = createContext(constants.DONT_CONTEXTIFY);
  /** How many posted jobs have yet to run. */
  backlog = 0;
  private isStopped = false;
  private readonly parse = this.evaluate('JSON.parse');

  constructor(
    clock: Clock,
    private readonly onUncaught: (error: Error) => void,
  ) {
    this.evaluate(TRIM_TO_HERMES);
    this.evaluate(FOLLOW_CLOCK)(clock.now);
    Object.assign(this.global, {
      global: this.evaluate('globalThis'),
      HermesInternal: {hasPromise: () => true},
      TextEncoder,
      atob,
      btoa,
    });
  }

  evaluate(code: string | Script): Untyped {
    const script = typeof code === 'string' ? new Script(code) : code;
    return script.runInContext(this.global);
  }

  /** Rebuilds data from this runtime's own objects and arrays. */
  copy<T>(data: T): T {
    return data === undefined ? data : this.parse(JSON.stringify(data));
  }

  /** Runs a job now. Native code treats whatever it throws as fatal. */
  readonly run = (job: () => unknown): void => {
    try {
      if (!this.isStopped) job();
    } catch (error) {
      this.onUncaught(error as Error);
    }
  };

  /** Runs a job in a later turn, as a call from another thread does. */
  readonly post = (job: () => unknown): void => {
    this.backlog++;
    setImmediate(() => {
      this.backlog--;
      this.run(job);
    });
  };

  /** Makes a native method that works, and answers, in a later turn. */
  promising<Args extends unknown[]>(
    work: (...args: Args) => unknown = () => null,
  ): (...args: Args) => Promise<unknown> {
    return (...args) =>
      new this.global.Promise((resolve: Untyped, reject: Untyped) =>
        this.post(() => {
          try {
            resolve(this.copy(work(...args)));
          } catch (error) {
            reject(new this.global.Error((error as Error).message));
          }
        }),
      );
  }

  stop(): void {
    this.isStopped = true;
  }
}
