import {type Entry, type Reading, entriesOf, isNew} from './entries';
import type {EventType} from './events';
import {isBareReview} from './timeline';
import type {Comment, ReviewThread, Thread, TimelineEvent} from './types';

/** Most comments are one row. A long one has a row for each cell of its body. */
export type CommentPart<Cell> = {
  kind: 'comment';
  comment: Comment;
  /** Only the first part has it. */
  byline?: {isNew: boolean; isFolded?: boolean};
  cell?: Cell;
  /** It ends with the comment's reactions. */
  hasFoot: boolean;
  /** The last in a reply group also has its Reply button. */
  hasReply?: boolean;
};

/** `key` is stable, and a comment's first row has the comment's id as its key. */
export type Row<Cell> = {key: string} & (
  | {kind: 'details'}
  | Extract<Entry, {kind: 'gap' | 'divider' | 'pointer'}>
  | {kind: 'events'; run: TimelineEvent[]; isFolded?: boolean}
  | {kind: 'link'; link: NonNullable<TimelineEvent['link']>; oid?: string}
  | {kind: 'threadHead'; thread: ReviewThread; isFolded?: boolean}
  /** `comment` is the last one, whose reactions share the row with Reply. */
  | {kind: 'threadFoot'; thread: ReviewThread; comment?: Comment}
  /** A reply group has no head, so this row quotes its `first` comment. */
  | {kind: 'earlierReplies'; count: number; isFolded: boolean; first?: Comment}
  | CommentPart<Cell>
);

export type Layout<Cell> = Reading & {
  /** The keys of the rows that the reader has opened (true) or folded. */
  opened: ReadonlyMap<string, boolean>;
  /** Cuts a body into rows, so that a long one is virtualised too. */
  cellsOf(comment: Comment): Cell[];
};

type Keyed = {key: string};

const LINKS_SHOWN = 3;
/** A lone remark of up to this many characters stays above its new reply. */
const SHORT_REMARK = 200;
const RUN_MS = 24 * 60 * 60_000;
/** These events get a row of their own, so that they stand out. */
const ALONE: EventType[] = ['closed', 'reopened', 'merged'];

function commentRows<Cell extends Keyed>(
  comment: Comment,
  layout: Layout<Cell>,
): Row<Cell>[] {
  const {id} = comment;
  const isFolded =
    comment.hiddenReason === undefined
      ? undefined
      : !(layout.opened.get(id) ?? id === layout.focusId);
  const [cell, ...rest] = isFolded ? [] : layout.cellsOf(comment);
  const part = {kind: 'comment', comment} as const;
  return [
    {
      ...part,
      key: id,
      byline: {isNew: isNew(comment, layout), isFolded},
      cell,
      hasFoot: !isFolded && !isBareReview(comment) && !rest.length,
    },
    ...rest.map((cell, index) => ({
      ...part,
      key: cell.key,
      cell,
      hasFoot: index === rest.length - 1,
    })),
  ];
}

function hasFoot<Cell>(row?: Row<Cell>): row is Keyed & CommentPart<Cell> {
  return row?.kind === 'comment' && row.hasFoot;
}

function withFoot<Cell>(thread: ReviewThread, rows: Row<Cell>[]): Row<Cell>[] {
  const foot = {kind: 'threadFoot', key: `${thread.id}/end`, thread} as const;
  const last = rows[rows.length - 1];
  if (!hasFoot(last)) return [...rows, foot];
  return [
    ...rows.slice(0, -1),
    {...last, hasFoot: false},
    {...foot, comment: last.comment},
  ];
}

