import {test as base, expect} from '@playwright/test';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {startServer} from 'server/index';
import {startStandIn} from 'standin/index';

type Fixtures = {
  /** `test.use({demo: true})`: no OAuth app, so "Sign in" opens the demo. */
  demo: boolean;
  /** `test.use({allowedOrigins})`: other sites that the test routes itself. */
  allowedOrigins: string[];
  /** An empty stand-in for GitHub. */
  github: Awaited<ReturnType<typeof startStandIn>>;
  /** The production server, pointed at `github`. */
  server: Awaited<ReturnType<typeof startServer>>;
  pageErrorCheck: void;
};

export const test = base.extend<Fixtures>({
  demo: [false, {option: true}],
  allowedOrigins: [[], {option: true}],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  github: async ({}, use) => {
    const github = await startStandIn({port: 0, demo: false});
    await use(github);
    await github.close();
  },

  server: async ({github, demo}, use) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'notifications-e2e-'));
    const server = await startServer({
      PORT: '0',
      DATA_DIR: dataDir,
      GITHUB_CLIENT_ID: demo ? undefined : 'e2e-client',
      GITHUB_API_URL: github.host.apiUrl,
      GITHUB_WEB_URL: github.host.webUrl,
      GITHUB_STATUS_URL: github.host.statusUrl,
    });
    await use(server);
    await server.close();
    rmSync(dataDir, {recursive: true});
  },

  baseURL: ({server}, use) => use(server.url),

  // Fails any test whose page throws, breaks the CSP or calls a third host.
  pageErrorCheck: [
    async ({context, server, github, allowedOrigins}, use) => {
      const problems: string[] = [];
      const known = [server.url, github.host.apiUrl, ...allowedOrigins].map(
        url => new URL(url).origin,
      );
      context.on('request', request => {
        const {protocol, origin, href} = new URL(request.url());
        if (protocol.startsWith('http') && !known.includes(origin)) {
          problems.push(`Called ${href}`);
        }
      });
      context.on('weberror', failure => {
        problems.push(`Threw ${failure.error().stack || failure.error()}`);
      });
      await context.exposeFunction('reportViolation', (text: string) => {
        problems.push(`Broke the content security policy: ${text}`);
      });
      await context.addInitScript(`
        addEventListener('securitypolicyviolation', event =>
          reportViolation(event.violatedDirective + ' ' + event.blockedURI));
      `);
      await use();
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});
