import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {SearchField} from 'src/components/inputs/SearchField';
import type {ListedSubject, SubjectFilter} from 'src/domain/repository/types';
import {searchProblem, tidySearch} from 'src/domain/search';
import {useDebounced} from 'src/hooks/useDebounced';
import {QueryList} from 'src/navigation/components/QueryList';
import {useSubjectsInfiniteQuery} from 'src/redux/repository/repositoryApi';
import {GUTTER} from 'src/theme/metrics';

import {SubjectRow} from './SubjectRow';

const NOUNS = {issue: 'issues', pr: 'pull requests'};
const TYPING_PAUSE_MS = 300;

const keyOf = ({number}: ListedSubject): string => String(number);

function Subjects({filter}: {filter: SubjectFilter}): ReactElement {
  const {repo, kind, state, text} = filter;
  const navigation = useNavigation();
  const query = useSubjectsInfiniteQuery(filter);
  const {refetch} = query;
  // The screen above may have closed, merged or filed one.
  useEffect(
    () => navigation.addListener('focus', () => void refetch()),
    [navigation, refetch],
  );

  const other = state === 'open' ? 'closed' : 'open';
  return (
    <QueryList
      testID={`${kind}-list`}
      query={query}
      keyExtractor={keyOf}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      renderItem={({item}) => (
        <SubjectRow subject={item} repo={repo} kind={kind} />
      )}
      empty={
        <EmptyState
          picture={text ? 'search-outline' : 'file-tray-outline'}
          title={`No ${state} ${NOUNS[kind]}${text && ' match'}`}
          subtitle={`Try ${text && 'other words, or '}the ${other} ones.`}
        />
      }
    />
  );
}

export function SubjectsTab({
  repo,
  kind,
}: Pick<SubjectFilter, 'repo' | 'kind'>): ReactElement {
  const [state, setState] = useState<SubjectFilter['state']>('open');
  const [typed, setTyped] = useState('');
  const text = useDebounced(tidySearch(typed), TYPING_PAUSE_MS);
  const problem = searchProblem(text);
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={`Search ${NOUNS[kind]}`}
          value={typed}
          onChangeText={setTyped}
          error={problem}
        />
        <View style={styles.chips}>
          <FilterChip
            label="Open"
            isOn={state === 'open'}
            onPress={() => setState('open')}
          />
          <FilterChip
            label="Closed"
            isOn={state === 'closed'}
            onPress={() => setState('closed')}
          />
        </View>
      </View>
      {!problem && <Subjects filter={{repo, kind, state, text}} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4,
  },
  chips: {flexDirection: 'row', gap: 8},
});
