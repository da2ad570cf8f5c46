import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {type FileChange, MAX_FILES} from 'src/domain/files/fileChange';
import type {SubjectDiff} from 'src/domain/files/source';
import {threadsByFile} from 'src/domain/files/threads';
import {refOf} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';
import {QueryList} from 'src/navigation/components/QueryList';
import {useDiffInfiniteQuery} from 'src/redux/files/filesApi';

import {FileRow} from './FileRow';

const pathOf = ({path}: FileChange): string => path;

type Props = {thread: Thread; diff: SubjectDiff};

export function FilesTab({thread, diff}: Props): ReactElement {
  const {source, changedFiles} = diff;
  const {reviewThreads} = thread;
  const subject = refOf(thread);
  const navigation = useNavigation();
  const query = useDiffInfiniteQuery({source});
  const pages = query.currentData?.pages;
  const files = useMemo(() => pages?.flatMap(page => page.files), [pages]);
  const threads = useMemo(
    () => threadsByFile(files ?? [], reviewThreads),
    [files, reviewThreads],
  );
  return (
    <>
      {(changedFiles ?? 0) > MAX_FILES && (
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
                pull: subject.type === 'PullRequest' ? subject : undefined,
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
