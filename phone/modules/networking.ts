import type {Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';
import {type Call, createHttpStack} from './httpStack';
import {EMITTER} from './inert';

/** Under XMLHttpRequest, after RCTNetworking.mm and NetworkingModule.kt. */
export function createNetworkingModule(instance: Instance): object {
  const {js, device, nativeTimers} = instance;
  const isIos = device.platform === 'ios';
  const send = createHttpStack(device, instance.problems);
  const open = new Map<number, AbortController>();
  let lastId = 0;

  function abortRequest(id: number): void {
    open.get(id)?.abort();
    open.delete(id);
  }

  function complete(id: number, error: string | null, timedOut = false): void {
    if (!open.has(id)) return;
    abortRequest(id);
    instance.emit('didCompleteNetworkResponse', [id, error, timedOut]);
  }

  function start(id: number, call: Call, timeout: number): void {
    const controller = new AbortController();
    open.set(id, controller);
    // Android flags only a SocketTimeoutException (NetworkEventUtil.kt), and
    // OkHttp's call time-out is not one.
    if (timeout)
      nativeTimers.add(() => complete(id, 'timeout', isIos), timeout);
    send(call, controller.signal).then(
      ({status, headers, url, text}) => {
        if (!open.has(id)) return;
        instance.emit('didReceiveNetworkResponse', [id, status, headers, url]);
        if (text) instance.emit('didReceiveNetworkData', [id, text]);
        complete(id, null);
      },
      (error: Error) => complete(id, error.message),
    );
  }

  const toCall = ({method, url, headers, data}: Untyped): Call => ({
    method,
    url,
    headers: new Headers(headers),
    body: data.string,
  });

  function sendOnIos(query: Untyped, announce: (id: number) => void): void {
    const id = ++lastId;
    js.post(() => {
      start(id, toCall(query), query.timeout);
      announce(id);
    });
  }

  function sendOnAndroid(...args: Untyped[]): void {
    const [method, url, id, headers, data, , , timeout] = args;
    start(id, toCall({method, url, headers, data}), timeout);
  }

  return {
    ...EMITTER,
    sendRequest: isIos ? sendOnIos : sendOnAndroid,
    abortRequest,
  };
}
