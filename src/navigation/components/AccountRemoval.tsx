import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Confirmation} from 'src/components/layout/Confirmation';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useToast} from 'src/contexts/ToastHost';
import {openOutside} from 'src/device/browser';
import {config} from 'src/device/config';
import {type Account, revokeUrlOf} from 'src/domain/account';
import {toFailure} from 'src/domain/failure';
import {useRuntime} from 'src/redux/store/hooks';

const LOSS =
  'Its drafts, bookmarks, recent searches and changes not yet sent are deleted from this device.';
const ACCESS = 'Its token is forgotten here, but stays valid until revoked.';

/** The body of the sheet that confirms a removal. */
export function AccountRemoval({account}: {account: Account}): ReactElement {
  const runtime = useRuntime();
  const sheets = useSheetHost();
  const toast = useToast();
  const {isDemo} = account.host;

  function remove(): void {
    sheets.close();
    runtime
      .removeAccount(account)
      .catch((error: unknown) => toast(toFailure(error).message));
  }

  return (
    <>
      <Confirmation
        isDestructive
        message={isDemo ? LOSS : `${LOSS} ${ACCESS}`}
        confirmLabel="Remove account"
        onConfirm={remove}
        onCancel={sheets.close}
      />
      {!isDemo && (
        <Button
          compact
          kind="link"
          label="Revoke access on GitHub"
          onPress={() => openOutside(revokeUrlOf(account, config.clientId))}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({link: {marginTop: 8}});
