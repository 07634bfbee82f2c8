import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../theme/tokens';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="subtitle" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.ms, marginTop: spacing.xs } });
