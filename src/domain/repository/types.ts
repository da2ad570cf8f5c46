import type {IssueOrPullRef, SubjectState} from 'src/domain/subject';

export type Repository = {
  id: string;
  /** The current "owner/name", which may differ from the one asked for. */
  repo: string;
  description: string | null;
  stars: number;
  isPrivate: boolean;
  isArchived: boolean;
  isEmpty: boolean;
  hasIssues: boolean;
};

export type SubjectFilter = {
  repo: string;
  type: IssueOrPullRef['type'];
  state: 'open' | 'closed';
  /** What the user typed; blank lists everything. */
  text: string;
};

export type ListedSubject = {
  number: number;
  title: string;
  state: SubjectState;
  author: string;
  comments: number;
  updatedAt: number;
};
