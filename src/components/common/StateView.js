import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { colors, spacing } from '../../theme/tokens';

const ICON_CIRCLE_SIZE = 96;

/** An empty or failed state. `action` holds the props of the Button that leads out of it. */
export function StateView({ icon, tone = 'primary', title, message, action, refreshControl }) {
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <IconCircle icon={icon} tone={tone} size={ICON_CIRCLE_SIZE} />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.textMuted} isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  action: { minWidth: 140, marginTop: spacing.md },
});
