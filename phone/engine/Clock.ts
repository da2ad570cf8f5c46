const FRAME_MS = 16;

type Timer = {dueAt: number; run: () => void; period?: number};

/** Timers that fire on the display's frames, as on both platforms. */
export class TimerQueue {
  isFrozen = false;
  private readonly timers = new Map<number, Timer>();
  private lastId = 0;

  constructor(private readonly now: () => number) {}

  add(run: () => void, delay = 0, isRepeating = false): number {
    const period = isRepeating ? delay : undefined;
    this.timers.set(++this.lastId, {dueAt: this.now() + delay, run, period});
    return this.lastId;
  }

  remove(id: number): void {
    this.timers.delete(id);
  }

  /** Each timer gets a turn of its own, so microtasks run between them. */
  fireDue(inTurn: (job: () => void) => void): void {
    if (this.isFrozen) return;
    const now = this.now();
    const due = [...this.timers].filter(([, timer]) => timer.dueAt <= now);
    for (const [id, timer] of due.sort(([, a], [, b]) => a.dueAt - b.dueAt)) {
      timer.dueAt = now + (timer.period ?? Infinity);
      inTurn(() => {
        if (!this.timers.has(id)) return;
        if (timer.period === undefined) this.remove(id);
        timer.run();
      });
    }
  }
}

/** The phone's time: real time, plus whatever a test has skipped. */
export class Clock {
  private skipped = 0;
  private readonly start = Date.now();

  readonly now = (): number => Date.now() + this.skipped;
  readonly uptime = (): number => this.now() - this.start;

  skip(milliseconds: number): void {
    this.skipped += milliseconds;
  }

  /** Returns a function that stops the calls. */
  onFrame(listener: () => void): () => void {
    const interval = setInterval(listener, FRAME_MS);
    return () => clearInterval(interval);
  }
}
