/** In milliseconds. */
export const TIMING = {
  undo: 5000,
  /** GitHub asks for a second between writes. */
  writeGap: 1000,
  minPoll: 60_000,
  /** A long run of writes looks for new activity this often. */
  recheck: 15_000,
  /** Grows by a third with each failure, up to the poll interval. */
  firstRetry: 2000,
  /** Between rereadings of a long list: at most 450 requests an hour. */
  rereadPerPage: 8000,
  /** Keeps a background run within what the phone allows. */
  backgroundRun: 20_000,
  /** How long the list rests before threads are fetched ahead. */
  settle: 1500,
};
