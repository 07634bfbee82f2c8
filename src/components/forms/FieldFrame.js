import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ScrollIntoViewContext } from '../../hooks/useScrollIntoView';
import { TriangleAlertIcon } from '../../theme/icons';
import { colors, sizes, spacing } from '../../theme/tokens';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';

/** True inside a FieldPair, which shows the errors of its fields itself. */
export const IsPairedContext = createContext(false);

export function InlineError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={TriangleAlertIcon} size={sizes.smallIcon} color={colors.danger} />
      <Caption color={colors.danger} style={styles.grow}>
        {message}
      </Caption>
    </View>
  );
}

/**
 * The label, hint and error around a control. react-hook-form focuses the first invalid field
 * through its ref; a control without a text cursor passes it as `focusRef`, and is scrolled to.
 */
export function FieldFrame({ label, labelDetail, hint, error, focusRef, children }) {
  const isPaired = useContext(IsPairedContext);
  const frameRef = useRef(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView(frameRef.current) }));

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label ? (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.grow}>
            {label}
          </AppText>
          {labelDetail ? <Caption>{labelDetail}</Caption> : null}
        </View>
      ) : null}
      {children}
      {hint && !error ? <Caption>{hint}</Caption> : null}
      {!isPaired && <InlineError message={error?.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  error: { flexDirection: 'row', gap: 6 },
  grow: { flex: 1 },
});
