import {
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;
/** How far apart the two halves of a double tap may land. */
const RADIUS = 22;

type ReportTap = (event: GestureResponderEvent) => void;

const ReportTapContext = createContext<ReportTap>(() => {});

/** A control calls this as it is pressed, before it acts. */
export const useReportTap = (): ReportTap => useContext(ReportTapContext);

/**
 * Makes a double tap one action. For a moment after each tap, an invisible view
 * covers that spot, so a second tap cannot hit what has slid under the thumb.
 * It is drawn in the same frame as the first tap's effects.
 */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [spot, setSpot] = useState<{left: number; top: number} | null>(null);
  const reportTap = useCallback<ReportTap>(event => {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    // A key or a screen reader presses a control at no position.
    if (pageX || pageY) setSpot({left: pageX - RADIUS, top: pageY - RADIUS});
  }, []);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <ReportTapContext value={reportTap}>
      {children}
      <View style={styles.layer}>
        {spot && (
          <View
            testID="double-tap-cover"
            collapsable={false}
            style={[styles.cover, spot]}
          />
        )}
      </View>
    </ReportTapContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  cover: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
  },
});
