import type {ReactElement} from 'react';

import {Avatar} from 'src/components/labels/Avatar';
import {useSession} from 'src/redux/hooks';

export function AccountButton(): ReactElement {
  const {login, avatarUrl} = useSession().account();
  return <Avatar name={login} url={avatarUrl} size={34} />;
}
