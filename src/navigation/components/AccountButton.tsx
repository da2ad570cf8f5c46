import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/labels/Avatar';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppSelector, useSession} from 'src/redux/store/hooks';

import {AccountMenu} from './AccountMenu';

export function AccountButton(): ReactElement {
  const sheets = useSheetHost();
  const {login, avatarUrl} = useAppSelector(useSession().account);
  return (
    <Touchable
      label={`Switch account, now ${login}`}
      onPress={() => sheets.open({title: 'Accounts', body: <AccountMenu />})}
      style={styles.target}>
      <Avatar name={login} url={avatarUrl} size={34} />
    </Touchable>
  );
}

const styles = StyleSheet.create({target: {padding: 5, marginRight: -5}});
