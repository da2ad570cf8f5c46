import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {openScreen} from 'test/openScreen';

const read = file => readFileSync(`../shared/data/recorded/${file}`, 'utf8');
const recordings = JSON.parse(read('index.json')).filter(({file}) =>
  file.startsWith('contents/'),
);

/** Texts that must be among the first rows. */
function expected(reply): string[] {
  if (Array.isArray(reply)) {
    const folders = reply.filter(({type}) => type === 'dir');
    return (folders.length ? folders : reply).map(({name}) => name).slice(0, 3);
  }
  if (reply.type === 'symlink') return [`It points to ${reply.target}`];
  const text = Buffer.from(reply.content, 'base64').toString();
  if (!text) return ['This file is empty'];
  const lines = text.split('\n').slice(0, 4);
  return lines.map(line => line.replace(/^# /, '').trim()).filter(Boolean);
}

test.each<any>(recordings)(
  '$file',
  async ({file, url, operationId, status, headers}) => {
    const body = read(file);
    const repo = 'acme/app';
    const path = decodeURIComponent(/contents\/([^?]*)/.exec(url)?.[1] ?? '');
    const name = operationId === 'repos/get-readme' ? 'Repository' : 'Code';
    await openScreen(name, {repo, ref: 'HEAD', path}, ({world, faults}) => {
      // A file's text comes from GraphQL, which the recordings do not cover.
      const {path: file, content = ''} = JSON.parse(body);
      world.addRepo(repo, {
        contents: file ? {[file]: Buffer.from(content, 'base64')} : {},
      });
      faults.on(
        {where: call => call.path.startsWith('/repos/')},
        {status, body, headers},
      );
    });
    const texts = expected(JSON.parse(body));
    expect(texts).not.toEqual([]);
    for (const text of texts) await screen.findAllByText(text);
  },
);
