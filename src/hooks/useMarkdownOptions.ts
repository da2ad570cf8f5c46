import {useCallback, useMemo} from 'react';
import {Platform} from 'react-native';

import type {CodeLocation} from 'src/domain/repository/contents';
import {renderedImageAddress} from 'src/markdown/images/renderedImages';
import type {MarkdownOptions} from 'src/markdown/options';
import {repositoryEndpoints} from 'src/redux/repository/repositoryApi';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';
import {fetchRenderedBody} from 'src/redux/thread/renderedBodyApi';

import {useOpenLink} from './useOpenLink';

type CommentSource = {
  repo: string;
  pageUrl: string;
  /** Absent in a preview, where other sites' pictures load only on a tap. */
  commentId?: string;
} & Pick<MarkdownOptions, 'onJump' | 'suggestionBase' | 'newestNumber'>;

/** Stable options for drawing a comment, or a preview of one. */
export function useMarkdownOptions({
  repo,
  pageUrl,
  commentId,
  onJump,
  suggestionBase,
  newestNumber,
}: CommentSource): MarkdownOptions {
  const dispatch = useAccountDispatch();
  const onLink = useOpenLink();
  const {webUrl} = useSession().github.host;
  const loadFile = useCallback(
    (place: CodeLocation) =>
      dispatch(
        repositoryEndpoints.fileText.initiate(place, {subscribe: false}),
      ).unwrap(),
    [dispatch],
  );
  return useMemo(
    () => ({
      mode: 'comment',
      webUrl,
      repository: repo,
      pageUrl,
      // A mouse selects by dragging; a finger gets the menu's "Copy text".
      isSelectable: !commentId || Platform.OS === 'web',
      onLink,
      onJump,
      loadFile,
      suggestionBase,
      newestNumber,
      async resolveImage(src) {
        if (!commentId) return null;
        const find = async (maxAgeSeconds?: number): Promise<string | null> =>
          renderedImageAddress(
            await dispatch(fetchRenderedBody(commentId, maxAgeSeconds)),
            src,
          );
        // HTML from before an edit lacks the pictures that the edit added.
        return (await find()) ?? find(1);
      },
    }),
    [
      commentId,
      dispatch,
      loadFile,
      newestNumber,
      onJump,
      onLink,
      pageUrl,
      repo,
      suggestionBase,
      webUrl,
    ],
  );
}
