import type {IssueOrPullRef, SubjectState} from './subject';
import {SUBJECT_TYPES} from './subjectTypes';

/** A repository, issue or pull request, as last seen. */
export type Bookmarkable = {
  /** GitHub's id for it, which outlasts a rename. */
  nodeId: string;
  kind: 'repo' | 'issue' | 'pr';
  repo: string;
  /** Null for a repository. */
  number: number | null;
  title: string;
  /** Missing for a repository, and until a version 1 bookmark is refreshed. */
  state?: SubjectState;
};

export type Bookmark = Bookmarkable & {createdAt: number};

/** Matches by id or by name, since a recreated repository has a new id. */
export function isSameTarget(a: Bookmarkable, b: Bookmarkable): boolean {
  return (
    a.nodeId === b.nodeId ||
    (a.kind === b.kind &&
      a.number === b.number &&
      a.repo.toLowerCase() === b.repo.toLowerCase())
  );
}

export function toBookmarkable({
  type,
  repo,
  number,
  id,
  title,
  state,
}: IssueOrPullRef & {
  id: string;
  title: string;
  state: SubjectState;
}): Bookmarkable {
  return {
    nodeId: id,
    kind: SUBJECT_TYPES[type].shortName,
    repo,
    number,
    title,
    state,
  };
}

/** Null for a repository. */
export function bookmarkedSubject({
  kind,
  repo,
  number,
}: Bookmarkable): IssueOrPullRef | null {
  const type = kind === SUBJECT_TYPES.Issue.shortName ? 'Issue' : 'PullRequest';
  return number === null ? null : {type, repo, number};
}
