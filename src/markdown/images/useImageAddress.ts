import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {lru} from 'tiny-lru';

import {OnlineContext} from 'src/components/OnlineContext';

import type {MarkdownOptions} from '../options';
import {type ImageRoute, isOnGitHub} from './imageRoute';

export type Size = {width: number; height: number};

type State =
  | {status: 'resolving' | 'waiting' | 'failed'}
  | {status: 'ready'; address: string; lastTry: boolean};

type ImageLoading = {
  state: State;
  size?: Size;
  /** Loads the image from its own site, after the user has agreed. */
  allow: () => void;
  onLoad: (size: Size) => void;
  onError: () => void;
};

/**
 * Sizes of loaded images, so that scrolling back to one does not shift the
 * layout.
 */
const loaded = lru<{address: string; size: Size}>(200);

export function useImageAddress(
  {kind, url}: ImageRoute,
  {resolveImage, webUrl}: MarkdownOptions,
): ImageLoading {
  const [size, setSize] = useState(loaded.get(url)?.size);
  function firstState(): State {
    const address = loaded.get(url)?.address ?? (kind === 'direct' && url);
    return address
      ? {status: 'ready', address, lastTry: false}
      : {status: 'resolving'};
  }
  const [state, setState] = useState(firstState);

  const isOnline = useContext(OnlineContext);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    const hasGivenUp = state.status === 'failed' || state.status === 'waiting';
    if (isOnline && hasGivenUp) setState(firstState());
  }

  const resolve = useEffectEvent(async (): Promise<State> => {
    const address = await resolveImage?.(url).catch(() => null);
    if (address && isOnGitHub(address, webUrl))
      return {status: 'ready', address, lastTry: true};
    // A public repository's attachments need no signature.
    if (kind === 'attachment')
      return {status: 'ready', address: url, lastTry: true};
    return {status: kind === 'foreign' ? 'waiting' : 'failed'};
  });
  const resolving = state.status === 'resolving';
  useEffect(() => {
    if (resolving) void resolve().then(setState);
  }, [resolving]);

  return {
    state,
    size,
    allow: () => setState({status: 'ready', address: url, lastTry: true}),
    onLoad({width, height}) {
      if (state.status !== 'ready' || !width || !height) return;
      // Keep the first size reported: a later one may describe a scaled copy.
      const natural = size ?? {width, height};
      loaded.set(url, {address: state.address, size: natural});
      setSize(natural);
    },
    // A private file needs a signature, and an old signature needs renewing.
    onError: () =>
      setState({
        status:
          state.status === 'ready' && state.lastTry ? 'failed' : 'resolving',
      }),
  };
}
