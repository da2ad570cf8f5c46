import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

import {PLATFORMS} from './Device';
import {bundlePath} from './bundles';
import {createSandbox} from './support/sandbox';

const COMPILER = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
}[`${process.platform}-${process.arch}`];
const skip = !COMPILER && 'Hermes ships no compiler for this machine';

for (const platform of PLATFORMS) {
  test(`${platform}: Hermes compiles the bundle`, {skip}, t => {
    const {folder, remove} = createSandbox();
    t.after(remove);
    const bytecode = join(folder, 'index.hbc');
    const flags = ['-w', '-O0', '-emit-binary', '-out', bytecode];
    execFileSync(`node_modules/hermes-compiler/hermesc/${COMPILER}/hermesc`, [
      ...flags,
      bundlePath(platform),
    ]);
    assert.ok(existsSync(bytecode));
  });
}
