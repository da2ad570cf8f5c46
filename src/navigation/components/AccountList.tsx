import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {Avatar} from 'src/components/labels/Avatar';
import {Icon} from 'src/components/labels/Icon';
import {useSheetHost} from 'src/contexts/SheetHost';
import type {Account} from 'src/domain/account';
import {accountChosen} from 'src/redux/accounts/accountsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';
import {themedStyles} from 'src/theme/useColors';

import {AccountRemoval} from './AccountRemoval';

function describe({host, isSignedOut, warning}: Account): string {
  const hostName = host.isDemo ? 'Demo account' : host.webUrl.split('/')[2];
  return [hostName, isSignedOut ? 'Signed out' : warning]
    .filter(Boolean)
    .join(' · ');
}

/** Every account, with the active one checked. A tap switches to it. */
export function AccountList(): ReactElement {
  const styles = useStyles();
  const {app} = useRuntime();
  const sheets = useSheetHost();
  const {list, activeId} = useAppSelector(state => state.accounts);

  function choose({id}: Account): void {
    sheets.close();
    app.dispatch(accountChosen(id));
  }

  function remove(account: Account): void {
    const body = <AccountRemoval account={account} />;
    sheets.open({title: `Remove ${account.login}?`, body});
  }

  return (
    <View role="radiogroup" aria-label="Accounts">
      {list.map(account => {
        const {id, login, avatarUrl} = account;
        const isActive = id === activeId;
        return (
          <View key={id} style={styles.row}>
            <MenuRow
              role="radio"
              aria-checked={isActive}
              label={login}
              detail={describe(account)}
              icon={<Avatar name={login} url={avatarUrl} size={34} />}
              trailing={isActive && <Icon name="checkmark" color="accent" />}
              onPress={() => choose(account)}
              style={styles.choice}
            />
            <IconButton
              label={`Remove ${login}`}
              icon="trash-outline"
              size={20}
              color="secondary"
              onPress={() => remove(account)}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  choice: {flex: 1, paddingRight: 8, borderBottomWidth: 0},
}));
