import type {Page} from 'src/domain/page';

/** For `build.infiniteQuery<Page<Item>, Arg, string | null>`. */
export const infiniteQueryOptions = {
  initialPageParam: null as string | null,
  getNextPageParam: ({next}: Page<unknown>): string | null => next,
};
