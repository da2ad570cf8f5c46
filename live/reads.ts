import {maxBy} from 'es-toolkit/array';

import {locate} from 'src/apis/github/bookmarks/locate';
import {
  fetchRecentReferences,
  searchReferences,
} from 'src/apis/github/composer/references';
import {fetchDiffPage} from 'src/apis/github/diffs';
import {fetchActivity} from 'src/apis/github/inbox/activity';
import {fetchRowDetails} from 'src/apis/github/inbox/details';
import {
  fetchHasHadAny,
  fetchNotification,
  fetchPage,
  fetchSince,
  fetchUnreadCount,
} from 'src/apis/github/inbox/notifications';
import {fetchChoices} from 'src/apis/github/manage/choices';
import {fetchMergeability} from 'src/apis/github/manage/merge';
import {fetchContents, fetchReadme} from 'src/apis/github/repository/contents';
import {fetchRepository} from 'src/apis/github/repository/repository';
import {fetchSubjects} from 'src/apis/github/repository/subjectLists';
import {searchRepositories} from 'src/apis/github/search/repositories';
import {fetchCheckFailure} from 'src/apis/github/thread/checkFailure';
import {fetchCheckStates} from 'src/apis/github/thread/checkStates';
import {fetchChecks} from 'src/apis/github/thread/checks';
import {fetchIssueOrPull} from 'src/apis/github/thread/fetchIssueOrPull';
import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {fetchViewedFiles} from 'src/apis/github/viewedFiles';
import {diffOf, pullSource} from 'src/domain/files/source';
import {ageBounds} from 'src/domain/inbox/counting';
import {PAGE_SIZE} from 'src/domain/inbox/listing';
import {issueOrPullOf} from 'src/domain/inbox/notification';
import {DEFAULT_REF} from 'src/domain/repository/contents';
import type {IssueOrPullRef, SubjectRef} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';

import {type Inbox, readEach} from './inbox';

/** Whether each reply was what the app needs. None if there was nothing to read. */
type AppRead = (inbox: Inbox) => Promise<boolean[]>;

const FIRST_PAGE = {page: 1, perPage: PAGE_SIZE};
const PICKERS = ['labels', 'assignees', 'reviewers', 'milestone'] as const;

const open = ({github}: Inbox, subject: IssueOrPullRef): Promise<Thread> =>
  fetchIssueOrPull(github, subject, {updatedAt: 0, lastReadAt: null});

const isWhole = (thread: Thread): boolean =>
  !!thread.id && !!thread.title && thread.missing !== 'failed';

const readOthers =
  (type: SubjectRef['type']): AppRead =>
  ({github, others}) =>
    readEach(
      others.filter(one => one.type === type).slice(0, 5),
      async subject => {
        const thread = await fetchThread(github, subject, {});
        const diff = diffOf(thread);
        if (diff) await fetchDiffPage(github, diff.source, 1);
        return isWhole(thread);
      },
    );

