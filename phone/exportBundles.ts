import {getConfig} from 'expo/config';
import {execSync} from 'node:child_process';
import {once} from 'node:events';
import {rmSync, writeFileSync} from 'node:fs';

import {runCommand} from 'server/command';

import {runExpo} from '../scripts/expo';
import {isStale} from '../scripts/staleness';
import {APP_CONFIG, BUNDLES} from './bundles';

runCommand(async () => {
  if (!isStale(APP_CONFIG, ['src', 'assets'])) return;

  rmSync(APP_CONFIG, {force: true});
  execSync('npm run --silent codegen', {stdio: 'inherit'});
  // Node runs the text that Hermes would be given to compile.
  const flags = '-p ios -p android --no-bytecode --source-maps'.split(' ');
  const expo = runExpo(['export', ...flags, '--output-dir', BUNDLES], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The phone export failed.');

  const {exp} = getConfig(process.cwd(), {isPublicConfig: true});
  writeFileSync(APP_CONFIG, JSON.stringify(exp));
});
