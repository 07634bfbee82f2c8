import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

export function Tile({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color={colors.primary} />
      <AppText variant="captionMedium" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TileSection({ title, children }) {
  return (
    <Section title={title}>
      <Grid columnCount={3} minColumnWidth={120}>
        {children}
      </Grid>
    </Section>
  );
}

/** Tiles that open screens. `icons` maps each route name to its icon. */
export function ShortcutSection({ title, icons }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TileSection title={title}>
      {Object.entries(icons).map(([routeName, icon]) => (
        <Tile
          key={routeName}
          icon={icon}
          label={t(`home.shortcuts.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </TileSection>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
