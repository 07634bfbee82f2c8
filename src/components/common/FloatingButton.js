import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { useBottomInset } from '../../hooks/useBottomInset';
import { PlusIcon } from '../../theme/icons';
import { shadows, spacing } from '../../theme/tokens';

/** The button that adds an item to the list under it. */
export function FloatingButton({ label, onPress }) {
  const bottom = spacing.md + useBottomInset();
  return (
    <Button label={label} icon={PlusIcon} onPress={onPress} style={[styles.button, { bottom }]} />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: spacing.md, boxShadow: shadows.floating },
});
