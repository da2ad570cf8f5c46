import {setTimeout as sleep} from 'node:timers/promises';

import {TIMING} from 'src/domain/inbox/timing';
import {deviceChanged} from 'src/redux/device/deviceSlice';
import {clearRows} from 'src/redux/inbox/actions';
import {batchesReleased} from 'src/redux/inbox/queue/queueSlice';
import {selectUnread} from 'src/redux/inbox/selectors';

import {launch, signIn, startGitHub} from './phone';

/** Writes go back to back, and clears wait until a test releases them. */
export function withQuickTiming(timing: Partial<typeof TIMING> = {}) {
  const usual = {...TIMING};
  beforeEach(
    () =>
      void Object.assign(TIMING, usual, {writeGap: 0, undo: 600_000}, timing),
  );
  afterEach(() => void Object.assign(TIMING, usual));
}

export const unread = session => selectUnread(session.store.getState());
export const unreadIds = session => unread(session).map(row => row.id);

export const setDevice = (runtime, state) =>
  runtime.app.dispatch(deviceChanged(state));

export function swipe(session, id: string, options = {}) {
  const rows = unread(session).filter(row => row.id === id);
  session.store.dispatch(clearRows(rows, options));
}

/** Ends the undo window and sends what can be sent. */
export async function settle(session) {
  const {batches} = session.store.getState().queue;
  session.store.dispatch(batchesReleased(batches.map(({id}) => id)));
  await session.inbox.checkOnce();
}

export async function until(isTrue: () => unknown) {
  const giveUpAt = Date.now() + 20_000;
  while (!isTrue()) {
    if (Date.now() > giveUpAt) throw new Error(`Never came true: ${isTrue}`);
    await sleep(5);
  }
}

/** `ana` signed in with `count` unread loaded, and the request log empty. */
export async function loadedInbox(count: number, seed = (_world: any) => {}) {
  const github = await startGitHub();
  github.world.populate('ana', count);
  seed(github.world);
  const runtime = await launch();
  const session = await signIn(runtime, github);
  await session.inbox.checkOnce();
  github.requests.clear();
  return {...github, github, runtime, session};
}