/** A run of replies, with those before its first new one folded. */
function replyRows<Cell extends Keyed>(
  {id, comments}: Pick<ReviewThread, 'id' | 'comments'>,
  layout: Layout<Cell>,
): Row<Cell>[] {
  const rowsFrom = (start: number): Row<Cell>[] =>
    comments.slice(start).flatMap(comment => commentRows(comment, layout));
  const count = comments.findIndex(one => isNew(one, layout));
  const isShort = count === 1 && comments[0]!.body.length <= SHORT_REMARK;
  if (count < 1 || isShort) return rowsFrom(0);

  const key = `${id}/earlier`;
  const hasFocus = comments
    .slice(0, count)
    .some(one => one.id === layout.focusId || one.isAnswer);
  const isFolded = !(layout.opened.get(key) ?? hasFocus);
  return [
    {kind: 'earlierReplies', key, count, isFolded},
    ...rowsFrom(isFolded ? count : 0),
  ];
}

function replyGroupRows<Cell extends Keyed>(
  comments: Comment[],
  layout: Layout<Cell>,
): Row<Cell>[] {
  const first = comments[0]!;
  const rows = replyRows({id: first.id, comments}, layout);
  const last = rows.findLast(hasFoot);
  return rows.map(row => {
    if (row.kind === 'earlierReplies') return {...row, first};
    return row === last ? {...row, hasReply: true} : row;
  });
}

export function reviewThreadRows<Cell extends Keyed>(
  thread: ReviewThread,
  layout: Layout<Cell>,
): Row<Cell>[] {
  const {id, comments} = thread;
  const isWanted = comments.some(
    one => one.id === layout.focusId || isNew(one, layout),
  );
  const isFolded =
    thread.isResolved || thread.isOutdated
      ? !(layout.opened.get(id) ?? isWanted)
      : undefined;
  const head: Row<Cell> = {kind: 'threadHead', key: id, thread, isFolded};
  if (isFolded) return [head];
  return withFoot(thread, [head, ...replyRows(thread, layout)]);
}

function runRows<Cell>(
  run: TimelineEvent[],
  layout: Layout<Cell>,
): Row<Cell>[] {
  const key = run[0]!.id;
  const links = run.flatMap(({id, link, oid}): Row<Cell>[] =>
    link ? [{kind: 'link', key: `${id}/link`, link, oid}] : [],
  );
  const canFold = links.length > LINKS_SHOWN || run[0]!.type === 'committed';
  const isFolded = canFold ? !layout.opened.get(key) : undefined;
  return [{kind: 'events', key, run, isFolded}, ...(isFolded ? [] : links)];
}

function continuesRun(last: TimelineEvent, next: TimelineEvent): boolean {
  return (
    last.actor.login === next.actor.login &&
    !ALONE.includes(last.type) &&
    !ALONE.includes(next.type) &&
    // Links are listed under the sentence, so they must all be of one kind.
    (last.link || next.link
      ? last.type === next.type
      : next.createdAt - last.createdAt < RUN_MS)
  );
}

/** Flattens a thread into the rows of its list. */
export function threadRows<Cell extends Keyed>(
  thread: Thread,
  layout: Layout<Cell>,
): Row<Cell>[] {
  const groups: (Exclude<Entry, TimelineEvent> | TimelineEvent[])[] = [];
  for (const entry of [thread.opening, ...entriesOf(thread, layout)]) {
    const run = groups[groups.length - 1];
    if (entry.kind !== 'event') groups.push(entry);
    else if (Array.isArray(run) && continuesRun(run[run.length - 1]!, entry)) {
      run.push(entry);
    } else groups.push([entry]);
  }
  const rows = groups.flatMap((group): Row<Cell>[] => {
    if (Array.isArray(group)) return runRows(group, layout);
    switch (group.kind) {
      case 'gap':
      case 'divider':
        return [{...group, key: group.kind}];
      case 'pointer':
        return [{...group, key: `${group.thread.id}/pointer`}];
      case 'replyGroup':
        return replyGroupRows(group.comments, layout);
      case 'reviewThread':
        return reviewThreadRows(group.thread, layout);
      default:
        return commentRows(group, layout);
    }
  });
  return [{kind: 'details', key: 'details'}, ...rows];
}
