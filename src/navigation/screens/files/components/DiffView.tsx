import {useNavigation} from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {ScrollView} from 'react-native';

import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {reviewOf} from 'src/domain/composer/allowedTargets';
import {MAX_FILES, fileName} from 'src/domain/files/fileChange';
import {findFile} from 'src/domain/files/findFile';
import {diffRows, fileKey} from 'src/domain/files/rows';
import {diffPagePath, lastCommitOf} from 'src/domain/files/source';
import {matchingSides, threadsToVisit} from 'src/domain/files/threads';
import type {PullThread, ReviewThread} from 'src/domain/thread/types';
import {QueryState, RetryBanner} from 'src/navigation/components/QueryState';
import {useLayout} from 'src/navigation/conversation/useLayout';
import type {Routes} from 'src/navigation/routes';
import type {DiffRequest} from 'src/redux/files/filesApi';
import {useIsOnline, useSession} from 'src/redux/store/hooks';

import {useDiffPages} from '../hooks/useDiffPages';
import {useViewedFiles} from '../hooks/useViewedFiles';
import {DiffList, type DiffPosition} from './DiffList';
import {DiffMenu} from './DiffMenu';
import {DiffNotices} from './DiffNotices';

type Props = {
  params: Routes['Diff'];
  thread: PullThread | null;
  lastReadAt: number | null;
  onShowLatest(): void;
};

const NO_THREADS: ReviewThread[] = [];

/** One diff: its pages, what is folded and ticked, and where the reader was sent. */
export function DiffView(props: Props): ReactElement {
  const {params, thread, lastReadAt, onShowLatest} = props;
  const {source, path, fileIndex} = params;
  const navigation = useNavigation();
  const pageUrl = useSession().github.host.webUrl + diffPagePath(source);
  const isOnline = useIsOnline();
  const [request, setRequest] = useState<DiffRequest>({
    source,
    path,
    fileIndex,
  });
  const [place, setPlace] = useState<DiffPosition>(params);
  const pages = useDiffPages(request);
  const {firstPage, files, hasPrevious, hasNext} = pages;

  const sides = useMemo(
    () => (thread ? matchingSides(source, thread) : []),
    [source, thread],
  );
  const isLatest = sides.length > 0;
  const [wasLatest] = useState(isLatest || source.kind === 'pull');
  const threads = (wasLatest && thread?.reviewThreads) || NO_THREADS;
  // A tick on GitHub covers the file as it is now, so an older diff has none.
  const viewed = useViewedFiles(
    isLatest && source.kind !== 'commit' ? thread : null,
  );

  const focusId = threads
    .find(({id}) => id === place.threadId)
    ?.comments.at(-1)?.id;
  const {layout, setOpen} = useLayout(lastReadAt, focusId);
  const focusPath = request.path && findFile(files, request.path)?.path;
  const rows = useMemo(
    () =>
      diffRows(files, {
        ...layout,
        threads,
        sides,
        focusPath,
        viewed: viewed.paths,
      }),
    [files, layout, threads, sides, focusPath, viewed.paths],
  );
  const toVisit = useMemo(
    () => threadsToVisit({files, hasPrevious, hasNext}, threads, layout),
    [files, hasPrevious, hasNext, threads, layout],
  );

  const go = useCallback(
    (to: DiffPosition) => {
      const file = to.path && findFile(files, to.path);
      if (to.path) setOpen(fileKey(file ? file.path : to.path), true);
      if (to.path && !file) setRequest({source, path: to.path});
      setPlace(to);
    },
    [files, source, setOpen],
  );
  // A thread's path, tapped in this diff, gives the screen new parameters.
  const [followed, setFollowed] = useState(params);
  if (followed !== params) {
    setFollowed(params);
    go(params);
  }

  const [current, setCurrent] = useState(fileIndex ?? 0);
  const loaded = pages.skipped + files.length;
  const known = source.kind === 'pull' && isLatest && thread?.pull.changedFiles;
  const total = known
    ? Math.min(known, MAX_FILES)
    : `${loaded}${hasNext ? '+' : ''}`;
  const title = files.length ? `Files · ${current + 1} of ${total}` : 'Files';
  useLayoutEffect(() => {
    function foldAll(isFolded: boolean): void {
      const here = files[current - pages.skipped];
      setPlace({path: here?.path});
      setOpen(
        files.map(file => fileKey(file.path)),
        !isFolded,
      );
    }
    navigation.setOptions({
      title,
      headerRight: () => (
        <DiffMenu
          pageUrl={pageUrl}
          onFoldAll={files.length ? foldAll : undefined}
        />
      ),
    });
  }, [navigation, title, pageUrl, files, current, pages.skipped, setOpen]);

  if (!firstPage) {
    return (
      <ScrollView>
        <QueryState query={pages} pageUrl={pageUrl} />
      </ScrollView>
    );
  }
  const failed = [pages, viewed.query].find(({isError}) => isError);
  return (
    <>
      <DiffNotices page={firstPage} />
      {thread && wasLatest && !isLatest && (
        <Banner
          message="This pull request has newer changes."
          action={{label: 'Show', onPress: onShowLatest}}
        />
      )}
      {!!request.path && !focusPath && (
        <Banner
          message={`${fileName(request.path)} is not among these changes.`}
        />
      )}
      {failed && (isOnline || failed === pages) && (
        <RetryBanner error={failed.error} onRetry={failed.refetch} />
      )}
      {files.length ? (
        <DiffList
          key={request.path}
          repo={source.repo}
          subject={params.pull}
          pages={pages}
          rows={rows}
          place={place}
          threads={toVisit}
          review={thread && reviewOf(thread, lastCommitOf(source))}
          setOpen={setOpen}
          setViewed={viewed.setViewed}
          onGo={go}
          onFileChange={setCurrent}
        />
      ) : (
        <EmptyState picture="documents-outline" title="No files changed" />
      )}
    </>
  );
}
