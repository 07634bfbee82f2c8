import { StyleSheet, View } from 'react-native';

import { isRtl } from '../../i18n';
import {
  ArrowLeftIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  LogOutIcon,
  SendIcon,
  UndoIcon,
} from '../../theme/icons';
import { colors, radii, sizes, tones } from '../../theme/tokens';

const DIRECTIONAL_ICONS = [
  ArrowLeftIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  LogOutIcon,
  SendIcon,
  UndoIcon,
];

/** A decorative icon. One that points along the reading direction is mirrored right to left. */
export function Icon({ icon: Glyph, size = sizes.icon, color = colors.textMuted }) {
  return (
    <View aria-hidden style={isRtl() && DIRECTIONAL_ICONS.includes(Glyph) && styles.mirrored}>
      <Glyph size={size} color={color} />
    </View>
  );
}

export function IconCircle({ icon, tone = 'primary', size = sizes.touchTarget, isSquare }) {
  const shape = { width: size, height: size, borderRadius: isSquare ? radii.small : radii.pill };
  return (
    <View style={[styles.circle, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

export function Chevron({ color = colors.inputBorder }) {
  return <Icon icon={ChevronRightIcon} color={color} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { alignItems: 'center', justifyContent: 'center' },
});
