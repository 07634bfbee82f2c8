import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { QueryView } from './QueryView';
import { useIsTabScreen } from '../../hooks/useBottomInset';
import { ArrowLeftIcon } from '../../theme/icons';
import { colors, sizes, spacing } from '../../theme/tokens';

/** Screens stay mounted under the focused one, so only that one may set the status bar. */
export function FocusedStatusBar({ style }) {
  return useIsFocused() && <StatusBar style={style} />;
}

/** The frame of a screen: header, offline banner and body. `query` dates the banner. */
export function Screen({ title, headerAction, query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <View
        style={[styles.header, { paddingTop: insets.top, minHeight: sizes.header + insets.top }]}
      >
        {!isTabScreen && (
          <IconButton
            icon={ArrowLeftIcon}
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </View>
      <OfflineBanner updatedAt={query?.dataUpdatedAt} />
      {children}
    </View>
  );
}

/** A Screen that shows one query. `children` is a function of its data. */
export function QueryScreen({ children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryView query={screenProps.query}>{children}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  backButton: { marginStart: -spacing.ms },
  title: { flex: 1, paddingVertical: spacing.xs },
});
