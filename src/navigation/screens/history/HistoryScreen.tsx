import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {SearchField} from 'src/components/inputs/SearchField';
import {Text} from 'src/components/labels/Text';
import {NO_SCROLL_ANCHORING} from 'src/components/layout/noScrollAnchoring';
import {
  type ClearedRow,
  type Clearing,
  groupHistory,
  headingOf,
  searchHistory,
} from 'src/domain/inbox/history';
import {useNow} from 'src/hooks/useNow';
import {useRowActions} from 'src/navigation/screens/inbox/hooks/useRowActions';
import {selectHistory} from 'src/redux/inbox/historySelectors';
import {useAccountSelector, useSession} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {HistoryRow} from './HistoryRow';

type Item = Clearing | ClearedRow;

const isGroup = (item: Item): item is Clearing => 'rows' in item;
const keyOf = (item: Item): string =>
  isGroup(item) ? `group ${item.id}` : item.id;
const typeOf = (item: Item): string => (isGroup(item) ? 'group' : 'row');

function Heading({group}: {group: Clearing}): ReactElement {
  return (
    <Text
      role="heading"
      variant="small"
      color="secondary"
      style={useStyles().heading}>
      {headingOf(group, useNow())}
    </Text>
  );
}

export function HistoryScreen(): ReactElement {
  const styles = useStyles();
  const actions = useRowActions();
  const history = useAccountSelector(selectHistory);
  const {webUrl} = useSession().github.host;
  const [query, setQuery] = useState('');
  const items = useMemo(
    () =>
      searchHistory(groupHistory(history), query, webUrl).flatMap(
        (group): Item[] => [group, ...group.rows],
      ),
    [history, query, webUrl],
  );
  const renderItem = useCallback(
    ({item}: {item: Item}) =>
      isGroup(item) ? (
        <Heading group={item} />
      ) : (
        <HistoryRow row={item} actions={actions} />
      ),
    [actions],
  );
  const empty = history.length ? (
    <EmptyState
      picture="search"
      title="Nothing matches"
      subtitle="Try another word of the title, or the repository."
    />
  ) : (
    <EmptyState
      picture="time-outline"
      title="Nothing cleared yet"
      subtitle="What you clear stays here for a week, so you can put it back."
    />
  );
  return (
    <View style={styles.screen}>
      <View style={styles.search}>
        <SearchField
          label="Search titles and repositories"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new search starts from the top.
        key={query.trim() ? 'found' : 'all'}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{
          paddingBottom: useSafeAreaInsets().bottom + GUTTER,
        }}
        ListEmptyComponent={empty}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1},
  search: {paddingHorizontal: GUTTER, paddingBottom: 4},
  heading: {
    paddingHorizontal: GUTTER,
    paddingTop: 20,
    paddingBottom: 8,
    ...fonts.semibold,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
