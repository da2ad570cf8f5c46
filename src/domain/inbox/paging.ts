import {maxBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';

import {INBOX_LIMITS, type Version} from './notification';

/**
 * GitHub's pages are offsets, so marking a thread read during a pass moves the
 * later ones up, and a row can fall between two pages. We therefore ask for
 * pages that overlap. Two pages that share a row have nothing between them,
 * and a chain of such pages from the top to the end is the whole list.
 */
const OVERLAP = 3;

export type PageRange = {page: number; perPage: number};

export type LoadedPage = PageRange & {
  keys: string[];
  hasNext: boolean;
  lastPage: number | null;
};

/** New activity moves a row, so only the same version of it links two pages. */
export const keyOf = (row: Version): string => `${row.id}@${row.updatedAt}`;

const idIn = (key: string): string => key.slice(0, key.lastIndexOf('@'));

const startOf = ({page, perPage}: PageRange): number => (page - 1) * perPage;
const endOf = ({page, perPage}: PageRange): number => page * perPage;

/** The page that holds `offset` and reaches furthest beyond it. */
function rangeFrom(offset: number, maxPerPage: number): PageRange {
  const candidates = range(maxPerPage, maxPerPage / 2, -1).map(perPage => ({
    page: Math.floor(Math.max(offset, 0) / perPage) + 1,
    perPage,
  }));
  return maxBy(candidates, endOf) ?? {page: 1, perPage: maxPerPage};
}

function plannedRanges(first: LoadedPage): PageRange[] {
  const {perPage, lastPage} = first;
  const total = Math.min((lastPage ?? 1) * perPage, INBOX_LIMITS.listed);
  const ranges: PageRange[] = [];
  for (let last: PageRange = first; endOf(last) < total; ranges.push(last)) {
    last = rangeFrom(endOf(last) - OVERLAP, perPage);
  }
  return ranges;
}

/** The pages that shared rows connect to the top of the list, nearest first. */
function chainOf(pages: LoadedPage[]): LoadedPage[] {
  const pagesByKey = new Map<string, LoadedPage[]>();
  for (const page of pages) {
    for (const key of page.keys) {
      pagesByKey.set(key, [...(pagesByKey.get(key) ?? []), page]);
    }
  }
  const chain = new Set(pages.filter(({page}) => page === 1));
  for (const {keys} of chain) {
    for (const key of keys) pagesByKey.get(key)?.forEach(it => chain.add(it));
  }
  return [...chain];
}

/** The next page to try for a break in the chain. */
function repairRange(pages: LoadedPage[], isFirstTry: boolean): PageRange {
  const [{perPage}] = pages as [LoadedPage];
  const before = new Set(isFirstTry ? [] : chainOf(pages.slice(0, -1)));
  const furthest = chainOf(pages)
    .filter(page => !before.has(page))
    .pop();
  // A try that met no known row began too far down: the list has shrunk.
  const offset = furthest
    ? endOf(furthest) - perPage / 4
    : startOf(pages[pages.length - 1] as LoadedPage) - perPage / 2;
  return rangeFrom(offset, perPage);
}

export type PagingStep =
  | {kind: 'load'; ranges: PageRange[]}
  | {kind: 'whole' | 'pastLimit'}
  /** Every page is in, but the list moved too much to rule out a gap. */
  | {kind: 'unverified'};

/** What a pass over a list does next, given its pages in order of arrival. */
export function nextPagingStep(
  pages: LoadedPage[],
  maxPerPage: number,
): PagingStep {
  const [first] = pages;
  if (!first) return {kind: 'load', ranges: [{page: 1, perPage: maxPerPage}]};

  const chain = chainOf(pages);
  if (chain.some(page => !page.hasNext)) return {kind: 'whole'};
  if (chain.some(page => endOf(page) >= INBOX_LIMITS.listed)) {
    return {kind: 'pastLimit'};
  }

  const planned = plannedRanges(first);
  const ranges = planned.filter(
    ({page, perPage}) =>
      !pages.some(done => done.page === page && done.perPage === perPage),
  );
  if (ranges.length) return {kind: 'load', ranges};

  const repairCount = pages.length - 1 - planned.length;
  if (repairCount > planned.length + 8) return {kind: 'unverified'};
  return {kind: 'load', ranges: [repairRange(pages, repairCount === 0)]};
}

/** A reading of a list from top to end, which can go on after a failure. */
export type Pass = {
  /** The rows of that list that were known when it began. */
  known: Version[];
  pages: LoadedPage[];
  startedAt: number;
};

/** The rows that a whole pass did not meet, and so are no longer unread. */
export function vanishedRows({known, pages}: Pass): Version[] {
  const met = new Set(pages.flatMap(page => page.keys.map(idIn)));
  return known.filter(row => !met.has(row.id));
}
