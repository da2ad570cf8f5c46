import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {
  type CodeLocation,
  type FileFocus,
  MAX_FILE_BYTES,
  isMarkdown,
  pageUrlOf,
} from 'src/domain/repository/contents';
import {QueryList} from 'src/navigation/components/QueryList';
import {QueryState, StaleBanner} from 'src/navigation/components/QueryState';
import {useContentsQuery} from 'src/redux/repository/repositoryApi';
import {useSession} from 'src/redux/store/hooks';

import {EntryRow} from './EntryRow';
import {FileView} from './FileView';
import {MarkdownFile} from './MarkdownFile';
import {UnsupportedFile} from './UnsupportedFile';

type Props = FileFocus & {place: CodeLocation; size?: number};

const keyOf = ({path}: {path: string}): string => path;

/** Shows a folder or a file. Which it is, is known only from the response. */
export function ContentsView({
  place,
  size = 0,
  lines,
  anchor,
  isSource,
}: Props): ReactElement {
  const {webUrl} = useSession().github.host;
  const isTooLarge = size > MAX_FILE_BYTES;
  const query = useContentsQuery(place, {skip: isTooLarge});
  const contents = isTooLarge
    ? {kind: 'tooLarge' as const, ...place}
    : query.currentData;

  if (!contents) {
    return (
      <ScrollView>
        <QueryState query={query} pageUrl={pageUrlOf(webUrl, place)} />
      </ScrollView>
    );
  }
  const found = {repo: place.repo, ref: contents.ref, path: contents.path};
  if (contents.kind === 'folder') {
    return (
      <QueryList
        testID="folder"
        query={{...query, currentData: contents.entries}}
        keyExtractor={keyOf}
        renderItem={({item}) => <EntryRow entry={item} folder={found} />}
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
    return <UnsupportedFile contents={contents} place={found} />;
  return (
    <>
      <StaleBanner query={query} />
      {isMarkdown(found.path) && !isSource && contents.text.trim() ? (
        <MarkdownFile place={found} text={contents.text} anchor={anchor} />
      ) : (
        <FileView path={found.path} text={contents.text} linked={lines} />
      )}
    </>
  );
}
