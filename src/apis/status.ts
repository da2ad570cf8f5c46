import * as v from 'valibot';

import {FAILURES, RequestError} from 'src/domain/failure';

import {createHttp, exchange} from './http';

export type ApiStatus = {
  /** "none", "minor", "major", "critical", or one added since. */
  indicator: string;
  description: string;
  fetchedAt: number;
};

const statusReply = v.object({
  status: v.object({indicator: v.string(), description: v.string()}),
});

/** The status page is another host, so this client has no token to send. */
export async function fetchApiStatus(url: string): Promise<ApiStatus> {
  const {body} = await exchange(createHttp(), {url});
  const reply = v.safeParse(statusReply, body);
  if (!reply.success) throw new RequestError(FAILURES.garbled);
  return {...reply.output.status, fetchedAt: Date.now()};
}
