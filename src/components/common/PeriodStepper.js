import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';

/** Moves between weeks, months or years. `onStep` receives -1 or 1. */
export function PeriodStepper({ label, isLast, onStep }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.stepper}>
      <IconButton icon={ChevronLeftIcon} label={t('common.previous')} onPress={() => onStep(-1)} />
      <AppText
        variant="bodyStrong"
        accessibilityLiveRegion="polite"
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon={ChevronRightIcon}
        label={t('common.next')}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.xs,
  },
  label: { flex: 1 },
});
