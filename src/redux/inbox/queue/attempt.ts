import type {AccountThunk} from 'src/redux/store/accountStore';

export type Outcome =
  | 'ended'
  /** The check is out of date, so the task begins again at once. */
  | 'interrupted'
  | 'postponed';

/** One try of a task. It throws if a request fails. */
export type Attempt = AccountThunk<Promise<Outcome>>;

/**
 * Calls `write` once the pace allows a write, with no time between the two. If
 * the check made at `checkedAt` is out of date by then, it interrupts instead.
 */
export type Paced = (
  checkedAt: number,
  write: () => Promise<Outcome>,
) => Promise<Outcome>;
