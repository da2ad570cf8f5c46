import type {ReactElement} from 'react';

import {ScreenHeader} from 'src/components/layout/ScreenHeader';

export function SignInScreen(): ReactElement {
  return <ScreenHeader title="SignIn" />;
}
