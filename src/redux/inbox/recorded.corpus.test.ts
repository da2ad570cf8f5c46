import {readFileSync} from 'node:fs';

import {subjectOf} from 'src/domain/inbox/notification';
import {pageOf, plainName} from 'src/domain/inbox/vocabulary';
import {loadedInbox, unread} from 'test/inbox';

const read = name =>
  JSON.parse(readFileSync(`../shared/data/recorded/${name}`, 'utf8'));
const lists = read('index.json').filter(({file}) =>
  file.startsWith('notifications/'),
);

test.each(lists)('$file becomes the right rows', async ({file, headers}) => {
  const body = read(file);
  const {session, faults} = await loadedInbox(0);
  // Only this page was recorded, so its links lead nowhere.
  const {link: _link, ...kept} = headers;
  faults.on('/notifications', {status: 200, body, headers: kept});
  await session.inbox.refresh();

  const threads = body.filter(thread => thread.unread);
  const rows = new Map(unread(session).map(row => [row.id, row]));
  expect(rows.size).toBe(threads.length);
  expect(rows.size).toBeGreaterThan(0);
  for (const {id, subject, repository, updated_at, reason} of threads) {
    const row = rows.get(id);
    expect(row).toMatchObject({
      title: subject.title.trim(),
      repo: repository.full_name,
      updatedAt: Date.parse(updated_at),
    });
    expect(plainName(reason)).toMatch(/^[A-Z][^_]+$/);

    const [, kind, number] =
      subject.url?.match(/\/(issues|pulls)\/(\d+)$/) ?? [];
    expect(subjectOf(row)).toEqual(
      kind ? {repo: repository.full_name, number: Number(number)} : null,
    );
    const page = kind
      ? `${kind.replace('pulls', 'pull')}/${number}$`
      : '(commit/\\w{40}|releases|invitations)$';
    expect(pageOf(row, 'https://github.com')).toMatch(
      new RegExp(`^https://github.com/${repository.full_name}/${page}`),
    );
  }
});
