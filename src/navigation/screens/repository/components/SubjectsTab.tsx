import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {SearchField} from 'src/components/inputs/SearchField';
import {parseSearch, withoutState} from 'src/domain/repository/searchQuery';
import type {ListedSubject, SubjectFilter} from 'src/domain/repository/types';
import {searchProblem, tidySearch} from 'src/domain/search';
import {SUBJECT_TYPES} from 'src/domain/subjectTypes';
import {useDebounced} from 'src/hooks/useDebounced';
import {QueryList} from 'src/navigation/components/QueryList';
import {useSubjectsInfiniteQuery} from 'src/redux/repository/repositoryApi';
import {GUTTER} from 'src/theme/metrics';

import {SubjectRow} from './SubjectRow';

const TYPING_PAUSE_MS = 300;

const pluralOf = (type: SubjectFilter['type']): string =>
  `${SUBJECT_TYPES[type].name.toLowerCase()}s`;
const keyOf = ({number}: ListedSubject): string => String(number);

function Subjects({filter}: {filter: SubjectFilter}): ReactElement {
  const {repo, type, state, text} = filter;
  const query = useSubjectsInfiniteQuery(filter);

  const other = state === 'open' ? 'closed' : 'open';
  return (
    <QueryList
      testID={`${SUBJECT_TYPES[type].shortName}-list`}
      query={query}
      keyExtractor={keyOf}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      renderItem={({item}) => (
        <SubjectRow subject={item} repo={repo} type={type} />
      )}
      empty={
        <EmptyState
          picture={text ? 'search-outline' : 'file-tray-outline'}
          title={`No ${state} ${pluralOf(type)}${text && ' match'}`}
          subtitle={`Try ${text && 'other words, or '}the ${other} ones.`}
        />
      }
    />
  );
}

export function SubjectsTab({
  repo,
  type,
}: Pick<SubjectFilter, 'repo' | 'type'>): ReactElement {
  const [chosenState, setChosenState] =
    useState<SubjectFilter['state']>('open');
  const [typed, setTyped] = useState('');
  const text = useDebounced(tidySearch(typed), TYPING_PAUSE_MS);
  const {type: typedType = type, state: typedState, rest} = parseSearch(text);
  const state = typedState ?? chosenState;
  const problem =
    typedType === type
      ? searchProblem(text)
      : `Search for ${pluralOf(typedType)} in their own tab.`;

  function setState(next: SubjectFilter['state']): void {
    setChosenState(next);
    setTyped(withoutState(typed));
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={`Search ${pluralOf(type)}`}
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
      {!problem && <Subjects filter={{repo, type, state, text: rest}} />}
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
