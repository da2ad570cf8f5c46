import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from 'src/components/buttons/FilterChip';
import {Text} from 'src/components/labels/Text';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

const CHOICES = [
  {
    key: 'clearAction',
    title: 'Clearing marks threads',
    options: {read: 'Read', done: 'Done'},
    detail:
      "GitHub's own inbox keeps threads that are read, and drops those that are done.",
  },
  {
    key: 'rightSwipe',
    title: 'A right swipe',
    options: {clear: 'Clears', snooze: 'Snoozes until tomorrow'},
    detail: 'A left swipe always clears.',
  },
] as const;

export function InboxSettings(): ReactElement {
  const styles = useStyles();
  const {app} = useRuntime();
  const settings = useAppSelector(state => state.settings);
  return (
    <>
      {CHOICES.map(({key, title, options, detail}) => (
        <View key={key} role="group" aria-label={title} style={styles.choice}>
          <Text variant="large">{title}</Text>
          <Text variant="small" color="secondary">
            {detail}
          </Text>
          <View style={styles.options}>
            {Object.entries(options).map(([value, label]) => (
              <FilterChip
                key={value}
                label={label}
                isOn={settings[key] === value}
                onPress={() => app.dispatch(settingsChanged({[key]: value}))}
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  choice: {
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingTop: 6,
  },
}));
