import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Touchable} from 'src/components/buttons/Touchable';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {useTabBarInset} from 'src/hooks/useTabBarInset';
import {searchForgotten} from 'src/redux/search/searchesSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

type Props = {onPick: (query: string) => void};

export function RecentSearches({onPick}: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const recent = useAccountSelector(state => state.searches.recent);
  return (
    <ScrollView
      testID="recent-searches"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: useTabBarInset()}}>
      {recent.length ? (
        <Text
          role="heading"
          variant="label"
          color="secondary"
          style={styles.heading}>
          Recent searches
        </Text>
      ) : (
        <EmptyState
          picture="search-outline"
          title="Find a repository"
          subtitle="Search by name, description or topic."
        />
      )}
      {recent.map(({query}) => (
        <View key={query} style={styles.row}>
          <Touchable
            label={query}
            style={styles.search}
            onPress={() => onPick(query)}>
            <Icon name="time-outline" size={20} color="secondary" />
            <Text variant="large" numberOfLines={1} style={styles.words}>
              {query}
            </Text>
          </Touchable>
          <IconButton
            label={`Remove ${query}`}
            icon="close"
            size={20}
            color="secondary"
            onPress={() => dispatch(searchForgotten(query))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4},
  row: {
    flexDirection: 'row',
    paddingRight: 11,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingLeft: GUTTER,
  },
  words: {flex: 1},
}));
