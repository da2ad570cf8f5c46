import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {startServer} from 'server/index';
import type {Environment} from 'server/settings';
import {type RunningStandIn, startStandIn} from 'standin/index';

/** A server with an empty data folder, which uses the stand-in as GitHub. */
export type TestBackend = {
  github: RunningStandIn;
  dataDir: string;
  url: string;
  /** Starts again on the same port and folder, with any changed settings. */
  restart: (changes?: Environment) => Promise<void>;
  close: () => Promise<void>;
};

export async function startTestBackend(
  settings: Environment = {},
  webRoot?: string,
): Promise<TestBackend> {
  const github = await startStandIn();
  github.world.device.interval = 0;
  const dataDir = mkdtempSync(join(tmpdir(), 'notifications-test-'));
  const env = {
    PORT: '0',
    DATA_DIR: dataDir,
    GITHUB_CLIENT_ID: 'test-client',
    GITHUB_API_URL: github.host.apiUrl,
    GITHUB_WEB_URL: github.host.webUrl,
    GITHUB_STATUS_URL: github.host.statusUrl,
    ...settings,
  };
  let server = await startServer(env, webRoot);
  return {
    github,
    dataDir,
    url: server.url,
    async restart(changes) {
      await server.close();
      const PORT = String(server.port);
      server = await startServer({...env, PORT, ...changes}, webRoot);
    },
    async close() {
      await Promise.all([server.close(), github.close()]);
      rmSync(dataDir, {recursive: true});
    },
  };
}
