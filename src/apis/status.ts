import * as z from 'zod/mini';

import {FAILURES, RequestError} from 'src/domain/failure';

import {createHttp, exchange} from './http';

export type ApiStatus = {
  /** "none", "minor", "major", "critical", or one added since. */
  indicator: string;
  description: string;
  fetchedAt: number;
};

const statusReply = z.object({
  status: z.object({indicator: z.string(), description: z.string()}),
});

/** The status page is another host, so this client has no token to send. */
export async function fetchApiStatus(url: string): Promise<ApiStatus> {
  const {body} = await exchange(createHttp(), {url});
  const {data} = statusReply.safeParse(body);
  if (!data) throw new RequestError(FAILURES.garbled);
  return {...data.status, fetchedAt: Date.now()};
}
