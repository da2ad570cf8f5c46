import axios, {type AxiosRequestConfig} from 'axios';
import {Kind, parse} from 'graphql';

export class WriteRefused extends Error {}

/** True only for a GET, or for GraphQL that holds nothing but queries. */
function isRead({method, url, data}: AxiosRequestConfig): boolean {
  if (method === 'get') return true;
  if (method !== 'post' || url !== '/graphql') return false;
  try {
    return parse(JSON.parse(data).query).definitions.every(
      node =>
        node.kind === Kind.FRAGMENT_DEFINITION ||
        (node.kind === Kind.OPERATION_DEFINITION && node.operation === 'query'),
    );
  } catch {
    return false;
  }
}

/** From now on, every new axios client refuses anything that could write. */
export function refuseWrites(): void {
  const send = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = request =>
    isRead(request) ? send(request) : Promise.reject(new WriteRefused());
}
