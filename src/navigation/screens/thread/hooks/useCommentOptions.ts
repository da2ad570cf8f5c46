import {useMemo} from 'react';

import {openOutside} from 'src/device/browser';
import type {Comment} from 'src/domain/thread/types';
import type {MarkdownOptions} from 'src/markdown/options';
import {useSession} from 'src/redux/hooks';

import {useRowTools} from '../rows/RowTools';

export function useCommentOptions({url}: Comment): MarkdownOptions {
  const {repo, jumpTo} = useRowTools();
  const {webUrl} = useSession().github.host;
  return useMemo(
    () => ({
      mode: 'comment',
      webUrl,
      repository: repo,
      pageUrl: url,
      onLink: link => void openOutside(link),
      onJump: jumpTo,
    }),
    [webUrl, repo, url, jumpTo],
  );
}
