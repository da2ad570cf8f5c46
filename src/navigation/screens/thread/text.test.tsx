import {fireEvent, screen} from '@testing-library/react-native';

import * as browser from 'src/device/browser';
import {openScreen} from 'test/openScreen';

const repo = 'harbor/engine';
const SHA = '0a1b2c3d4e5f60718293a4b5c6d7e8f901234567';
const open = (seed, type = 'Issue') =>
  openScreen('Thread', {type, repo, number: 1}, seed);
const permalink = target => `{{web}}/${repo}/blob/${SHA}/${target}`;

function openWithFile(body, seed = (_github: any) => {}) {
  return open(github => {
    const contents = {'src/pool.txt': 'one\ntwo\nthree\nfour\n'};
    github.world.addRepo(repo, {contents, otherRefs: [SHA]});
    github.world.addIssue(repo, {body});
    seed(github);
  });
}

test('a permalink shows its lines, and opens with all of them highlighted', async () => {
  await openWithFile(`See ${permalink('src/pool.txt#L2-L3')}`);
  await screen.findByText('two three');
  fireEvent.press(
    screen.getByRole('link', {name: 'src/pool.txt, Lines 2 to 3 in 0a1b2c3'}),
  );
  const rows = await screen.findAllByTestId('file-row');
  expect(rows.map(row => !!row.props.style[1])).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a permalink that failed to load can be retried', async () => {
  await openWithFile(permalink('src/pool.txt#L4-L900'), ({faults}) =>
    faults.once({operation: 'BlobText'}, 500),
  );
  fireEvent.press(await screen.findByRole('button', {name: /Tap to retry/}));
  await screen.findByText('four');
});

test.each(['gone.txt#L1', 'src/pool.txt#L5'])(
  'a permalink to %s says that there are no such lines',
  async target => {
    await openWithFile(permalink(target));
    await screen.findByText('These lines are not available.');
  },
);

test('an e-mailed reply is folded, and cannot unsubscribe its author', async () => {
  const address = 'https://github.com/notifications/unsubscribe-auth/AB12';
  await open(({world}) =>
    world.addComment(world.addIssue(repo), {
      body: `Thanks\n\nOn Monday, Mira wrote:\n\n> Reply to this email directly, or\n> <${address}>`,
    }),
  );
  await screen.findByText('Thanks');
  expect(screen.queryByText(/Mira wrote/)).toBeNull();
  fireEvent.press(screen.getByRole('button', {name: 'Quoted e-mail'}));
  screen.getByText(/unsubscribe-auth/);
  expect(screen.queryByRole('link')).toBeNull();
});

test('a reference that is not found leads to GitHub', async () => {
  const openOutside = jest
    .spyOn(browser, 'openOutside')
    .mockResolvedValue(true);
  const {github} = await open(({world}) => world.addRepo(repo));
  fireEvent.press(await screen.findByRole('button', {name: 'Open on GitHub'}));
  expect(openOutside).toHaveBeenCalledWith(
    `${github.host.webUrl}/${repo}/issues/1`,
  );
});

test('an issue shows its formatted title and labels, pins and Copilot', async () => {
  await open(({world}) => {
    const issue = world.addIssue(repo, {
      title: 'Fix `Pool` :fire:',
      labels: [':bug: bug'],
    });
    world.addEvent(issue, 'PinnedEvent', {actor: 'mira'});
    world.addEvent(issue, 'UnpinnedEvent', {actor: 'copilot-swe-agent[bot]'});
  });
  await screen.findByText(/^mira pinned this/);
  screen.getByText(/^Copilot unpinned this/);
  screen.getByText('Fix Pool 🔥');
  screen.getByText('🐛 bug');
});

test('a pull request shows deployments and comments on its commits', async () => {
  await open(({world}) => {
    const pull = world.addPull(repo);
    const commit = world.push(pull, 'Reuse the pool');
    const comments = [{body: 'Why here?'}, {body: 'It is shared.'}];
    world.commentOnCommit(commit, comments, 'src/pool.js');
    world.addEvent(pull, 'DeployedEvent', {
      actor: 'mira',
      deployment: {environment: 'staging'},
    });
    world.addEvent(pull, 'DeploymentEnvironmentChangedEvent', {
      actor: 'mira',
      deploymentStatus: {environment: 'production'},
    });
  }, 'PullRequest');
  await screen.findByText('Why here?');
  screen.getByText('It is shared.');
  expect(screen.getAllByText(/^On pool.js in \w{7}$/)).toHaveLength(2);
  screen.getByText(/^mira deployed this to staging and production/);
});

test('an old thread links to a six-digit issue, and not to a colour', async () => {
  await open(({world}) => {
    world.addIssue(repo, {body: 'As in #123456, the text is #999999'});
    world.addPull(repo, {number: 123456});
  });
  await screen.findByRole('link', {name: '#123456'});
  expect(screen.queryByRole('link', {name: '#999999'})).toBeNull();
});
