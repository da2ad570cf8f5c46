import type {HttpBindings} from '@hono/node-server';
import {RESPONSE_ALREADY_SENT} from '@hono/node-server/utils/response';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Fault} from './faults';
import type {LoggedRequest} from './requestLog';

/** How one request and its reply travel: over a socket, or in a simulation. */
export type Transport = {
  /** The time for the request log, in milliseconds. */
  now(): number;
  /** Resolves when the request has arrived, with a fault if it met one. */
  receive(request: LoggedRequest, delayMs: number): Promise<Fault | void>;
  /** Called once the host has acted on the request. */
  handled?(request: LoggedRequest): void;
  /** Resolves when the reply has travelled back. */
  send(delayMs: number): Promise<void>;
  /** Sends no reply, and resolves once the connection is closed. */
  abandon(shouldDrop: boolean): Promise<Response>;
  /** Sends half of the reply and drops the connection. */
  cutOff(reply: Response): Promise<Response>;
};

export function socketTransport({outgoing}: HttpBindings): Transport {
  async function wait(ms: number): Promise<void> {
    if (ms) await sleep(ms);
  }

  async function abandon(shouldDrop: boolean): Promise<Response> {
    if (shouldDrop) outgoing.destroy();
    if (!outgoing.destroyed) {
      await new Promise(resolve => outgoing.once('close', resolve));
    }
    return RESPONSE_ALREADY_SENT;
  }

  return {
    now: () => performance.now(),
    receive: (_, delayMs) => wait(delayMs),
    send: wait,
    abandon,
    async cutOff(reply) {
      const body = Buffer.from(await reply.arrayBuffer());
      outgoing.writeHead(reply.status, {
        ...Object.fromEntries(reply.headers),
        'content-length': body.length,
      });
      await new Promise(resolve =>
        outgoing.write(body.subarray(0, body.length / 2), resolve),
      );
      return abandon(true);
    },
  };
}
