import {startGitHub} from 'test/phone';

import {tokenGrant} from './tokenGrant';

test.each([
  '  %  ',
  '%\r\n',
  '"%"',
  '“%”',
  '`%`',
  'Bearer %',
  'TOKEN\u00a0%',
  '"Authorization: token %"',
  '\ufeff\u200b%\u200e',
])('takes a token pasted as %j', async form => {
  const {host, world} = await startGitHub();
  const token = world.addToken('ana');
  expect(await tokenGrant(host, form.replace('%', token))).toMatchObject({
    profile: {login: 'ana'},
    credentials: {token},
    warning: undefined,
  });
});

test.each([
  [' \n', 'Paste a token first'],
  ['github_pat_11AAA', 'fine-grained'],
  ['ghu_abc', 'GitHub App'],
  ['ghs_abc', 'GitHub App'],
  ['ghp_abc…пароль', 'characters that no token has'],
  ['x'.repeat(513), 'too long'],
])('refuses without asking the host: case %#', async (pasted, reason) => {
  const {host, requests} = await startGitHub();
  await expect(tokenGrant(host, pasted)).rejects.toThrow(reason);
  expect(requests.all).toEqual([]);
});

test('explains a wrong token, and does not blame one for an outage', async () => {
  const {host, faults} = await startGitHub();
  await expect(tokenGrant(host, 'ghp_no')).rejects.toThrow('does not accept');
  faults.once('/user', 503);
  await expect(tokenGrant(host, 'ghp_no')).rejects.toThrow('having trouble');
});

test.each([[[]], [['gist', 'public_repo']]])(
  'refuses the scopes %j, which cannot open the inbox',
  async scopes => {
    const {host, world} = await startGitHub();
    const token = world.addToken('ana', {scopes});
    await expect(tokenGrant(host, token)).rejects.toThrow(
      'cannot read your inbox',
    );
  },
);

test.each([
  [['notifications'], ['(repo)', '(read:org)', '(workflow)']],
  [['repo', 'admin:org'], ['(workflow)']],
])('lets %j in, naming what is missing', async (scopes, missing) => {
  const {host, world} = await startGitHub();
  const {warning} = await tokenGrant(host, world.addToken('ana', {scopes}));
  expect(warning?.match(/\(.*?\)/g)).toEqual(missing);
});

test('a host that lists no scopes is not a refusal', async () => {
  const {host, faults} = await startGitHub();
  faults.once('/user', {body: {id: 7, login: 'ana'}});
  expect((await tokenGrant(host, 'anything')).profile.userId).toBe(7);
});
