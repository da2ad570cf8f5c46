import {
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
} from 'react';
import {type LayoutChangeEvent, View, type ViewProps} from 'react-native';

type Props = ViewProps & {ref: RefObject<View | null>};

/**
 * FlashList's wrapper for a row. The list needs only the row's size, and
 * react-native-web's `onLayout` would also measure every view above it.
 */
export function ListCell({
  ref,
  onLayout,
  style,
  children,
}: Props): ReactElement {
  const report = useEffectEvent(({width, height}: DOMRectReadOnly) =>
    onLayout?.({nativeEvent: {layout: {width, height}}} as LayoutChangeEvent),
  );
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      report(entry!.contentRect),
    );
    observer.observe(ref.current as unknown as Element);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <View ref={ref} style={style}>
      {children}
    </View>
  );
}
