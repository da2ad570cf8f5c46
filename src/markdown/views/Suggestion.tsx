import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {replacementLines} from 'src/domain/files/diff';
import {suggestionLines} from 'src/domain/thread/excerpt';

import {DiffExcerpt} from '../code/DiffExcerpt';
import {wholeCodeLines} from '../parse/find';
import {useCell} from './CellContext';

/** A `suggestion` block, as the lines that it removes and those that it adds. */
export function Suggestion({id}: {id: string}): ReactElement {
  const {cell, options} = useCell();
  const base = options.suggestionBase;
  const lines = useMemo(() => {
    const added = wholeCodeLines(cell.text, id);
    return base
      ? suggestionLines(base, added)
      : replacementLines([], added, 1).map(line => ({...line, right: null}));
  }, [cell.text, id, base]);
  const onlyRemoves = lines.every(({change}) => change === 'removed');
  const label = onlyRemoves
    ? 'Suggested change: remove these lines'
    : 'Suggested change';
  return (
    <View style={styles.suggestion}>
      {(onlyRemoves || !base) && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      {lines.length > 0 && (
        <DiffExcerpt lines={lines} path={base?.path ?? ''} label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({suggestion: {gap: 4}});
