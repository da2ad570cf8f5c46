import {useNavigation} from '@react-navigation/native';
import {countBy} from 'es-toolkit/array';
import {type ReactElement, useMemo} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {type FileChange, MAX_FILES} from 'src/domain/files/fileChange';
import type {PullThread} from 'src/domain/thread/types';
import {QueryList} from 'src/navigation/components/QueryList';
import {usePullFilesInfiniteQuery} from 'src/redux/files/filesApi';

import {FileRow} from './FileRow';

const pathOf = ({path}: FileChange): string => path;

export function FilesTab({thread}: {thread: PullThread}): ReactElement {
  const {type, repo, number, pull, reviewThreads} = thread;
  const navigation = useNavigation();

  const query = usePullFilesInfiniteQuery({
    type,
    repo,
    number,
    headOid: pull.headOid,
  });
  const threadCounts = useMemo(
    () =>
      new Map(Object.entries(countBy(reviewThreads, ({path}) => `/${path}`))),
    [reviewThreads],
  );
  return (
    <>
      {pull.changedFiles > MAX_FILES && (
        <Banner message={`GitHub lists only the first ${MAX_FILES} files.`} />
      )}
      <QueryList
        testID="changed-files"
        query={query}
        keyExtractor={pathOf}
        empty={
          <EmptyState picture="documents-outline" title="No files changed" />
        }

        renderItem={({item: file}) => (
          <FileRow
            file={file}
            threads={threadCounts.get(`/${file.path}`) ?? 0}
            onPress={() =>
              navigation.navigate('FileDiff', {type, repo, number, file})
            }
          />
        )}
      />
    </>
  );
}
