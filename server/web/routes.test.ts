import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

import {startTestBackend} from 'server/testing/testBackend';

const ODD_ID = "a</script>$'b";
let backend, root;
const get = (path, headers = {}) => fetch(backend.url + path, {headers});

beforeAll(async () => {
  root = mkdtempSync(join(tmpdir(), 'notifications-web-'));
  mkdirSync(join(root, '_expo/static'), {recursive: true});
  writeFileSync(join(root, 'index.html'), '<head></head><body></body>');
  writeFileSync(join(root, 'player.wasm'), 'wasm');
  writeFileSync(join(root, '_expo/static/app-1.js'), 'run()');
  writeFileSync(join(root, '_expo/static/app-1.js.gz'), gzipSync('run()'));
  backend = await startTestBackend({GITHUB_CLIENT_ID: ODD_ID}, root);
});
afterAll(async () => {
  await backend.close();
  rmSync(root, {recursive: true});
});

test.each(['/', '/index.html', '/repo/harbor/engine.js'])(
  "%s is the app's page, with the server's settings in it",
  async path => {
    const reply = await get(path, {Accept: 'text/html'});
    const [, json] = /id="app-config"[^>]*>(.*?)<\/script>/.exec(
      await reply.text(),
    );
    expect(JSON.parse(json)).toMatchObject({
      host: backend.github.host,
      clientId: ODD_ID,
    });
    expect(reply.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('the page may run only our scripts and call only its hosts', async () => {
  const policy = (await get('/')).headers.get('Content-Security-Policy');
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      `connect-src 'self' ${backend.github.host.webUrl}`,
      "frame-ancestors 'none'",
    ]),
  );
});

test('a hashed file is compressed and kept; a missing one is not', async () => {
  const script = await get('/_expo/static/app-1.js');
  expect(script.headers.get('Content-Encoding')).toBe('gzip');
  expect(script.headers.get('Cache-Control')).toContain('immutable');
  expect(await script.text()).toBe('run()');

  const missing = await get('/_expo/static/app-0.js', {Accept: 'text/html'});
  expect(missing.status).toBe(404);
  expect(missing.headers.get('Cache-Control')).toBe('no-cache');
});

test('any other file is sent again only if it changed', async () => {
  const {headers} = await get('/player.wasm');
  expect(headers.get('Content-Type')).toBe('application/wasm');
  const again = await get('/player.wasm', {
    'If-None-Match': headers.get('ETag'),
  });
  expect(again.status).toBe(304);
});
