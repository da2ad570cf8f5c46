import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Avatar} from 'src/components/labels/Avatar';
import {withEmoji} from 'src/domain/inlineText';
import type {Choice} from 'src/domain/manage/choices';
import {themedStyles} from 'src/theme/useColors';

import {ChoiceMark} from './ChoiceMark';

type Props = {
  choice: Choice;
  isOn: boolean;
  isSingle: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function ChoiceRow({
  choice,
  isOn,
  isSingle,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {name, detail, color, avatarUrl, isTeam} = choice;
  const picture = color ? (
    <View style={[styles.dot, {backgroundColor: `#${color}`}]} />
  ) : (
    <Avatar name={name} url={avatarUrl} size={28} square={isTeam} />
  );
  return (
    <MenuRow
      role={isSingle ? 'radio' : 'checkbox'}
      aria-checked={isOn}
      label={withEmoji(name)}
      detail={withEmoji(detail ?? '') || undefined}
      icon={isSingle ? undefined : picture}
      trailing={<ChoiceMark isOn={isOn} isSingle={isSingle} />}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles(colors => ({
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
