import type {ReactElement} from 'react';

import {Text} from 'src/components/labels/Text';
import type {ColorName} from 'src/theme/colors';
import {themedStyles} from 'src/theme/useColors';

type Props = {name: string; color?: ColorName};

export function Tag({name, color = 'secondary'}: Props): ReactElement {
  return (
    <Text variant="caption" color={color} style={useStyles().tag}>
      {name}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  tag: {
    paddingHorizontal: 7,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
