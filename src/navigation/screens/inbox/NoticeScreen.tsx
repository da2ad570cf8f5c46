import {type ReactElement, useEffect, useLayoutEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {Octicon} from 'src/components/labels/Icon';
import {noteOf, titleOf} from 'src/domain/inbox/rowWords';
import {plainInlineText} from 'src/domain/inlineText';
import type {ScreenProps} from 'src/navigation/routes';
import {markOpened} from 'src/redux/inbox/actions';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {NextButton} from './components/NextButton';
import {useOpenOnHost} from './hooks/useOpenOnHost';
import {rowLook} from './rowLook';

/** Lets "Next" pass through a CI run or an alert without leaving the app. */
export function NoticeScreen({
  navigation,
  route,
}: ScreenProps<'Notice'>): ReactElement {
  const {row} = route.params;
  const dispatch = useAccountDispatch();
  const openOnHost = useOpenOnHost();
  const {bottom} = useSafeAreaInsets();
  const {name, icon} = rowLook(row);
  useLayoutEffect(
    () => navigation.setOptions({title: row.repo || name}),
    [navigation, row, name],
  );
  useEffect(() => dispatch(markOpened(row)), [dispatch, row]);

  return (
    <>
      <ScrollView>
        <EmptyState
          picture={<Octicon name={icon} size={48} color="accent" />}
          title={plainInlineText(titleOf(row))}
          subtitle={noteOf(row)}>
          <Button
            compact
            kind="outline"
            label="Open on GitHub"
            onPress={() => void openOnHost(row)}
          />
        </EmptyState>
      </ScrollView>
      <View style={[styles.bar, {paddingBottom: bottom + 12}]}>
        <NextButton origin={row} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'flex-end', paddingHorizontal: GUTTER},
});
