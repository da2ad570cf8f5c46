import {Share} from 'react-native';

import {useToast} from 'src/contexts/ToastHost';
import {copyText} from 'src/device/clipboard';

type Sharing = {
  copy(text: string, done: string): Promise<void>;
  share(url: string): Promise<void>;
};

export function useShare(): Sharing {
  const toast = useToast();
  async function copy(text: string, done: string): Promise<void> {
    toast((await copyText(text)) ? done : 'Could not copy.');
  }
  async function share(url: string): Promise<void> {
    try {
      await Share.share({message: url});
    } catch (error) {
      // A desktop browser has no share sheet; a phone's rejects when dismissed.
      if (Object(error).name !== 'AbortError') await copy(url, 'Link copied');
    }
  }
  return {copy, share};
}