/** The app's own read functions, under the names that the report gives them. */
export const READS: Record<string, AppRead> = {
  async 'Unread count'({github, threads}: Inbox): Promise<boolean[]> {
    const count = await fetchUnreadCount(github);
    const hasHadAny = await fetchHasHadAny(github);
    return [Number.isInteger(count) && hasHadAny === threads.length > 0];
  },
  async 'Unread rows'({github}: Inbox): Promise<boolean[]> {
    const {rows, hostTime, pollSeconds} = await fetchPage(github, FIRST_PAGE);
    return rows.map(row => !!(row.updatedAt && hostTime && pollSeconds));
  },
  async 'A poll'({github}: Inbox): Promise<boolean[]> {
    const {rows} = await fetchPage(github, FIRST_PAGE);
    const newest = maxBy(rows, row => row.updatedAt);
    if (!newest) return [];
    // The app reaches back by some minutes too.
    const changed = await fetchSince(github, newest.updatedAt - 5 * 60_000);
    return [changed.hasNext || changed.rows.some(row => row.id === newest.id)];
  },
  async 'The check before "Mark all"'({github}: Inbox): Promise<boolean[]> {
    const {rows, hasNext} = await fetchPage(github, FIRST_PAGE);
    return readEach(
      hasNext ? [] : ageBounds(rows).slice(0, 3),
      async before => {
        const older = rows.filter(row => row.updatedAt < before);
        return (await fetchUnreadCount(github, {before})) === older.length;
      },
    );
  },
  'The check before clearing a thread': ({
    github,
    threads,
  }: Inbox): Promise<boolean[]> =>
    readEach(threads.slice(0, 3), async ({id, updated_at}) => {
      const row = (await fetchNotification(github, id))?.row;
      return !row || (row.id === id && row.updatedAt >= Date.parse(updated_at));
    }),
  'The check before clearing a repository': ({
    github,
    repos,
  }: Inbox): Promise<boolean[]> =>
    readEach(repos.slice(0, 3), async repo => {
      const {rows, hasNext} = await fetchPage(github, FIRST_PAGE, repo);
      const count = await fetchUnreadCount(github, {repo});
      return hasNext ? count > rows.length : count === rows.length;
    }),
  async 'Row details'({github}: Inbox): Promise<boolean[]> {
    const rows = (await fetchPage(github, FIRST_PAGE)).rows.filter(
      issueOrPullOf,
    );
    if (!rows.length) return [];
    const {details, unanswered} = await fetchRowDetails(github, rows);
    // A row whose subject is deleted or withheld has none.
    return [Object.keys(details).length > 0 && !unanswered];
  },
  async 'Who caused recent activity'({github}: Inbox): Promise<boolean[]> {
    const {rows} = await fetchPage(github, FIRST_PAGE);
    const results = await readEach(
      rows.filter(issueOrPullOf).slice(0, 3),
      row => fetchActivity(github, row, row.updatedAt - 60_000),
    );
    // One thread can have too much activity to read, but hardly all three.
    return results.length ? [results.some(Boolean)] : [];
  },
  Issues: (inbox: Inbox): Promise<boolean[]> =>
    readEach(inbox.issues, async issue => isWhole(await open(inbox, issue))),
  'Pull requests': (inbox: Inbox): Promise<boolean[]> =>
    readEach(inbox.pulls, async pull => isWhole(await open(inbox, pull))),
  Discussions: readOthers('Discussion'),
  Releases: readOthers('Release'),
  Commits: readOthers('Commit'),
  'Checks, files and mergeability': (inbox: Inbox): Promise<boolean[]> =>
    readEach(inbox.pulls.slice(0, 3), async subject => {
      const {github} = inbox;
      const pull = await open(inbox, subject);
      if (pull.type !== 'PullRequest') return false;
      const {checks} = await fetchChecks(github, pull.id);
      await fetchCheckStates(github, [pull.id], {});
      const run = checks.find(({isStatus}) => !isStatus);
      if (run) await fetchCheckFailure(github, run.id);
      await fetchMergeability(github, pull);
      await fetchViewedFiles(github, pull.id, null);
      const {files} = await fetchDiffPage(github, pullSource(pull), 1);
      return files.every(file => !!file.path);
    }),
  Bookmarks: (inbox: Inbox): Promise<boolean[]> =>
    readEach([...inbox.issues, ...inbox.pulls].slice(0, 3), async subject => {
      const {id} = await open(inbox, subject);
      return (await locate(inbox.github, [id])).length === 1;
    }),
  'Repositories, with READMEs and code': ({
    github,
    repos,
  }: Inbox): Promise<boolean[]> =>
    readEach(repos, async repo => {
      const {isEmpty} = await fetchRepository(github, repo);
      if (isEmpty) return true;
      await fetchReadme(github, repo);
      const root = await fetchContents(github, {
        repo,
        ref: DEFAULT_REF,
        path: '',
      });
      return root.kind === 'folder';
    }),
  'Lists of issues and pull requests': ({
    github,
    issues,
    pulls,
  }: Inbox): Promise<boolean[]> =>
    readEach([...issues.slice(0, 1), ...pulls.slice(0, 1)], async subject => {
      const {repo, type} = subject;
      const list = (state: 'open' | 'closed'): Promise<{items: unknown[]}> =>
        fetchSubjects(github, {repo, type, state, text: ''}, null);
      const pages = [await list('open'), await list('closed')];
      return pages.some(page => page.items.length);
    }),
  'Pickers and suggestions': ({github, repos}: Inbox): Promise<boolean[]> =>
    readEach(repos.slice(0, 1), async repo => {
      for (const kind of PICKERS) {
        await fetchChoices(github, {repo, kind, text: ''}, null);
      }
      await searchReferences(github, {repo, term: 'test'});
      return (await fetchRecentReferences(github, repo)).length > 0;
    }),
  async 'Repository search'({github}: Inbox): Promise<boolean[]> {
    const {items} = await searchRepositories(github, 'docs', null);
    return items.map(item => !!item.repo);
  },
};
