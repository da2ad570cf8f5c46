import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Always false in a browser, which cannot tell. */
export function useIsScreenReaderOn(): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const listener = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setOn,
    );
    return () => listener.remove();
  }, []);
  return isOn;
}
