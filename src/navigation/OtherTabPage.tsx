import type {ReactElement} from 'react';
import {View, useColorScheme} from 'react-native';

import {MessagePage} from 'src/components/layout/MessagePage';
import {dark, light} from 'src/theme/colors';
import {ColorsContext} from 'src/theme/useColors';

/** Shown in place of the app, with no store, while another tab runs it. */
export function OtherTabPage(): ReactElement {
  const colors = useColorScheme() === 'dark' ? dark : light;
  return (
    <ColorsContext value={colors}>
      <View style={{flex: 1, backgroundColor: colors.page}}>
        <MessagePage
          picture="browsers-outline"
          title="The app is open in another tab"
          subtitle="One tab works at a time. Use that one, or close it and this one takes over in a few seconds. You may have to sign in again; drafts and unsent changes are kept."
        />
      </View>
    </ColorsContext>
  );
}
