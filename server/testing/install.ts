import {randomUUID} from 'node:crypto';
import {parse} from 'valibot';

import {
  type AccountRecord,
  type DeviceReply,
  type PollReply,
  accountsReply,
  deviceReply,
  pollReply,
} from 'src/domain/backendContract';

type Reply = {status: number; headers: Headers; body: unknown};

/**
 * A test client that acts as one install of the app. It checks replies against
 * the contract.
 */
export class Install {
  constructor(
    private readonly url: string,
    readonly secret: string = randomUUID(),
    private readonly headers: Record<string, string> = {},
  ) {}

  async call(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.secret}`,
        Connection: 'close',
        ...this.headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const {status, headers} = response;
    return {
      status,
      headers,
      body: status === 204 ? null : await response.json(),
    };
  }

  async begin(): Promise<DeviceReply> {
    return parse(deviceReply, (await this.call('POST', '/auth/device')).body);
  }

  async poll(signInId: string): Promise<PollReply> {
    const {body} = await this.call('POST', '/auth/poll', {signInId});
    return parse(pollReply, body);
  }

  async signIn(): Promise<Extract<PollReply, {status: 'granted'}>> {
    const {signInId} = await this.begin();
    for (;;) {
      const reply = await this.poll(signInId);
      if (reply.status === 'granted') return reply;
      if (reply.status !== 'pending') throw new Error(reply.status);
    }
  }

  async accounts(): Promise<AccountRecord[]> {
    const {body} = await this.call('GET', '/accounts');
    return parse(accountsReply, body).accounts;
  }
}
