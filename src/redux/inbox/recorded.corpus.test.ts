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

    const end = subject.url?.split('/').pop();
    const [fields, page] = {
      Issue: [{number: Number(end)}, `issues/${end}`],
      PullRequest: [{number: Number(end)}, `pull/${end}`],
      Commit: [{oid: end}, `commit/${end}`],
      Release: [{release: end}, 'releases'],
      RepositoryInvitation: [null, 'invitations'],
    }[subject.type];
    expect(subjectOf(row)).toEqual(
      fields && {type: subject.type, repo: repository.full_name, ...fields},
    );
    expect(pageOf(row, 'https://github.com')).toMatch(
      new RegExp(`^https://github.com/${repository.full_name}/${page}$`),
    );
  }
});
