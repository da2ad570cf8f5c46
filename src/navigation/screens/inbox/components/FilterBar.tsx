import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {FILTERS, FILTER_KEYS, describeFilter} from 'src/domain/inbox/filters';
import {selectFilterCounts} from 'src/redux/inbox/selectors';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

export function FilterBar(): ReactElement | null {
  const dispatch = useAccountDispatch();
  const counts = useAccountSelector(selectFilterCounts, shallowEqual);
  const chosen = useAccountSelector(state => state.inboxView.filter);
  if (!counts.all && !counts.snoozed) return null;
  const filters = FILTER_KEYS.filter(
    filter =>
      counts[filter] || filter === chosen || !describeFilter(filter).isOptional,
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {filters.map(filter => (
          <FilterChip
            key={filter}
            label={`${FILTERS[filter].name} ${counts[filter]}`}
            isOn={filter === chosen}
            onPress={() => dispatch(filterChosen(filter))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6},
});
