import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** A temporary folder, and an environment with no network and no real login. */
export function createSandbox() {
  const folder = mkdtempSync(join(tmpdir(), 'notifications-phone-'));
  const env: Record<string, string | undefined> = {
    PATH: process.env.PATH,
    HOME: folder,
    DATA_DIR: join(folder, 'data'),
    CI: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'noNetwork.cjs'))}`,
  };
  const remove = (): void => rmSync(folder, {recursive: true, force: true});
  return {folder, env, remove};
}
