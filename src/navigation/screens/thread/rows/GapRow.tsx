import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/labels/Text';
import {toFailure} from 'src/domain/failure';
import type {GapEnd} from 'src/domain/thread/timeline';
import {counted} from 'src/domain/wording';
import {useAccountDispatch} from 'src/redux/hooks';
import {loadGap} from 'src/redux/thread/editing';
import {themedStyles} from 'src/theme/useColors';

import {useRowTools} from './RowTools';
import {MARGIN} from './bubble';

const ENDS: [GapEnd, string][] = [
  ['oldest', 'Show oldest'],
  ['newest', 'Show newest'],
];

export function GapRow({count}: {count: number}): ReactElement {
  const styles = useStyles();
  const dispatch = useAccountDispatch();
  const {subject} = useRowTools();
  const [busy, setBusy] = useState<GapEnd | null>(null);
  const [problem, setProblem] = useState('');

  function load(end: GapEnd): void {
    setBusy(end);
    setProblem('');
    void dispatch(loadGap(subject, end))
      .catch((error: unknown) => setProblem(toFailure(error).message))
      .finally(() => setBusy(null));
  }
  return (
    <View style={styles.gap}>
      <Text variant="small" color={problem ? 'danger' : 'secondary'}>
        {problem || `${counted(count, 'more item')} here`}
      </Text>
      <View style={styles.ends}>
        {ENDS.map(([end, label]) => (
          <Button
            key={end}
            compact
            kind="link"
            label={label}
            busy={busy === end}
            disabled={!!busy}
            onPress={() => load(end)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  gap: {
    alignItems: 'center',
    marginVertical: 8,
    marginHorizontal: MARGIN,
    paddingTop: 10,
    borderRadius: 15,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.capsuleBorder,
  },
  ends: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
}));
