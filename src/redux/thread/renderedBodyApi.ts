import {query} from 'src/apis/github/graphql';
import {RenderedBodyDocument} from 'src/apis/github/operations.generated';
import {githubApi} from 'src/redux/api/githubApi';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** One request serves many pictures, but a signature lasts only about five minutes. */
export const SIGNED_ADDRESSES = {forceRefetch: 30, subscribe: false};

const {endpoints} = githubApi.injectEndpoints({
  endpoints: build => ({
    renderedBody: build.query<string, string>({
      query: id => async github => {
        const {node} = (await query(github, RenderedBodyDocument, {id})).data;
        if (node?.__typename === 'Release') return node.descriptionHTML ?? '';
        return node && 'bodyHTML' in node ? node.bodyHTML : '';
      },
    }),
  }),
});

/** A comment as GitHub renders it, fetched once for all of its pictures. */
export const fetchRenderedBody =
  (
    commentId: string,
    maxAgeSeconds = SIGNED_ADDRESSES.forceRefetch,
  ): AccountThunk<Promise<string>> =>
  async dispatch => {
    const {data = ''} = await dispatch(
      endpoints.renderedBody.initiate(commentId, {
        ...SIGNED_ADDRESSES,
        forceRefetch: maxAgeSeconds,
      }),
    );
    return data;
  };
