import {build} from 'esbuild';
import {execSync} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

import {runCommand} from 'server/command';

import {dependencies} from '../package.json';
import {runExpo} from './expo';
import {filesIn, isStale} from './staleness';

const WEB = 'dist/web';
// Written last, so its time is that of the last whole build.
const SERVER = 'dist/server.cjs';
const FOLDERS = ['src', 'server', 'standin', 'scripts', 'assets', 'public'];

/** Compresses once here, so that the server only picks a file. */
async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  const params = {[constants.BROTLI_PARAM_QUALITY]: 9};
  await Promise.all([
    promisify(gzip)(bytes).then(small => writeFile(`${path}.gz`, small)),
    promisify(brotliCompress)(bytes, {params}).then(small =>
      writeFile(`${path}.br`, small),
    ),
  ]);
}

runCommand(async () => {
  if (process.argv.includes('--if-stale') && !isStale(SERVER, FOLDERS)) return;

  // Progress goes to stderr: `npm pack` runs this and prints its result.
  const stdio = [0, 2, 2];
  rmSync(SERVER, {force: true});
  execSync('npm run --silent codegen', {stdio});
  const expo = runExpo(['export', '-p', 'web', '--output-dir', WEB], {stdio});
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The web export failed.');

  const compressible = /\.(js|css|wasm|ttf)$/;
  await Promise.all(
    filesIn(WEB)
      .filter(path => compressible.test(path))
      .map(compress),
  );
  await build({
    entryPoints: ['server/main.ts'],
    outfile: SERVER,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(dependencies),
  });
});
