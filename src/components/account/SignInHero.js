import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSheet } from './LanguageSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getLanguageName, LANGUAGES } from '../../i18n';
import { HardHatIcon, LanguagesIcon } from '../../theme/icons';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

const LOGO_SIZE = 68;

export function SignInHero() {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const languageSheet = useDisclosure();
  // Somebody who cannot read the current language recognizes the name of another one.
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.language}>
        <TextButton
          label={getLanguageName(otherLanguage)}
          icon={LanguagesIcon}
          color={colors.textInverse}
          onPress={languageSheet.open}
        />
      </View>
      <View style={styles.logo}>
        <Icon icon={HardHatIcon} size={40} color={colors.primary} />
      </View>
      <AppText variant="display" color={colors.textInverse}>
        {t('app.name')}
      </AppText>
      <AppText color={colors.textInverse}>{t('app.tagline')}</AppText>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl + radii.sheet,
    backgroundColor: colors.primary,
  },
  language: { alignSelf: 'flex-end' },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
});
