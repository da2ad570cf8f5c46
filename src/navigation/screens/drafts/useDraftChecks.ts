import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import {counted} from 'src/domain/wording';
import {clearSentDrafts, locateDrafts} from 'src/redux/composer/checkDrafts';
import {selectDrafts} from 'src/redux/composer/drafts';
import {
  useAccountSelector,
  useIsOnline,
  useSession,
} from 'src/redux/store/hooks';

/**
 * Checks the drafts against GitHub at launch, on reconnecting or returning, and
 * when a composer closes. After time offline, it reminds of those that remain.
 */
export function useDraftChecks(): void {
  const {store, persistence} = useSession();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isIdle = useAccountSelector(
    ({presence, drafts}) => presence.isOnScreen && !drafts.openCount,
  );
  const wasOffline = useRef(false);
  const located = useRef<Promise<void>>(null);
  // A line that keeps dropping does not repeat the same reminder.
  const reminded = useRef<unknown>(null);

  useEffect(() => {
    if (!isOnline) wasOffline.current = true;
    if (!isOnline || !isIdle) return;
    let isCurrent = true;
    async function check(): Promise<void> {
      await persistence.loaded;
      await (located.current ??= store.dispatch(locateDrafts()));
      const sent = await store.dispatch(clearSentDrafts());
      if (sent) return toast(`${counted(sent, 'draft')} did reach GitHub.`);
      if (!isCurrent || !wasOffline.current) return;
      wasOffline.current = false;
      const drafts = selectDrafts(store.getState());
      if (!drafts.length || drafts === reminded.current) return;
      reminded.current = drafts;
      toast(`Back online. ${counted(drafts.length, 'draft')} not sent yet.`, {
        label: 'View',
        onPress: () => navigation.navigate('Drafts'),
      });
    }
    void check();
    return () => void (isCurrent = false);
  }, [store, persistence, navigation, toast, isOnline, isIdle]);
}
