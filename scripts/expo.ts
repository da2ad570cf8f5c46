import {type ChildProcess, type SpawnOptions, spawn} from 'node:child_process';
import {copyFileSync} from 'node:fs';

const WASM = 'dotlottie-player.wasm';

/** Runs Expo's command line, which by default then needs no network. */
export function runExpo(args: string[], options: SpawnOptions): ChildProcess {
  // Expo serves and exports public/. Lottie would otherwise fetch from a CDN.
  copyFileSync(
    `node_modules/@lottiefiles/dotlottie-web/dist/${WASM}`,
    `public/${WASM}`,
  );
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
