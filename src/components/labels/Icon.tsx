import Ionicons from '@expo/vector-icons/Ionicons';
import Octicons from '@expo/vector-icons/Octicons';
import {isLoaded} from 'expo-font';
import {type ReactElement, memo, useEffect, useState} from 'react';
import {Text as NativeText, type StyleProp, type TextStyle} from 'react-native';

import type {ColorName} from 'src/theme/colors';
import {iconText} from 'src/theme/type';
import {useTextColors} from 'src/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;
export type OcticonName = keyof typeof Octicons.glyphMap;

type IconFont = typeof Ionicons | typeof Octicons;

/** Called at launch, so that icons draw at once, and a browser has them offline. */
export function loadIcons(): void {
  void Promise.allSettled([Ionicons.loadFont(), Octicons.loadFont()]);
}

/** The font's family once it has loaded. A load that failed is tried again. */
function useFontFamily(font: IconFont): string | undefined {
  const family = font.getFontFamily();
  const [isReady, setIsReady] = useState(() => isLoaded(family));
  useEffect(() => {
    if (isReady) return;
    font.loadFont().then(
      () => setIsReady(true),
      () => {},
    );
  }, [font, isReady]);
  return isReady ? family : undefined;
}

type Props<Name> = {
  name: Name;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
};

// The library's own icons are three components deep, which a list pays for in
// every row. These draw the glyph directly.
function iconOf<Name extends string>(
  font: IconFont,
  defaults: {size: number; color: ColorName},
): (props: Props<Name>) => ReactElement {
  return function Glyph({
    name,
    size = defaults.size,
    color = defaults.color,
    style,
  }) {
    const family = useFontFamily(font);
    const codePoint = (font.glyphMap as Record<Name, number>)[name];
    return (
      <NativeText
        aria-hidden
        allowFontScaling={false}
        selectable={false}
        style={[iconText(family, size), useTextColors()[color], style]}>
        {family && String.fromCodePoint(codePoint)}
      </NativeText>
    );
  };
}

export const Icon = memo(iconOf<IconName>(Ionicons, {size: 24, color: 'ink'}));

/** GitHub's own icons, for the states and events that people know by them. */
export const Octicon = memo(
  iconOf<OcticonName>(Octicons, {size: 16, color: 'secondary'}),
);
