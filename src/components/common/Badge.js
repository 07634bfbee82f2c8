import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, spacing, statusTones, tones } from '../../theme/tokens';

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, tone = 'neutral' }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      <AppText variant="badge" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`statuses.${status}`)} tone={statusTones[status]} />;
}

/** A number on the corner of an icon. The parent's accessibility label includes it. */
export function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View aria-hidden style={styles.count}>
      <AppText variant="tab" color={colors.textInverse} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
