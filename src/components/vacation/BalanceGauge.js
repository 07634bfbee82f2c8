import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '../../theme/tokens';

const STROKE_RATIO = 0.11;

/** A ring of the available days, then the pending ones, out of all days including those taken. */
export function BalanceGauge({ balance: { available, pending, taken }, size, children }) {
  const strokeWidth = size * STROKE_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const remaining = Math.max(available, 0);
  const total = remaining + pending + taken;
  const arcs = [
    { color: colors.fill, ratio: 1 },
    { color: colors.accentTint, ratio: (remaining + pending) / total },
    { color: colors.accent, ratio: remaining / total },
  ];

  return (
    <View accessible style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={styles.ring}>
        {arcs
          .filter(({ ratio }) => ratio > 0)
          .map(({ color, ratio }) => (
            <Circle
              key={color}
              cx={size / 2}
              cy={size / 2}
              r={radius}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[circumference * ratio, circumference]}
            />
          ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center', justifyContent: 'center' },
});
