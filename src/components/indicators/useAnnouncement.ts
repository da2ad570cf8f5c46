import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** A phone's screen reader, unlike a browser's, reads out no role by itself. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
