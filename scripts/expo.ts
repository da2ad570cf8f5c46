import {type ChildProcess, type SpawnOptions, spawn} from 'node:child_process';
import {once} from 'node:events';
import {copyFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

const LOGIN_CHECK_MS = 15_000;
const WASM = 'dotlottie-player.wasm';
const PLAYER = dirname(require.resolve('@lottiefiles/dotlottie-web'));

/** Runs Expo's command line, which by default then needs no network. */
export function runExpo(args: string[], options: SpawnOptions): ChildProcess {
  // Expo serves and exports public/. Lottie would otherwise fetch from a CDN.
  copyFileSync(join(PLAYER, WASM), join('public', WASM));
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      ...options.env,
    },
  });
}

/**
 * Whether Expo's command line is signed in and its service answers. Without a
 * login this makes no call, and `EXPO_OFFLINE=1` prevents one too.
 */
export async function hasExpoLogin(): Promise<boolean> {
  const check = runExpo(['whoami'], {
    stdio: 'ignore',
    timeout: LOGIN_CHECK_MS,
    killSignal: 'SIGKILL',
    env: {EXPO_OFFLINE: '0', ...process.env},
  });
  const [code] = await once(check, 'exit');
  return code === 0;
}
