import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {renderUnicodeCompact} from 'uqr';

import {onStop, runCommand} from 'server/command';
import {startServer} from 'server/index';
import {listen} from 'server/listen';
import {loadEnvironment, readSettings} from 'server/settings';

import {hasExpoLogin, runExpo} from './expo';

const IPHONE_HINT =
  'Expo Go on an iPhone needs `npx expo login` first, and a network.';

/**
 * Returns the port if it is free on all interfaces, as the dev server needs.
 * Port 0 picks any.
 */
async function freePort(port: number): Promise<number> {
  const probe = await listen(() => {}, port, '0.0.0.0');
  await probe.close();
  return probe.port;
}

/** Waits for the dev server, then asks it where a phone can reach it. */
async function phoneAddress(port: number): Promise<string> {
  const headers = {'Expo-Platform': 'android', Accept: 'application/json'};
  for (;;) {
    try {
      const reply = await fetch(`http://127.0.0.1:${port}/_expo/open`, {
        headers,
      });
      return (await reply.json()).url;
    } catch {
      await sleep(300);
    }
  }
}

runCommand(async () => {
  const env = loadEnvironment();
  const settings = readSettings(env);
  const isSignedIn = await hasExpoLogin();
  const port = await freePort(settings.port).catch(error => {
    if (env.PORT?.trim()) throw error;
    return freePort(0);
  });
  // PORT is the dev server's, which relays to this one (see metro.config.js).
  const backend = await startServer({...env, PORT: '0'});

  // Without a terminal, Expo prints no QR code and should open no windows.
  const isHeadless = !process.stdout.isTTY || Boolean(env.CI);
  const args = ['start', '--port', String(port), ...process.argv.slice(2)];
  const expo = runExpo(args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...(isHeadless && {EXPO_UNSTABLE_HEADLESS: '1'}),
      // Expo Go on an iPhone needs the user's name, which offline mode omits.
      // Online, a login that cannot be checked would fail every phone's request.
      EXPO_OFFLINE: isSignedIn ? '0' : '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      DEV_BACKEND_URL: backend.url,
      EXPO_PUBLIC_APP_CONFIG: JSON.stringify(settings.app),
    },
  });
  onStop(() => expo.kill());

  void phoneAddress(port).then(address => {
    console.log(`\nIn a browser: http://localhost:${port}`);
    console.log(`On a phone: scan the QR code, or open ${address}\n`);
    if (!isSignedIn) console.log(`${IPHONE_HINT}\n`);
    if (isHeadless) console.log(renderUnicodeCompact(address));
  });

  const [code] = await once(expo, 'exit');
  await backend.close();
  process.exit(code ?? 0);
});
