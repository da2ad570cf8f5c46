import {prepareSweep} from 'src/redux/inbox/sweeps';
import {loadedInbox, settle, unreadIds, withQuickTiming} from 'test/inbox';
import {launch, restart, signIn, startGitHub} from 'test/phone';

withQuickTiming();

const DAY = 86_400;

describe.each([
  ['ahead of', -DAY],
  ['behind', DAY],
])('with the phone a day %s the host', (_way, skew) => {
  async function start() {
    const github = await startGitHub();
    github.world.clock.advance(skew);
    github.world.populate('ana', 5);
    const session = await signIn(await launch(), github);
    await session.inbox.checkOnce();
    return {...github, session};
  }

  test('a poll finds what arrived, and Mark all clears only what was seen', async () => {
    const {world, requests, session} = await start();
    const {id: seen} = world.notify('ana', {});
    world.clock.advance(5);
    await session.inbox.checkOnce();
    expect(unreadIds(session)).toContain(seen);

    const sweep = session.store.dispatch(prepareSweep());
    const {id: unseen} = world.notify('ana', {});
    sweep.confirm();
    await settle(session);
    expect(world.unreadIds('ana')).toEqual([unseen]);
    expect(unreadIds(session)).toEqual([unseen]);

    const sent = JSON.stringify(requests.all.map(one => [one.query, one.body]));
    expect(sent).toContain('last_read_at');
    for (const time of sent.match(/\d{4}-\d\d-\d\dT[\d:.]+Z/g)!) {
      const off = Math.abs(Date.parse(time) - world.clock.ms());
      expect(off).toBeLessThan(3_600_000);
    }
  });

  test('a rate limit lasts as long as the host says', async () => {
    const {faults, session} = await start();
    faults.on('/notifications', {limit: 'primary', seconds: 600});
    await session.inbox.checkOnce();
    const {core} = session.store.getState().connection.blockedUntil;
    expect(Math.round((core - Date.now()) / 60_000)).toBe(10);
  });
});

test('a rate limit met with the clock a day ahead ends once it is put right', async () => {
  const {world, faults, runtime, session} = await loadedInbox(1);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY * 1000);
  faults.once('/notifications', 'secondary-rate-limit');
  await session.inbox.checkOnce();
  jest.mocked(Date.now).mockRestore();

  const {id} = world.notify('ana', {});
  const reopened = (await restart(runtime)).activeSession()!;
  await reopened.inbox.checkOnce();
  expect(unreadIds(reopened)).toContain(id);
});
