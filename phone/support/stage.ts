import type {TestContext} from 'node:test';
import {loadYoga} from 'yoga-layout/load';

import {startStandIn} from 'standin/index';

import {App} from '../App';
import {Device, type Platform} from '../Device';

/** An empty stand-in for GitHub, and a phone whose app is pointed at it. */
export async function setUp(
  test: TestContext,
  platform: Platform,
  {isExpoGo = false} = {},
) {
  const yoga = await loadYoga();
  const github = await startStandIn({port: 0, demo: false});
  const settings = {
    GITHUB_API_URL: github.host.apiUrl,
    GITHUB_WEB_URL: github.host.webUrl,
    GITHUB_STATUS_URL: github.host.statusUrl,
  };
  const device = new Device(platform, settings, isExpoGo);
  const apps: App[] = [];
  test.after(async () => {
    apps.forEach(app => app.kill());
    await github.close();
    apps.forEach(app => app.check());
  });

  /** Starts a new process, in place of any that is running. */
  function launch(appState: 'active' | 'background' = 'active'): App {
    apps.at(-1)?.kill();
    const app = new App(device, yoga, appState);
    apps.push(app);
    if (appState === 'active') app.mount();
    return app;
  }

  return {...github, device, launch};
}
