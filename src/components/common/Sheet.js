import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Caption } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './Toast';
import { ScrollIntoViewContext, useScrollIntoView } from '../../hooks/useScrollIntoView';
import { XIcon } from '../../theme/icons';
import { colors, radii, spacing } from '../../theme/tokens';

function SheetBody({ isKeyboardVisible, children }) {
  const { scrollRef, contentRef, scrollIntoView } = useScrollIntoView();

  // The keyboard shrinks the body, which can leave the focused field outside it.
  function revealFocusedInput() {
    const input = isKeyboardVisible && TextInput.State.currentlyFocusedInput();
    if (input) scrollIntoView(input);
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealFocusedInput}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.body}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

/**
 * A bottom sheet that is open while it is mounted. `actions` stay above the keyboard.
 * `hasList` gives it full height and leaves scrolling to the list inside it.
 */
export function Sheet({ title, message, actions, hasList, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={{ flexGrow: hasList ? 0 : 1, height: insets.top + spacing.xl }}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, hasList && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.headerText}>
              <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              {message && !isKeyboardVisible ? <Caption>{message}</Caption> : null}
            </View>
            <IconButton
              icon={XIcon}
              label={t('common.close')}
              color={colors.textMuted}
              onPress={onClose}
            />
          </View>
          {hasList ? (
            <View style={styles.tall}>{children}</View>
          ) : (
            <SheetBody isKeyboardVisible={isKeyboardVisible}>{children}</SheetBody>
          )}
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
      <ToastHost isAtTop />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.ms,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
  headerText: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
  scroll: { flexGrow: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  actions: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});
