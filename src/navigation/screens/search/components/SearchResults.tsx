import type {ReactElement} from 'react';

import {EmptyState} from 'src/components/indicators/EmptyState';
import type {FoundRepository} from 'src/domain/search';
import {useTabBarInset} from 'src/hooks/useTabBarInset';
import {QueryList} from 'src/navigation/components/QueryList';
import {useRepositorySearchInfiniteQuery} from 'src/redux/search/searchApi';

import {ResultRow} from './ResultRow';

type Props = {text: string; onOpen: (repo: string) => void};

const keyOf = ({repo}: FoundRepository): string => repo;

export function SearchResults({text, onOpen}: Props): ReactElement {
  return (
    <QueryList
      testID="search-results"
      query={useRepositorySearchInfiniteQuery(text)}
      keyExtractor={keyOf}
      renderItem={({item}) => (
        <ResultRow found={item} onPress={() => onOpen(item.repo)} />
      )}
      empty={
        <EmptyState
          picture="search-outline"
          title="No repositories found"
          subtitle="Check the spelling, or try fewer words."
        />
      }
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: useTabBarInset()}}
    />
  );
}
