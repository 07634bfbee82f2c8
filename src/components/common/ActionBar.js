import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Caption } from './AppText';
import { ButtonRow } from './ButtonRow';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOffline } from '../../store/networkStore';
import { colors, spacing } from '../../theme/tokens';

/** Says, while the app is offline, why the buttons beside it are disabled. */
export function OfflineHint({ text }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return isOffline && <Caption isCentered>{text ?? t('offline.writeHint')}</Caption>;
}

/** The buttons at the bottom of a screen. They stay above the keyboard. */
export function ActionBar({ hint, offlineHint, worksOffline, children }) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.bar, { paddingBottom: spacing.ms + bottomInset }]}>
        {hint ? <Caption isCentered>{hint}</Caption> : null}
        {!worksOffline && <OfflineHint text={offlineHint} />}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.ms,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
