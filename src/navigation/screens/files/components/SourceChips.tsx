import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {
  type DiffSource,
  type RangeSource,
  isSameSource,
} from 'src/domain/files/source';
import {useDiffPages} from 'src/navigation/screens/files/hooks/useDiffPages';
import {GUTTER} from 'src/theme/metrics';

type Props = {
  shown: DiffSource;
  all: DiffSource;
  since: RangeSource;
  onChoose(source: DiffSource): void;
};

export function SourceChips({
  shown,
  all,
  since,
  onChoose,
}: Props): ReactElement {
  const {firstPage, files} = useDiffPages({source: since});
  const count = firstPage ? ` ${files.length}` : '';
  return (
    <View style={styles.chips}>
      <FilterChip
        label="All changes"
        isOn={shown.kind === 'pull'}
        onPress={() => onChoose(all)}
      />
      <FilterChip
        label={`Since you looked${count}`}
        isOn={isSameSource(shown, since)}
        onPress={() => onChoose(since)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
});
