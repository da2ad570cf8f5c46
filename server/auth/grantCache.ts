const KEEP_MS = 5 * 60_000;

/**
 * GitHub hands out each token once. Holding a grant in memory for a few minutes
 * lets an app whose reply was lost ask again, and calls that overlap share one
 * request to GitHub.
 */
export class GrantCache<Outcome extends {status: string}> {
  private readonly outcomes = new Map<string, Promise<Outcome>>();

  obtain(key: string, request: () => Promise<Outcome>): Promise<Outcome> {
    const known = this.outcomes.get(key);
    if (known) return known;

    const outcome = request();
    const forget = (): boolean => this.outcomes.delete(key);
    this.outcomes.set(key, outcome);
    outcome.then(({status}) => {
      if (status === 'granted') setTimeout(forget, KEEP_MS).unref();
      else forget();
    }, forget);
    return outcome;
  }
}
