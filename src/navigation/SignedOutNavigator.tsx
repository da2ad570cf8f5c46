import type {ReactElement} from 'react';

import {SheetHost} from 'src/contexts/SheetHost';
import {ToastHost} from 'src/contexts/ToastHost';

import {SignInScreen} from './screens/signIn/SignInScreen';
import {Stack, guardScreen, stackOptions} from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <ToastHost>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{...stackOptions, headerShown: false}}
          screenLayout={guardScreen}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </SheetHost>
    </ToastHost>
  );
}
