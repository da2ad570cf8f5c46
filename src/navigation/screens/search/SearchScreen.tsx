import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Spinner} from 'src/components/indicators/Spinner';
import {SearchField} from 'src/components/inputs/SearchField';
import {searchProblem, tidySearch} from 'src/domain/search';
import {useDebounced} from 'src/hooks/useDebounced';
import {TabHeader} from 'src/navigation/components/TabHeader';
import {searchRemembered} from 'src/redux/search/searchesSlice';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {RecentSearches} from './components/RecentSearches';
import {SearchResults} from './components/SearchResults';

const PAUSE_MS = 300;

export function SearchScreen(): ReactElement {
  const dispatch = useAccountDispatch();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState('');
  const query = tidySearch(text);
  const problem = searchProblem(query);
  const isSettled = useDebounced(query, PAUSE_MS) === query;

  /** Only what is submitted or acted on is kept, not each pause in typing. */
  function submit(search: string): void {
    if (!search || searchProblem(search)) return;
    Keyboard.dismiss();
    setSubmitted(search);
    dispatch(searchRemembered({query: search, searchedAt: Date.now()}));
  }

  function repeat(search: string): void {
    setText(search);
    submit(search);
  }

  function open(repo: string): void {
    submit(query);
    navigation.navigate('Repository', {repo});
  }

  function body(): ReactElement | null {
    if (problem) return null;
    if (!query) return <RecentSearches onPick={repeat} />;
    if (!isSettled && query !== submitted) return <Spinner />;
    return <SearchResults text={query} onOpen={open} />;
  }

  return (
    <View style={styles.screen}>
      <TabHeader title="Search" />
      <View style={styles.field}>
        <SearchField
          label="Search repositories"
          value={text}
          error={problem}
          onChangeText={setText}
          onSubmitEditing={() => submit(query)}
        />
      </View>
      {body()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  field: {paddingHorizontal: GUTTER, paddingBottom: 8},
});
