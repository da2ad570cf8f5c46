import {sumBy} from 'es-toolkit/math';
import {
  type ReactElement,
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {
  FILTERS,
  FILTER_KEYS,
  type Filter,
  describeFilter,
} from 'src/domain/inbox/filters';
import {selectFilterCounts} from 'src/redux/inbox/selectors';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {useAccountDispatch, useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

const GAP = 8;
const GLIMPSE = 24;

export function FilterBar(): ReactElement | null {
  const counts = useAccountSelector(selectFilterCounts, shallowEqual);
  return counts.all || counts.snoozed ? <Chips counts={counts} /> : null;
}

type ChipProps = {filter: Filter; count: number; isOn: boolean};

const Chip = memo(function Chip({
  filter,
  count,
  isOn,
}: ChipProps): ReactElement {
  const dispatch = useAccountDispatch();
  return (
    <FilterChip
      label={`${FILTERS[filter].name} ${count}`}
      isOn={isOn}
      onPress={() => dispatch(filterChosen(filter))}
    />
  );
});

function Chips({counts}: {counts: Record<Filter, number>}): ReactElement {
  const chosen = useAccountSelector(state => state.inboxView.filter);
  const filters = FILTER_KEYS.filter(
    filter =>
      counts[filter] || filter === chosen || !describeFilter(filter).isOptional,
  );

  // Keeps the chosen chip in sight, with a glimpse of the next one.
  const bar = useRef<ScrollView>(null);
  const {width} = useWindowDimensions();
  const [widths, setWidths] = useState<Partial<Record<Filter, number>>>({});
  const upToChosen = filters.slice(0, filters.indexOf(chosen) + 1);
  const end = GUTTER + sumBy(upToChosen, filter => (widths[filter] ?? 0) + GAP);
  const offset = Math.max(0, end + GLIMPSE - width);
  // A count that changes must not pull the bar from under the thumb.
  const isMeasured = upToChosen.every(filter => filter in widths);
  const reveal = useEffectEvent(() =>
    bar.current?.scrollTo({x: offset, animated: false}),
  );
  useEffect(() => reveal(), [chosen, isMeasured]);

  return (
    <View>
      <ScrollView
        ref={bar}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {filters.map(filter => (
          <View
            key={filter}
            onLayout={({nativeEvent: {layout}}) =>
              setWidths(known => ({...known, [filter]: layout.width}))
            }>
            <Chip
              filter={filter}
              count={counts[filter]}
              isOn={filter === chosen}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 6},
});
