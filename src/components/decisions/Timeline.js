import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findReviewEntry } from './ReviewComment';
import { useAccount } from '../../hooks/account';
import { ACTION_APPEARANCES } from '../../theme/appearances';
import { colors, spacing } from '../../theme/tokens';
import { formatTimestamp } from '../../utils/dateFormat';
import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/Icon';
import { Section } from '../common/Section';

const MARKER_SIZE = 32;

function TimelineEntry({ entry, isLast, hidesComment }) {
  const { t } = useTranslation();
  const context = entry.actorId === useAccount().id ? 'own' : undefined;

  return (
    <View accessible style={styles.entry}>
      <View style={styles.marker}>
        <IconCircle {...ACTION_APPEARANCES[entry.action]} size={MARKER_SIZE} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="bodyStrong">
          {t(`history.${entry.action}`, { name: entry.actor.fullName, context })}
        </AppText>
        <Caption>{formatTimestamp(entry.at)}</Caption>
        {entry.comment && !hidesComment ? (
          <Caption color={colors.text}>{entry.comment}</Caption>
        ) : null}
      </View>
    </View>
  );
}

/** The history of a request or a timesheet, newest first. */
export function Timeline({ history }) {
  const { t } = useTranslation();
  if (history.length === 0) return null;
  return (
    <Section title={t('history.title')}>
      <Card style={styles.card}>
        {[...history].reverse().map((entry) => (
          <TimelineEntry
            key={entry.id}
            entry={entry}
            isLast={entry === history[0]}
            hidesComment={entry === findReviewEntry(history)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  entry: { flexDirection: 'row', gap: spacing.ms },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.md },
});
