import {type ReactElement, memo} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon, type OcticonName} from 'src/components/labels/Icon';
import type {Shortcut} from 'src/domain/composer/shortcuts';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

const BUTTONS: {shortcut: Shortcut; label: string; icon: OcticonName}[] = [
  {shortcut: 'bold', label: 'Bold', icon: 'bold'},
  {shortcut: 'italic', label: 'Italic', icon: 'italic'},
  {shortcut: 'code', label: 'Code', icon: 'code'},
  {shortcut: 'link', label: 'Link', icon: 'link'},
  {shortcut: 'list', label: 'List', icon: 'list-unordered'},
  {shortcut: 'quote', label: 'Quote', icon: 'quote'},
  {shortcut: 'mention', label: 'Mention', icon: 'mention'},
];

type Props = {disabled: boolean; onPress: (shortcut: Shortcut) => void};

export const Toolbar = memo(function Toolbar({
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.bar}>
      {BUTTONS.map(({shortcut, label, icon}) => (
        <Touchable
          key={shortcut}
          label={label}
          disabled={disabled}
          style={styles.button}
          onPress={() => onPress(shortcut)}>
          <Octicon name={icon} size={20} color="ink" />
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    margin: 6,
    borderRadius: 16,
    backgroundColor: colors.chip,
  },
  button: {
    flex: 1,
    height: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
