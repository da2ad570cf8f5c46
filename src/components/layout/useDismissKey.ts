import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Android's back button, and a keyboard's Escape. */
export function useDismissKey(onClose: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const onKey = ({key}: KeyboardEvent): void => {
        if (key === 'Escape') onClose();
      };
      window.addEventListener('keydown', onKey, true);
      return () => window.removeEventListener('keydown', onKey, true);
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
}
