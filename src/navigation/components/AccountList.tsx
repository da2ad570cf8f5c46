import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {Avatar} from 'src/components/labels/Avatar';
import {Icon} from 'src/components/labels/Icon';
import {useSheetHost} from 'src/contexts/SheetHost';
import type {Account} from 'src/domain/account';
import {useUnreadCountOf} from 'src/hooks/useUnreadCountOf';
import {accountChosen} from 'src/redux/accounts/accountsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';
import {themedStyles} from 'src/theme/useColors';

import {AccountRemoval} from './AccountRemoval';

function describe(
  {host, isSignedOut, warning}: Account,
  unread: number | null,
): string {
  const hostName = host.isDemo ? 'Demo account' : host.webUrl.split('/')[2];
  return [
    unread !== null && `${unread} unread`,
    hostName,
    isSignedOut ? 'Signed out' : warning,
  ]
    .filter(Boolean)
    .join(' · ');
}

function AccountRow({account}: {account: Account}): ReactElement {
  const styles = useStyles();
  const {app} = useRuntime();
  const sheets = useSheetHost();
  const {id, login, avatarUrl} = account;
  const isActive = useAppSelector(state => state.accounts.activeId === id);
  const unread = useUnreadCountOf(id);

  function choose(): void {
    sheets.close();
    app.dispatch(accountChosen(id));
  }

  function remove(): void {
    const body = <AccountRemoval account={account} />;
    sheets.open({title: `Remove ${login}?`, body});
  }

  return (
    <View style={styles.row}>
      <MenuRow
        role="radio"
        aria-checked={isActive}
        label={login}
        detail={describe(account, unread)}
        icon={<Avatar name={login} url={avatarUrl} size={34} />}
        trailing={isActive && <Icon name="checkmark" color="accent" />}
        onPress={choose}
        style={styles.choice}
      />
      <IconButton
        label={`Remove ${login}`}
        icon="trash-outline"
        size={20}
        color="secondary"
        onPress={remove}
      />
    </View>
  );
}

/** Every account, with the active one checked. A tap switches to it. */
export function AccountList(): ReactElement {
  const list = useAppSelector(state => state.accounts.list);
  return (
    <View role="radiogroup" aria-label="Accounts">
      {list.map(account => (
        <AccountRow key={account.id} account={account} />
      ))}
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
