import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { describeChange } from '../../utils/changeText';
import { AppText, Caption } from '../common/AppText';

export function ChangeList({ changes }) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <View style={styles.list}>
      {changes.map((change) => (
        <Caption key={change.field}>
          {t(`fields.${change.field}`)}:{' '}
          <AppText variant="captionMedium">{describeChange(change)}</AppText>
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: 2,
    marginTop: spacing.sm,
    padding: spacing.ms,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
});
