import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {toFailure} from 'src/domain/failure';
import {
  type CodeLocation,
  MAX_FILE_BYTES,
} from 'src/domain/repository/contents';
import {QueryList} from 'src/navigation/components/QueryList';
import {QueryState, StaleBanner} from 'src/navigation/components/QueryState';
import {useContentsQuery} from 'src/redux/repository/repositoryApi';

import {EntryRow} from './EntryRow';
import {FileView} from './FileView';
import {OpenOnGitHub, UnsupportedFile} from './UnsupportedFile';

type Props = {place: CodeLocation; size?: number; line?: number};

const keyOf = ({path}: {path: string}): string => path;

/** Shows a folder or a file. Which it is, is known only from the response. */
export function ContentsView({place, size = 0, line}: Props): ReactElement {
  const isTooLarge = size > MAX_FILE_BYTES;
  const query = useContentsQuery(place, {skip: isTooLarge});
  const contents = isTooLarge
    ? {kind: 'tooLarge' as const, path: place.path}
    : query.currentData;

  if (!contents) {
    // A link's branch name may hold a slash, which only GitHub can tell from the path.
    const isMissing =
      query.isError && toFailure(query.error).kind === 'notFound';
    return (
      <ScrollView>
        <QueryState query={query}>
          {isMissing && <OpenOnGitHub place={place} />}
        </QueryState>
      </ScrollView>
    );
  }
  if (contents.kind === 'folder') {
    return (
      <QueryList
        testID="folder"
        query={{...query, currentData: contents.entries}}
        keyExtractor={keyOf}
        renderItem={({item}) => <EntryRow entry={item} folder={place} />}
        empty={
          <EmptyState
            picture="folder-open-outline"
            title="This folder is empty"
          />
        }
      />
    );
  }
  if (contents.kind !== 'text')
    return <UnsupportedFile contents={contents} place={place} />;
  return (
    <>
      <StaleBanner query={query} />
      <FileView path={contents.path} text={contents.text} line={line} />
    </>
  );
}
