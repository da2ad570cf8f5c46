import {query} from 'src/apis/github/graphql';
import {RenderedBodyDocument} from 'src/apis/github/operations.generated';

import type {AccountThunk} from './accountStore';
import {githubApi} from './githubApi';

// A private picture's signature lasts about five minutes.
const FRESH_SECONDS = 30;

const {endpoints} = githubApi.injectEndpoints({
  endpoints: build => ({
    renderedBody: build.query<string, string>({
      query: id => async github => {
        const {node} = (await query(github, RenderedBodyDocument, {id})).data;
        return node && 'bodyHTML' in node ? node.bodyHTML : '';
      },
    }),
  }),
});

/** A comment as GitHub renders it, fetched once for all of its pictures. */
export const fetchRenderedBody =
  (commentId: string): AccountThunk<Promise<string>> =>
  async dispatch => {
    const request = dispatch(
      endpoints.renderedBody.initiate(commentId, {forceRefetch: FRESH_SECONDS}),
    );
    const {data = ''} = await request;
    request.unsubscribe();
    return data;
  };
