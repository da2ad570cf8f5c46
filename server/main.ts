#!/usr/bin/env node
import {parseArgs} from 'node:util';

import {version} from '../package.json';
import {onStop, runCommand} from './command';
import {startServer} from './index';
import {loadEnvironment, readSettings} from './settings';

const HELP = `Usage: github-notifications-client [--help] [--version]

Serves the web app and its backend. Settings come from the environment or .env:

  PORT, HOST          Where to listen (8081, 127.0.0.1)
  DATA_DIR            The folder for account records (./data)
  GITHUB_CLIENT_ID    Your OAuth app; without it, "Sign in" opens a demo
  GITHUB_API_URL      https://api.github.com
  GITHUB_WEB_URL      https://github.com
  GITHUB_STATUS_URL   The status page's status.json
  SOURCE_URL          The source code link in Settings
  TRUST_PROXY         true behind a reverse proxy`;

runCommand(async () => {
  const {values} = parseArgs({
    options: {help: {type: 'boolean', short: 'h'}, version: {type: 'boolean'}},
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const env = loadEnvironment();
  const server = await startServer(env);
  let closing: Promise<void> | undefined;
  onStop(() => (closing ??= server.close().then(() => process.exit(0))));

  console.log(`Open ${server.url}`);
  if (!readSettings(env).app.clientId) {
    console.log('No GITHUB_CLIENT_ID is set, so "Sign in" opens the demo.');
  }
});
