import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';

import {listen} from 'server/listen';

import {PLATFORMS} from './Device';
import {createSandbox} from './support/sandbox';

const SECRET = 'mock-session';

/** Expo's service, which knows one user. */
function answerAsExpo(request, response) {
  const isKnown = request.headers['expo-session'] === SECRET;
  const meActor = {__typename: 'User', id: '1', username: 'ana', accounts: []};
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({data: {meActor: isKnown ? meActor : null}}));
}

/** Runs what `npm start` runs, and returns the port that it prints. */
async function start(t, {hasLogin, hasNetwork}) {
  const {folder, env, remove} = createSandbox();
  if (hasLogin) {
    mkdirSync(join(folder, '.expo'));
    writeFileSync(
      join(folder, '.expo/state.json'),
      JSON.stringify({auth: {sessionSecret: SECRET}}),
    );
  }
  const expo = await listen(answerAsExpo, 0, '127.0.0.1');
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/start.ts'],
    {
      env: {...env, PORT: '0', MOCK_EXPO_PORT: hasNetwork ? expo.port : ''},
    },
  );
  const errors = text(server.stderr);
  const exit = once(server, 'exit');
  t.after(async () => {
    server.kill();
    await Promise.all([exit, expo.close()]);
    remove();
  });

  for await (const line of createInterface(server.stdout)) {
    const port = /^On a phone: .*exp:\/\/.+:(\d+)/.exec(line)?.[1];
    if (port) return port;
  }
  assert.fail(`The dev server printed no address. ${await errors}`);
}

const CASES = [
  ['names the signed-in user', {hasLogin: true, hasNetwork: true}, 'ana'],
  ['starts with a login and no network', {hasLogin: true}, undefined],
  ['starts with no login and no network', {}, undefined],
];

for (const [title, conditions, username] of CASES) {
  test(`the dev server ${title}`, {timeout: 180_000}, async t => {
    const port = await start(t, conditions);
    for (const platform of PLATFORMS) {
      const reply = await fetch(`http://127.0.0.1:${port}`, {
        headers: {'Expo-Platform': platform, Accept: 'application/expo+json'},
      });
      assert.equal(reply.status, 200);
      const {extra, launchAsset, runtimeVersion} = await reply.json();
      assert.equal(extra.expoGo.username, username);
      assert.equal(runtimeVersion, `exposdk:${extra.expoClient.sdkVersion}`);
      assert.match(launchAsset.url, new RegExp(`platform=${platform}`));
    }
  });
}
