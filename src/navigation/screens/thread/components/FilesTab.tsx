import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {type FileChange, MAX_FILES} from 'src/domain/files/fileChange';
import {pullSource} from 'src/domain/files/source';
import {threadsByFile} from 'src/domain/files/threads';
import type {PullThread} from 'src/domain/thread/types';
import {QueryList} from 'src/navigation/components/QueryList';
import {useDiffInfiniteQuery} from 'src/redux/files/filesApi';

import {FileRow} from './FileRow';

const pathOf = ({path}: FileChange): string => path;

export function FilesTab({thread}: {thread: PullThread}): ReactElement {
  const {type, repo, number, pull, reviewThreads} = thread;
  const navigation = useNavigation();
  const source = pullSource(thread);
  const query = useDiffInfiniteQuery({source});
  const pages = query.currentData?.pages;
  const files = useMemo(() => pages?.flatMap(page => page.files), [pages]);
  const threads = useMemo(
    () => threadsByFile(files ?? [], reviewThreads),
    [files, reviewThreads],
  );
  return (
    <>
      {pull.changedFiles > MAX_FILES && (
        <Banner message={`GitHub lists only the first ${MAX_FILES} files.`} />
      )}
      <QueryList
        testID="changed-files"
        query={{...query, currentData: files}}
        keyExtractor={pathOf}
        empty={
          <EmptyState picture="documents-outline" title="No files changed" />
        }
        renderItem={({item: file, index}) => (
          <FileRow
            file={file}
            threads={threads.get(file.path)?.length ?? 0}
            onPress={() =>
              navigation.navigate('Diff', {
                source,
                pull: {type, repo, number},
                path: file.path,
                fileIndex: index,
              })
            }
          />
        )}
      />
    </>
  );
}
