import type {World} from '../world';
import type {ChangedFile} from '../world/types';
import {notifyAbout, passingChecks} from './common';
import {
  AWAIT_PATCH,
  FINAL_UPLOAD_PATCH,
  LOCK_FILE,
  RESUME_PATCH,
  RESUME_UPLOAD_PATCH,
} from './patches';
import {RETRY_PATCH, UPLOAD_PATCH} from './texts';

const PICTURE = {filename: 'docs/retries.png', status: 'added'};
const RESUME = {
  filename: 'src/resume.ts',
  status: 'added',
  patch: RESUME_PATCH,
};
const RETRY = {filename: 'src/retry.ts', status: 'added', patch: RETRY_PATCH};
const RENAME = {
  filename: 'src/transport.ts',
  status: 'renamed',
  previous_filename: 'src/http.ts',
};
const UPLOAD = {filename: 'src/upload.ts', patch: UPLOAD_PATCH};

/** A pull request in the middle of its review, with every kind of thread. */
export function seedReview(world: World): void {
  const ago = world.clock.ago.bind(world.clock);
  const repo = world.addRepo('harbor/engine');
  const pull = world.addPull(repo, {
    number: 482,
    title: 'Retry uploads after a dropped connection',
    body: 'A dropped connection used to fail the whole upload. Each chunk now gets **three tries**, with a growing wait between them.\n\nPart of #350. Thanks to @kenji for the packet captures.',
    at: ago('2d'),
    headRefName: 'retry',
    milestone: '2.4',
    assignees: ['mira'],
    checks: [
      {name: 'test (windows)', state: 'FAILURE', startedAt: ago('3d')},
      ...passingChecks(
        'lint',
        'types',
        'test (linux)',
        'test (macos)',
        'test (windows)',
      ),
      {
        name: 'coverage',
        state: 'SUCCESS',
        isStatus: true,
        description: '94% of lines',
      },
    ],
    files: [
      PICTURE,
      LOCK_FILE,
      RESUME,
      RETRY,
      RENAME,
      {...UPLOAD, patch: FINAL_UPLOAD_PATCH},
    ],
  });
  world.push(pull, 'Retry a chunk when its connection drops', {
    at: ago('2d'),
    files: [
      {...RETRY, patch: RETRY_PATCH.replace('await task', 'task')},
      UPLOAD,
    ],
  });
  world.setLabels(pull, [world.addLabel(repo, 'bug')], {at: ago('47h')});
  const reviewers = ['demo', 'tomas', 'ines'].map(login =>
    world.addUser(login),
  );
  world.setReviewers(pull, [...reviewers, world.addTeam('harbor/core')], {
    at: ago('47h'),
  });
  world.addComment(pull, {
    author: 'demo',
    body: 'Good to see this. I will try it on the train tomorrow.',
    at: ago('40h'),
    reactions: {LAUGH: ['mira']},
  });
  world.addReview(pull, {
    author: 'ines',
    state: 'APPROVED',
    body: 'Clear and small. A few thoughts, none of them blocking.',
    at: ago('30h'),
    threads: [
      {
        path: 'src/retry.ts',
        line: 4,
        body: 'Should `tries` come from the config?',
        isResolved: true,
        replies: [{body: 'Yes, in a follow-up.', at: ago('29h')}],
      },
      {
        path: 'src/retry.ts',
        line: 7,
        diffHunk: '@@ -0,0 +6,2 @@\n+    try {\n+      return task();',
        body: 'Without `await`, a rejection skips the `catch`.',
        isOutdated: true,
      },
      {
        path: 'src/retry.ts',
        line: 3,
        body: 'The name says this already.\n\n```suggestion\n```',
      },
      {
        path: 'src/retry.ts',
        line: 10,
        body: 'Doubling is kinder to a busy server:\n\n```suggestion\n      await sleep(250 * 2 ** attempt);\n```',
        replies: [
          {author: 'demo', body: 'Agreed, with a cap.', at: ago('28h')},
          {body: 'I would cap it at eight seconds.', at: ago('20m')},
        ],
      },
      {
        path: 'src/http.ts',
        line: null,
        body: 'This file does more than HTTP now. Worth a new name?',
      },
    ],
  });
  const push = (
    when: `${number}${'m' | 'h'}`,
    message: string,
    ...files: ChangedFile[]
  ): unknown => world.push(pull, message, {at: ago(when), files});
  push('2h', 'Await the task', {filename: RETRY.filename, patch: AWAIT_PATCH});
  push('2h', 'Rename http to transport', RENAME);
  push('2h', 'Draw the retry timeline', PICTURE);
  push('80m', 'Resume from the last `offset`', RESUME, {
    ...UPLOAD,
    patch: RESUME_UPLOAD_PATCH,
  });
  push('80m', 'Update the lock file', LOCK_FILE);
  world.addReview(pull, {
    state: 'CHANGES_REQUESTED',
    at: ago('1h'),
    threads: [
      {
        path: 'src/upload.ts',
        startLine: 8,
        line: 9,
        body: 'This can send a chunk twice. Could `retry` check the offset first?\n\n```suggestion\n    const chunk = file.slice(offset, offset + chunkSize);\n    await resume(() => send(chunk, offset));\n```',
        reactions: {THUMBS_UP: ['demo', 'ines'], EYES: ['kenji']},
      },
    ],
  });
  world.addComment(pull, {
    body: 'Ready for another look, the race is **fixed**. See #471.\n\n- [x] Check the offset\n- [ ] Update the docs',
    at: ago('4m'),
    editedAt: ago('3m'),
  });
  notifyAbout(world, pull, {reason: 'review_requested', read: '90m'});
}
