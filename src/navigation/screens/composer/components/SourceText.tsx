import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

/** `children` go above the text, and scroll with it. */
type Props = {text: string; children?: ReactNode};

/** A post's text above the editor, to read and to copy from. */
export function SourceText({text, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      {...STILL_ON_TAP}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      style={styles.box}>
      {children}
      {!!text && (
        <Text selectable variant="small" style={styles.text}>
          {text}
        </Text>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  box: {flexGrow: 0, maxHeight: '30%', backgroundColor: colors.chip},
  text: {paddingHorizontal: GUTTER, paddingVertical: 8},
}));
