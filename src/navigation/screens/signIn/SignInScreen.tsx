import {type ReactElement, useState} from 'react';

import {Button} from 'src/components/buttons/Button';

import {SignInPage} from './components/SignInPage';
import {TokenStep} from './components/TokenStep';

export function SignInScreen(): ReactElement {
  const [hasToken, setHasToken] = useState(false);
  if (hasToken) return <TokenStep onCancel={() => setHasToken(false)} />;
  return (
    <SignInPage
      title="Take your GitHub inbox to zero."
      subtitle="Swipe away the noise, and answer what matters."
      buttons={
        <Button label="Use a token" onPress={() => setHasToken(true)} />
      }>
      {null}
    </SignInPage>
  );
}
