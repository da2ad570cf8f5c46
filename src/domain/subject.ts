import {pick} from 'es-toolkit/object';

import {type Address, type SUBJECT_TYPES, describeType} from './subjectTypes';

type Types = typeof SUBJECT_TYPES;

/**
 * A subject that opens in the app: a union with one member for each type that
 * has an address. `repo` is "owner/name".
 */
export type SubjectRef = {
  [Type in keyof Types]: Types[Type] extends {address: Address<infer Fields>}
    ? {type: Type; repo: string} & Fields
    : never;
}[keyof Types];

export type RefOf<Type extends SubjectRef['type']> = Extract<
  SubjectRef,
  {type: Type}
>;
export type PullRef = RefOf<'PullRequest'>;
export type IssueOrPullRef = RefOf<'Issue' | 'PullRequest'>;

export type SubjectState =
  | 'open'
  | 'draft'
  | 'merged'
  | 'completed'
  | 'notPlanned'
  /** A pull request closed without merging. */
  | 'closed';

export type CheckState = 'passing' | 'failing' | 'pending';

export type Actor = {
  /** As GitHub shows it. */
  login: string;
  /** The login that the API takes, where that is another. */
  apiLogin?: string;
  avatarUrl: string | null;
  isBot: boolean;
};

export function isFinished(state: SubjectState): boolean {
  return state !== 'open' && state !== 'draft';
}

export function splitRepo(repo: string): {owner: string; name: string} {
  const [owner = '', name = ''] = repo.split('/');
  return {owner, name};
}

function addressOf(type: string): Address<SubjectRef> | undefined {
  return describeType(type).address as Address<SubjectRef> | undefined;
}

/** Null for a type that has no address, or an id that is not valid for it. */
export function parseSubject(
  type: string,
  repo: string,
  id: string,
): SubjectRef | null {
  const fields = addressOf(type)?.parse(id);
  return fields && repo ? ({...fields, type, repo} as SubjectRef) : null;
}

/** Only the fields that identify a subject, such as those of a whole thread. */
export function refOf(subject: SubjectRef): SubjectRef {
  const {fields} = addressOf(subject.type)!;
  return pick(subject, ['type', 'repo', ...fields]) as SubjectRef;
}

/** Such as "owner/name#12". Drafts and offline threads are stored under it. */
export function subjectKey(subject: SubjectRef): string {
  // GitHub ignores case in names.
  return subject.repo.toLowerCase() + addressOf(subject.type)!.key(subject);
}

/** Such as "#12". */
export function subjectLabel(subject: SubjectRef): string {
  return addressOf(subject.type)!.label(subject);
}

/** Such as "owner/name #12". */
export function subjectName(subject: SubjectRef): string {
  return `${subject.repo} ${subjectLabel(subject)}`.trim();
}

/** The subject's page on GitHub, or else the list that it is in. */
export function subjectUrl(webUrl: string, subject: SubjectRef): string {
  const {itemPath, listPath} = describeType(subject.type);
  const id = addressOf(subject.type)!.pageId(subject);
  const path = id
    ? `${itemPath}/${id.split('/').map(encodeURIComponent).join('/')}`
    : listPath;
  return `${webUrl}/${subject.repo}/${path}`;
}

export function isIssueOrPull<Ref extends SubjectRef>(
  subject: Ref,
): subject is Ref & IssueOrPullRef {
  return subject.type === 'Issue' || subject.type === 'PullRequest';
}
