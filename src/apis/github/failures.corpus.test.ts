import {readFileSync} from 'node:fs';

import {toFailure} from 'src/domain/failure';
import {launch, signIn, startGitHub} from 'test/phone';

import {mutate} from './graphql';

const read = file => readFileSync(`../shared/data/recorded/${file}`, 'utf8');
const errors = JSON.parse(read('index.json')).filter(({file}) =>
  file.startsWith('errors/'),
);

/** The kind of failure, and words that its message must hold. */
function expected({status}, body): [string, string] {
  const detail = body.errors?.[0];
  if (status === 401) return ['signedOut', 'Signed out'];
  if (status === 404) return ['notFound', 'Not found or no access'];
  if (/rate limit/.test(body.message))
    return ['rateLimit', 'Rate limited, retry at'];
  if (status === 403) return ['forbidden', body.message];
  return [
    'rejected',
    detail?.message ?? detail?.code.replace('_', ' ') ?? body.message,
  ];
}

test.each<any>(errors)('$file', async recording => {
  const {file, method, url: path, status, headers} = recording;
  const host = await startGitHub();
  const runtime = await launch();
  const {github} = await signIn(runtime, host);
  const body = read(file);

  if (headers.location) {
    // The redirect is turned from GitHub to the stand-in.
    const moved = new URL(headers.location).pathname;
    const location = host.host.apiUrl + moved;
    host.faults.once({}, {status, body, headers: {...headers, location}});
    host.faults.once({method, path: moved}, {body: {id: 1}});
    expect((await github.send({method, path})).body).toEqual({id: 1});
    return;
  }

  host.faults.on({}, {status, body, headers});
  const call =
    path === '/graphql'
      ? mutate(github, 'mutation' as any, {})
      : github.send({method, path});
  const [kind, words] = expected(recording, JSON.parse(body));
  expect(await call.catch(toFailure)).toMatchObject({
    kind,
    message: expect.stringContaining(words),
  });
  expect(runtime.activeSession() === null).toBe(status === 401);
});
