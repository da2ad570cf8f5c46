import type {HttpBindings} from '@hono/node-server';

import type {LoggedRequest} from './faults/requestLog';
import type {Transport} from './faults/transport';
import type {World} from './world';
import type {Actor, Token} from './world/types';

/** The stand-in's addresses, as the caller reached it. */
export type HostContext = {world: World; apiUrl: string; webUrl: string};

/** One signed-in API call. */
export type ApiCall = HostContext & {token: Token; viewer: Actor};

export type Env = {
  Bindings: HttpBindings | Transport;
  Variables: {
    site: HostContext;
    call: ApiCall;
    logged: LoggedRequest;
    resourceLimit?: number;
  };
};
