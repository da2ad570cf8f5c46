import {screen} from '@testing-library/react-native';

import {openScreen} from 'test/openScreen';

const repo = 'acme/app';
const TEXT = 'Some prose\n\n```\nsome code\n```';
const file = {
  filename: 'a.txt',
  patch: '@@ -0,0 +1 @@\n+some code',
};

test.each([
  ['Repository', {repo}],
  ['Code', {repo, ref: 'HEAD', path: 'README.md'}],
  ['Code', {repo, ref: 'HEAD', path: 'a.txt'}],
  ['Thread', {type: 'Issue', repo, number: 1}],
  ['Diff', {source: {kind: 'pull', repo, number: 2, headOid: 'abc'}}],
])('on Android, a tap on text scrolls nothing: %s %j', async (name, params) => {
  await openScreen(name, params, ({world}) => {
    world.addRepo(repo, {contents: {'README.md': TEXT, 'a.txt': 'some code'}});
    world.addIssue(repo, {body: TEXT});
    world.addPull(repo, {files: [file]});
  });
  const scrolls: unknown[] = [];
  const text = await screen.findByText(/some code/);
  for (let view = text.parent; view; view = view.parent) {
    if (String(view.type).endsWith('ScrollView')) {
      scrolls.push(view.props.scrollsChildToFocus);
    }
  }
  expect(new Set(scrolls)).toEqual(new Set([false]));
});
