import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/labels/Text';
import {toFailure} from 'src/domain/failure';
import type {GapEnd} from 'src/domain/thread/timeline';
import {counted} from 'src/domain/wording';
import {loadGap} from 'src/redux/thread/gapApi';
import {themedStyles} from 'src/theme/useColors';

import {useRowContext} from './RowContext';
import {MARGIN} from './bubble';

const ENDS: [GapEnd, string][] = [
  ['oldest', 'Show oldest'],
  ['newest', 'Show newest'],
];

type Props = {count: number; onBeforeFill(end: GapEnd): void};

export function GapRow({count, onBeforeFill}: Props): ReactElement {
  const styles = useStyles();
  const {subject} = useRowContext();
  const [load, {isLoading, error, originalArgs}] = loadGap.useMutation();
  return (
    <View style={styles.gap}>
      <Text variant="small" color={error ? 'danger' : 'secondary'}>
        {error
          ? toFailure(error).message
          : `${counted(count, 'more item')} here`}
      </Text>
      <View style={styles.ends}>
        {ENDS.map(([end, label]) => (
          <Button
            key={end}
            compact
            kind="link"
            label={label}
            busy={isLoading && originalArgs?.end === end}
            disabled={isLoading}
            onPress={() => void load({subject, end, onBeforeFill})}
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
