import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScrollIntoViewContext, useScrollIntoView } from '../../hooks/useScrollIntoView';
import { spacing } from '../../theme/tokens';

// The action bar sits on the keyboard, so the focused field must clear both.
const ACTION_BAR_CLEARANCE = 130;

/** The scrolling body of a screen. Pulling it down refetches `queries`. */
export function ScrollBody({ queries = [], gap = spacing.ms, header, children }) {
  const { scrollRef, contentRef, scrollIntoView } = useScrollIntoView();
  const refreshControl = useRefreshControl(queries);
  const paddingBottom = spacing.md + useBottomInset();
  const { fontScale } = useWindowDimensions();

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={ACTION_BAR_CLEARANCE * fontScale}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scroll}
    >
      {header}
      <View ref={contentRef} collapsable={false} style={[styles.content, { gap, paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { padding: spacing.md } });
