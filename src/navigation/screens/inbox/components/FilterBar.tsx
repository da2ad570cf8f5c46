import {sumBy} from 'es-toolkit/math';
import {type ReactElement, memo, useEffect, useRef} from 'react';
import {Dimensions, ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {
  FILTERS,
  FILTER_KEYS,
  type Filter,
  describeFilter,
} from 'src/domain/inbox/filters';
import {selectFilterCounts} from 'src/redux/inbox/selectors';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import type {AccountState} from 'src/redux/store/accountStore';
import {
  useAccountDispatch,
  useAccountSelector,
  useSession,
} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

const GAP = 8;
const GLIMPSE = 24;

function selectShownFilters(state: AccountState): Filter[] {
  const counts = selectFilterCounts(state);
  if (!counts.all && !counts.snoozed) return [];
  return FILTER_KEYS.filter(
    filter =>
      counts[filter] ||
      filter === state.inboxView.filter ||
      !describeFilter(filter).isOptional,
  );
}

export function FilterBar(): ReactElement | null {
  const filters = useAccountSelector(selectShownFilters, shallowEqual);
  return filters.length ? <Chips filters={filters} /> : null;
}

type ChipProps = {
  filter: Filter;
  onMeasured: (filter: Filter, width: number) => void;
  onChosen: () => void;
};

/** Each chip follows its own count, so that a swipe does not redraw the bar. */
const Chip = memo(function Chip({
  filter,
  onMeasured,
  onChosen,
}: ChipProps): ReactElement {
  const dispatch = useAccountDispatch();
  const count = useAccountSelector(state => selectFilterCounts(state)[filter]);
  const isOn = useAccountSelector(state => state.inboxView.filter === filter);
  useEffect(() => {
    if (isOn) onChosen();
  }, [isOn, onChosen]);
  return (
    <FilterChip
      label={`${FILTERS[filter].name} ${count}`}
      isOn={isOn}
      onPress={() => dispatch(filterChosen(filter))}
      onLayout={event => onMeasured(filter, event.nativeEvent.layout.width)}
    />
  );
});

function Chips({filters}: {filters: Filter[]}): ReactElement {
  const {store} = useSession();
  const bar = useRef<ScrollView>(null);
  const widths = useRef(new Map<Filter, number>());

  // Keeps the chosen chip in sight, with a glimpse of the next one.
  const reveal = useLatestCallback(() => {
    const chosen = store.getState().inboxView.filter;
    const upToChosen = filters.slice(0, filters.indexOf(chosen) + 1);
    if (!upToChosen.every(filter => widths.current.has(filter))) return;
    const end = GUTTER + sumBy(upToChosen, it => widths.current.get(it)! + GAP);
    const x = Math.max(0, end + GLIMPSE - Dimensions.get('window').width);
    bar.current?.scrollTo({x, animated: false});
  });
  const noteWidth = useLatestCallback((filter: Filter, width: number) => {
    const isNew = !widths.current.has(filter);
    widths.current.set(filter, width);
    // A count that changes must not pull the bar from under the thumb.
    const chosen = store.getState().inboxView.filter;
    if (isNew && filters.indexOf(filter) <= filters.indexOf(chosen)) reveal();
  });

  return (
    <View>
      <ScrollView
        ref={bar}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {filters.map(filter => (
          <Chip
            key={filter}
            filter={filter}
            onMeasured={noteWidth}
            onChosen={reveal}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 6},
});
