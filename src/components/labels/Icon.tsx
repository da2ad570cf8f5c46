import Ionicons from '@expo/vector-icons/Ionicons';
import Octicons from '@expo/vector-icons/Octicons';
import {type ReactElement, memo} from 'react';

import type {ColorName} from 'src/theme/colors';
import {useColors} from 'src/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;
export type OcticonName = keyof typeof Octicons.glyphMap;

/** Called at launch, so that icons draw at once, and a browser has them offline. */
export function loadIcons(): void {
  void Promise.allSettled([Ionicons.loadFont(), Octicons.loadFont()]);
}

type Props<Name> = {name: Name; size?: number; color?: ColorName};

export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'ink',
}: Props<IconName>): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

/** GitHub's own icons, for the states and events that people know by them. */
export const Octicon = memo(function Octicon({
  name,
  size = 16,
  color = 'secondary',
}: Props<OcticonName>): ReactElement {
  const colors = useColors();
  return <Octicons aria-hidden name={name} size={size} color={colors[color]} />;
});
