import {useMemo} from 'react';

import {linkTarget} from 'src/domain/links';
import {
  type CodeLocation,
  baseName,
  pageUrlOf,
  parentOf,
} from 'src/domain/repository/contents';
import {useOpenLink} from 'src/hooks/useOpenLink';
import {renderedImageAddress} from 'src/markdown/images/renderedImages';
import type {MarkdownOptions} from 'src/markdown/options';
import {readmeImages} from 'src/redux/repository/readmeImagesApi';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';
import {SIGNED_ADDRESSES} from 'src/redux/thread/renderedBodyApi';

/** Stable options for drawing a README or another Markdown file. */
export function useMarkdownFileOptions({
  repo,
  ref,
  path,
}: CodeLocation): MarkdownOptions {
  const dispatch = useAccountDispatch();
  const onLink = useOpenLink();
  const {webUrl} = useSession().github.host;
  return useMemo(() => {
    const {fileHtml, downloadUrls} = readmeImages;
    const file = {ref, path};

    async function resolveImage(src: string): Promise<string | null> {
      const target = linkTarget(src, webUrl);
      if (target?.kind !== 'code') {
        const {data = ''} = await dispatch(
          fileHtml.initiate({repo, ...file}, SIGNED_ADDRESSES),
        );
        return renderedImageAddress(data, src);
      }
      const folder = {
        repo: target.repo,
        ref: target.ref,
        path: parentOf(target.path),
      };
      const {data} = await dispatch(
        downloadUrls.initiate(folder, SIGNED_ADDRESSES),
      );
      return data?.[baseName(target.path)] ?? null;
    }

    const pageUrl = pageUrlOf(webUrl, {repo, ...file});
    return {
      mode: 'readme',
      webUrl,
      repository: repo,
      file,
      pageUrl,
      onLink,
      resolveImage,
    };
  }, [dispatch, onLink, path, ref, repo, webUrl]);
}
