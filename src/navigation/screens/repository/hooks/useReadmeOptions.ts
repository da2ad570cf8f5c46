import {useMemo} from 'react';

import {linkTarget} from 'src/domain/links';
import {DEFAULT_REF, pageUrlOf, parentOf} from 'src/domain/repository/contents';
import {useOpenLink} from 'src/hooks/useOpenLink';
import {renderedImageAddress} from 'src/markdown/images/renderedImages';
import type {MarkdownOptions} from 'src/markdown/options';
import {readmeImages} from 'src/redux/repository/readmeImagesApi';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';
import {SIGNED_ADDRESSES} from 'src/redux/thread/renderedBodyApi';

export function useReadmeOptions(repo: string, path: string): MarkdownOptions {
  const dispatch = useAccountDispatch();
  const onLink = useOpenLink();
  const {webUrl} = useSession().github.host;
  return useMemo(() => {
    const {readmeHtml, downloadUrls} = readmeImages;
    const file = {ref: DEFAULT_REF, path};

    async function resolveImage(src: string): Promise<string | null> {
      const target = linkTarget(src, webUrl);
      if (target?.kind !== 'code') {
        const {data = ''} = await dispatch(
          readmeHtml.initiate(repo, SIGNED_ADDRESSES),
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
      return data?.[target.path] ?? null;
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
  }, [dispatch, onLink, path, repo, webUrl]);
}
