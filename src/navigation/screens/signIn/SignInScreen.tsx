import {type ReactElement, useState} from 'react';

import {CodeStep} from './components/CodeStep';
import {TokenStep} from './components/TokenStep';
import {WelcomeStep} from './components/WelcomeStep';
import {useDeviceFlow} from './hooks/useDeviceFlow';

/** The first screen, the way back in after a 401, and "Add account". */
export function SignInScreen(): ReactElement {
  const {progress, start, cancel} = useDeviceFlow();
  const [isPasting, setPasting] = useState(false);

  function paste(): void {
    cancel();
    setPasting(true);
  }

  if (isPasting) return <TokenStep onCancel={() => setPasting(false)} />;
  if (progress.step === 'waiting') {
    return <CodeStep {...progress} onCancel={cancel} />;
  }
  return (
    <WelcomeStep
      isStarting={progress.step === 'starting'}
      error={progress.step === 'idle' ? progress.error : undefined}
      onSignIn={start}
      onUseToken={paste}
    />
  );
}
