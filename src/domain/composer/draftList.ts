import {findKey} from 'es-toolkit';

import {type IssueOrPullRef, subjectKey} from 'src/domain/subject';

import type {Draft} from './draft';
import {VERDICT_NAMES} from './review';
import {
  type ComposerTarget,
  TARGET_NAMES,
  draftKey,
  targetId,
  targetPlace,
} from './target';

export type Drafts = Record<string, Draft>;
export type ListedDraft = Draft & {key: string};

/** A draft keeps its first key when its repository is renamed. */
export function findDraftKey(drafts: Drafts, target: ComposerTarget): string {
  const id = targetId(target);
  const key = draftKey(target);
  return (
    findKey(drafts, draft => !!draft.target && targetId(draft.target) === id) ??
    // Another repository may have taken the old name.
    (drafts[key]?.target ? id : key)
  );
}

/** Newest first. */
export function listDrafts(drafts: Drafts): ListedDraft[] {
  return Object.entries(drafts)
    .filter(([, draft]) => !draft.isDiscarded)
    .map(([key, draft]) => ({...draft, key}))
    .sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0));
}

type ParsedKey =
  | {kind: 'issue'; repo: string}
  | ({kind: 'comment'} & Omit<IssueOrPullRef, 'type'>)
  | {kind: 'reply' | 'edit'; id: string};

/** All that is known of a draft with no target. */
export function parseDraftKey(key: string): ParsedKey {
  const [, prefix, rest = ''] = /^(new|reply|edit):(.*)$/.exec(key) ?? [];
  if (prefix === 'new') return {kind: 'issue', repo: rest};
  if (prefix === 'reply' || prefix === 'edit') return {kind: prefix, id: rest};
  const [repo = '', number] = key.split('#');
  return {kind: 'comment', repo, number: Number(number)};
}

/** Such as "Reply · owner/name #12". */
export function describeDraft({key, target, verdict}: ListedDraft): string {
  const choice = verdict ? `: ${VERDICT_NAMES[verdict]}` : '';
  if (target)
    return `${TARGET_NAMES[target.kind]}${choice} · ${targetPlace(target)}`;
  const parsed = parseDraftKey(key);
  const name = TARGET_NAMES[parsed.kind];
  if ('id' in parsed) return name;
  const number = 'number' in parsed ? ` #${parsed.number}` : '';
  return `${name} · ${parsed.repo}${number}`;
}

/** The `subjectKey` of each thread that has a draft. */
export function draftedSubjects(drafts: ListedDraft[]): Set<string> {
  return new Set(
    drafts.map(({key, target}) =>
      target && target.kind !== 'issue' ? subjectKey(target) : key,
    ),
  );
}
