import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/labels/Text';
import {toFailure} from 'src/domain/failure';
import type {GapEnd} from 'src/domain/thread/timeline';
import {counted} from 'src/domain/wording';
import {themedStyles} from 'src/theme/useColors';

import {MARGIN} from './bubble';

const ENDS: [GapEnd, string][] = [
  ['oldest', 'Show oldest'],
  ['newest', 'Show newest'],
];

type Props = {count: number; onLoad(end: GapEnd): Promise<void>};

export function GapRow({count, onLoad}: Props): ReactElement {
  const styles = useStyles();
  const [busy, setBusy] = useState<GapEnd | null>(null);
  const [problem, setProblem] = useState('');

  function load(end: GapEnd): void {
    setBusy(end);
    setProblem('');
    void onLoad(end)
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
