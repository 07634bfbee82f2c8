import { Pressable, StyleSheet } from 'react-native';

/** A pressable area that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
