import {linkedPath, submoduleUrl} from './contents';

test.each([
  ['docs/latest', 'v2/', 'docs/v2'],
  ['docs/top', './..', ''],
  ['docs/out', '../../x', null],
  ['null', '/dev/null', null],
])('the link %s to %s', (link, target, path) =>
  expect(linkedPath(link, target)).toBe(path),
);

test.each([
  ['https://github.com/x/y.git', 'https://github.com/x/y'],
  ['git@github.com:x/y.git', 'https://github.com/x/y'],
  ['ssh://git@example.com:22/x/y', 'https://example.com/x/y'],
  ['../y.git', 'https://github.com/a/y'],
  ['file:///srv/y', null],
  ['', null],
])('the submodule at "%s"', (gitUrl, url) =>
  expect(submoduleUrl(gitUrl, 'https://github.com/a/b')).toBe(url),
);
