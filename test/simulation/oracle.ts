import {selectUnread} from 'src/redux/inbox/selectors';

const WRITE = /^\/(repos\/.+\/)?notifications(\/threads\/\d+)?$/;
const timeOf = thread => Date.parse(thread.updatedAt);

/**
 * Judges the promise from outside the app, by what the user did and what the
 * host's threads went through. `maxLatency` is the slowest round trip.
 */
export function createOracle(sim, logins: string[], maxLatency: number) {
  /** By thread: the latest version made by someone other than its user. */
  const news = new Map<
    string,
    {version: number; at: number; isLate?: boolean}
  >();
  /** By thread: the version that the user has cleared and not undone. */
  const cleared = new Map<string, number>();
  /** Threads that the user marked unread elsewhere, which may show again. */
  const markedUnread = new Set<string>();
  const readElsewhere = new Set<string>();
  const threads = () => logins.flatMap(login => sim.world.inboxOf(login));
  const isSeen = id => (cleared.get(id) ?? -1) >= news.get(id)!.version;
  for (const thread of threads())
    news.set(thread.id, {version: timeOf(thread), at: -Infinity});

  /** The two cases that GitHub's API gives a client no way to prevent. */
  function isUnavoidable(thread, {path, login}) {
    const {at, isLate} = news.get(thread.id)!;
    const age = sim.now() - at;
    // A write follows its check by a round trip, and its turn among other writes.
    if (path.includes('/threads/')) return age <= maxLatency + 1500;
    if (!isLate) return false;
    if (age <= 2 * maxLatency + 4000) return true;
    // "Mark all" of a long list is checked by count, which a row read elsewhere can even out.
    return (
      path === '/notifications' &&
      unreadBefore.length > 49 &&
      readElsewhere.has(login)
    );
  }

  let unreadBefore = [];
  let sweepsBefore = [];
  const isWrite = ({method, path}) => method !== 'GET' && WRITE.test(path);
  const onRequest = {
    before(request) {
      if (!isWrite(request)) return;
      unreadBefore = sim.world
        .inboxOf(request.login)
        .filter(thread => thread.unread);
      sweepsBefore = [...sim.world.sweeps];
    },
    after(request) {
      if (!isWrite(request)) return;
      const marked = [
        ...unreadBefore.filter(thread => !thread.unread),
        ...sim.world.sweeps
          .filter(sweep => !sweepsBefore.includes(sweep))
          .flatMap(sweep => sweep.threads),
      ];
      for (const thread of marked) {
        if (isSeen(thread.id) || markedUnread.has(thread.id)) continue;
        if (!isUnavoidable(thread, request)) {
          throw new Error(
            `${request.method} ${request.path} cleared ${thread.id} unseen`,
          );
        }
        readElsewhere.add(request.login);
      }
    },
  };

  return {
    onRequest,
    othersActed(thread, isLate = false) {
      news.set(thread.id, {version: timeOf(thread), at: sim.now(), isLate});
    },
    wasReadElsewhere: thread => readElsewhere.add(thread.user.login),
    wasMarkedUnread: thread => markedUnread.add(thread.id),
    /** Gives a function that takes the clear back. */
    userCleared(rows) {
      const before = rows.map(({id}) => [id, cleared.get(id) ?? -1] as const);
      rows.forEach(row => cleared.set(row.id, row.updatedAt));
      return () => before.forEach(([id, version]) => cleared.set(id, version));
    },
    expectNoneBack() {
      const {login} = sim.session.account();
      const wrong = sim
        .select(selectUnread)
        .filter(
          ({id}) =>
            sim.world.notification(id).user.login !== login ||
            (isSeen(id) && !markedUnread.has(id)),
        );
      expect(wrong).toEqual([]);
    },
    /** The threads that were cleared here, but that the host still holds as unread. */
    unsent: () =>
      threads()
        .filter(({id, unread}) => unread && isSeen(id) && !markedUnread.has(id))
        .map(({id}) => id),
  };
}
