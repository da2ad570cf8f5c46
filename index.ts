import {registerRootComponent} from 'expo';

import {createPushGateway} from 'src/device/pushGateway';
import {runAsSingleInstance} from 'src/device/singleInstance';
import {syncBadge} from 'src/redux/badge/badge';
import {sharedRuntime} from 'src/redux/runtime/sharedRuntime';

import {App} from './App';

// Outside React, because a background launch mounts no component.
runAsSingleInstance(() => syncBadge(sharedRuntime(), createPushGateway()));

registerRootComponent(App);
