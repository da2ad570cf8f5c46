// The fakes must fail where a phone would. Each case runs inside the real bundle.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {setUp} from './support/stage';

async function boot(t, platform, options?) {
  const stage = await setUp(t, platform, options);
  const app = stage.launch();
  await app.settle();
  const {js} = app.instance;

  /** Sends a GET through React Native's XMLHttpRequest, and says how it ended. */
  function get(url, {token = '', timeout = 0} = {}) {
    const request = new js.global.XMLHttpRequest();
    let ending;
    for (const type of ['load', 'error', 'timeout']) {
      request.addEventListener(type, () => (ending = request.status || type));
    }
    request.open('GET', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.timeout = timeout;
    request.send();
    return app.until('the request to end', () => ending);
  }
  return {...stage, app, js, get};
}

const FAULTS = [
  ['a console.error', `console.error('Oh')`, /console\.error: Oh/],
  ['an error in a microtask', `queueMicrotask(() => nope())`, /Fatal.*nope/],
  ['a method that Hermes lacks', `[].toSorted()`, /toSorted is not a/],
  [
    'a module that throws on import, even inside a try',
    `__d(() => nativeModuleProxy.RNCClipboard.setString(''), 1e9, []);
     try { __r(1e9) } catch {}`,
    /Fatal.*setString/,
  ],
];

for (const [fault, code, report] of FAULTS) {
  test(`in Expo Go, a run fails on ${fault}`, async t => {
    const {app, js} = await boot(t, 'ios', {isExpoGo: true});
    js.run(() => js.evaluate(code));
    await assert.rejects(app.settle(), report);
  });
}

test('a run fails on a call to an unknown host, which is never sent', async t => {
  const {app, device, host, requests, get} = await boot(t, 'ios');
  Object.keys(device.settings).forEach(name => delete device.settings[name]);
  await assert.rejects(get(`${host.apiUrl}/user`), /not its own/);
  await app.settle();
  assert.equal(requests.all.length, 0);
});

const PHONES = [
  {platform: 'ios', timeOut: 'timeout', redirected: false, freezes: false},
  {platform: 'android', timeOut: 'error', redirected: true, freezes: true},
];

for (const {platform, timeOut, redirected, freezes} of PHONES) {
  test(`${platform}: a native time-out ends as "${timeOut}"`, async t => {
    const {host, faults, get} = await boot(t, platform);
    faults.on('/user', 'hang');
    assert.equal(await get(`${host.apiUrl}/user`, {timeout: 50}), timeOut);
  });

  test(`${platform}: a redirect ${redirected ? 'keeps' : 'drops'} the token`, async t => {
    const {host, world, get} = await boot(t, platform);
    world.renameRepo(world.addRepo('a/old', {isPrivate: true}), 'a/new');
    const token = world.addToken('ana');
    const status = await get(`${host.apiUrl}/repos/a/old`, {token});
    assert.equal(status === 200, redirected);
  });

  test(`${platform}: a repeated GET is answered from the cache`, async t => {
    const {host, world, requests, get} = await boot(t, platform);
    const token = world.addToken('ana');
    await get(`${host.apiUrl}/notifications`, {token});
    await get(`${host.apiUrl}/notifications`, {token});
    assert.equal(requests.find('/notifications').length, 1);
  });

  test(`${platform}: timers ${freezes ? 'freeze' : 'run'} after leaving`, async t => {
    const {app, js} = await boot(t, platform);
    let hasFired = false;
    let isNextFrame = false;
    app.moveTo('background');
    js.global.setTimeout(() => (hasFired = true), 0);
    app.instance.nativeTimers.add(() => (isNextFrame = true));
    await app.until('a frame', () => isNextFrame);
    assert.equal(hasFired, !freezes);

    app.moveTo('active');
    await app.until('the timer', () => hasFired);
  });
}
