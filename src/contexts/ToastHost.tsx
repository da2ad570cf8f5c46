import {
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Toast} from 'src/components/indicators/Toast';
import {GUTTER, TAB_BAR_HEIGHT} from 'src/theme/metrics';

const SHOWN_MS = 5000;

type ToastAction = {label: string; onPress: () => void};
type ShowToast = (message: string, action?: ToastAction) => void;
type Shown = {message: string; action?: ToastAction};

const ToastContext = createContext<ShowToast>(() => {});

/** Returns a function that shows a message for a few seconds. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const ToastPositionContext = createContext<(isCovered: boolean) => void>(
  () => {},
);

/** Moves toasts to the top while a sheet covers the bottom of the screen. */
export function useToastsAtTop(isAtTop: boolean): void {
  const setIsAtTop = useContext(ToastPositionContext);
  useEffect(() => setIsAtTop(isAtTop), [setIsAtTop, isAtTop]);
}

type Props = {
  children: ReactNode;
  /** A toast that decides for itself when to show and hide, such as "Undo". */
  persistentToast?: ReactNode;
};

export function ToastHost({children, persistentToast}: Props): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const [isAtTop, setIsAtTop] = useState(false);
  const [toast, setToast] = useState<Shown | null>(null);
  const show = useCallback<ShowToast>((message, action) => {
    function onPress(): void {
      setToast(null);
      action?.onPress();
    }
    setToast({message, action: action && {...action, onPress}});
  }, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <ToastPositionContext value={setIsAtTop}>{children}</ToastPositionContext>
      <View
        style={[
          styles.area,
          isAtTop ? {top: top + 8} : {bottom: bottom + TAB_BAR_HEIGHT + GUTTER},
        ]}>
        {toast && <Toast {...toast} />}
        {persistentToast}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
