import type {ReactElement} from 'react';

import {SheetHost} from 'src/contexts/SheetHost';
import {ToastHost} from 'src/contexts/ToastHost';

import {SignInScreen} from './screens/signIn/SignInScreen';
import {Stack, renderScreenLayout, stackOptions} from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <ToastHost>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{...stackOptions, headerShown: false}}
          screenLayout={renderScreenLayout}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </SheetHost>
    </ToastHost>
  );
}
