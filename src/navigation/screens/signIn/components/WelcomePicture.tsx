import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import type {ColorName} from 'src/theme/colors';
import {useColors} from 'src/theme/useColors';

type RowProps = {transform: string; state: ColorName; length: number};

function Row({transform, state, length}: RowProps): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect
        width={220}
        height={56}
        rx={12}
        fill={colors.card}
        stroke={colors.border}
      />
      <Circle
        cx={27}
        cy={28}
        r={9}
        fill="none"
        stroke={colors[state]}
        strokeWidth={2.5}
      />
      <Circle cx={27} cy={28} r={2.5} fill={colors[state]} />
      <Rect x={50} y={17} width={length} height={8} rx={4} fill={colors.ink} />
      <Rect
        x={50}
        y={33}
        width={length * 0.6}
        height={6}
        rx={3}
        fill={colors.capsuleBorder}
      />
    </G>
  );
}

/** Three notifications, the middle one half swiped away. */
export function WelcomePicture(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 320 280"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}>
        <Circle cx={160} cy={140} r={132} fill={colors.pastel} />
        <Row transform="translate(54 42)" state="open" length={128} />
        <Rect
          x={120}
          y={112}
          width={184}
          height={56}
          rx={12}
          fill={colors.accent}
        />
        <Path
          d="M256 141l9 9 18-20"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Row transform="translate(14 112)" state="merged" length={146} />
        <Row transform="translate(54 182)" state="open" length={100} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a small screen, the picture shrinks so that the buttons keep their size.
  frame: {flexGrow: 1, minHeight: 120, maxHeight: 320},
});
