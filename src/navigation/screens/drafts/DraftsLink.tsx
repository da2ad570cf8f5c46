import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {selectDrafts} from 'src/redux/composer/drafts';
import {useAccountSelector} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';

import {useDraftChecks} from './useDraftChecks';

/** The way from the inbox to Drafts, while there are any. */
export function DraftsLink(): ReactElement | null {
  const navigation = useNavigation();
  const count = useAccountSelector(state => selectDrafts(state).length);
  useDraftChecks();
  if (!count) return null;
  const label = `Drafts · ${count}`;
  return (
    <Touchable
      label={label}
      style={styles.link}
      onPress={() => navigation.navigate('Drafts')}>
      <Icon name="create-outline" size={18} color="accentInk" />
      <Text
        variant="label"
        color="accentInk"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
  },
  label: {flex: 1},
});
