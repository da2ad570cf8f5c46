import {registerRootComponent} from 'expo';

import {createPushGateway} from 'src/device/pushGateway';
import {syncBadge} from 'src/redux/badge/badge';
import {sharedRuntime} from 'src/redux/runtime/sharedRuntime';

import {App} from './App';

// Outside React, because a background launch mounts no component.
syncBadge(sharedRuntime(), createPushGateway());

registerRootComponent(App);
