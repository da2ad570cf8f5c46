import {registerRootComponent} from 'expo';

import {createPushGateway} from 'src/device/pushGateway';
import {keepBadge} from 'src/redux/badge';
import {sharedRuntime} from 'src/redux/sharedRuntime';

import {App} from './App';

// Outside React, because a background launch mounts no component.
keepBadge(sharedRuntime(), createPushGateway());

registerRootComponent(App);
