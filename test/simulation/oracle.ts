import {selectSnoozed, selectUnread} from 'src/redux/inbox/selectors';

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
  /** When the user marked a thread unread elsewhere. It may show until they clear it again. */
  const markedUnread = new Map<string, number>();
  /** Threads that the user commented on, which a bulk call may then have spared. */
  const movedByUser = new Set<string>();
  /** Threads that the user snoozed or put back, and has not cleared since. */
  const kept = new Map<string, {kind: string; at: number}>();
  const rules = [];
  let hasClockJumped = false;
  /** Threads that were read behind the app's back, and that it may still list. */
  const readElsewhere = new Set();
  const threads = () => logins.flatMap(login => sim.world.inboxOf(login));
  const isSeen = id => (cleared.get(id) ?? -1) >= news.get(id)!.version;
  for (const thread of threads())
    news.set(thread.id, {version: timeOf(thread), at: -Infinity});

  /** The two cases that GitHub's API gives a client no way to prevent. */
  function isUnavoidable(thread, {path, login}) {
    const {at, isLate} = news.get(thread.id)!;
    const markedAt = markedUnread.get(thread.id) ?? -Infinity;
    const age = sim.now() - Math.max(at, markedAt);
    // A write follows its check by a round trip, and its turn among other writes.
    if (path.includes('/threads/')) return age <= maxLatency + 1500;
    // A thread that is marked unread joins the list with an old time too.
    if (!isLate && markedAt < at) return false;
    if (age <= 2 * maxLatency + 4000) return true;
    // A long list is checked by count, which a row read elsewhere can even out.
    const isInList = ({user, repository}) =>
      user.login === login &&
      (path === '/notifications' || repository === thread.repository);
    return (
      unreadBefore.filter(isInList).length > 49 &&
      [...readElsewhere].some(isInList)
    );
  }

  /** A rule may take a thread that does not call on the user, by what the host knows. */
  function isRuleAllowed({id, user, repository, reason, topic}) {
    const isInvolved = [
      'review_requested',
      'assign',
      'author',
      'comment',
    ].includes(reason);
    const isAlive =
      !topic ||
      (topic.state === 'OPEN' && !topic.author.login.startsWith('depbot'));
    const isForMe = reason === 'mention' || (isInvolved && isAlive);
    return (
      !isForMe &&
      !kept.has(id) &&
      rules.some(
        ({login, repo = repository.nameWithOwner}) =>
          login === user.login && repo === repository.nameWithOwner,
      )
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
        // A write may have been on its way when the user changed their mind.
        const keptFor = sim.now() - (kept.get(thread.id)?.at ?? -Infinity);
        if (isSeen(thread.id) || keptFor <= maxLatency || isRuleAllowed(thread))
          continue;
        if (!isUnavoidable(thread, request)) {
          throw new Error(
            `${request.method} ${request.path} cleared ${thread.id} unseen`,
          );
        }
        readElsewhere.add(thread);
      }
    },
  };

  function remember(rows) {
    const before = rows.map(
      ({id}) =>
        [
          id,
          cleared.get(id) ?? -1,
          kept.get(id),
          markedUnread.get(id),
        ] as const,
    );
    return () => {
      for (const [id, version, keeping, markedAt] of before) {
        if (markedAt !== undefined) markedUnread.set(id, markedAt);
        cleared.set(id, version);
        if (keeping) kept.set(id, keeping);
        else kept.delete(id);
      }
    };
  }

  return {
    onRequest,
    othersActed(thread, isLate = false) {
      news.set(thread.id, {version: timeOf(thread), at: sim.now(), isLate});
    },
    userCommented: thread => movedByUser.add(thread.id),
    wasReadElsewhere: thread => thread.unread && readElsewhere.add(thread),
    wasMarkedUnread: thread => markedUnread.set(thread.id, sim.now()),
    ruleAdded: (login, rule) => rules.push({login, ...rule}),
    clockJumped: () => (hasClockJumped = true),
    /** This and the next give a function that takes the gesture back. */
    userCleared(rows) {
      const takeBack = remember(rows);
      for (const {id, updatedAt} of rows) {
        cleared.set(id, updatedAt);
        kept.delete(id);
        markedUnread.delete(id);
      }
      return takeBack;
    },
    userKept(row, kind) {
      const takeBack = remember([row]);
      cleared.delete(row.id);
      kept.set(row.id, {kind, at: sim.now()});
      return takeBack;
    },
    /** What was put back shows, and what was snoozed stays away until it is due. */
    expectKeptRows() {
      const [shown, snoozed] = [selectUnread, selectSnoozed].map(select =>
        sim.select(select).map(row => row.id),
      );
      const {login} = sim.session.account();
      const wrong = [...kept].filter(([id, {kind}]) => {
        if (sim.world.notification(id).user.login !== login) return false;
        if (kind === 'putBack') return !shown.includes(id);
        const mayBeDue = hasClockJumped || news.get(id)!.at > -Infinity;
        return !snoozed.includes(id) && !(mayBeDue && shown.includes(id));
      });
      expect(wrong).toEqual([]);
    },
    /** What an inbox must come to hold: the host's unread, and what the user kept. */
    expectedRows: login =>
      sim.world
        .inboxOf(login)
        .filter(({id, unread}) => unread || kept.has(id))
        .map(({id}) => id)
        .sort(),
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
        // Only a poll can find these, and an inactive account makes none.
        .filter(({id}) => !movedByUser.has(id))
        .filter(({id, unread}) => unread && isSeen(id) && !markedUnread.has(id))
        .map(({id}) => id),
  };
}
