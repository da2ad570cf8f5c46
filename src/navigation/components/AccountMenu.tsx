import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Icon} from 'src/components/labels/Icon';
import {useSheetHost} from 'src/contexts/SheetHost';

import {AccountList} from './AccountList';

/** The accounts and "Add account", for the switcher and for Settings. */
export function AccountMenu(): ReactElement {
  const navigation = useNavigation();
  const sheets = useSheetHost();

  function add(): void {
    sheets.close();
    navigation.navigate('SignIn');
  }

  const icon = (
    <View style={styles.underAvatars}>
      <Icon name="add" />
    </View>
  );
  return (
    <>
      <AccountList />
      <MenuRow label="Add account" icon={icon} onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({
  underAvatars: {width: 34, alignItems: 'center'},
});
