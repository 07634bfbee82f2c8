import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, IsPairedContext } from './FieldFrame';
import { useIsNarrow } from '../../hooks/useTextWidth';
import { spacing } from '../../theme/tokens';

/** Two fields side by side above one full-width error, or one under the other if space is short. */
export function FieldPair({ names, children: [firstField, secondField] }) {
  const { errors } = useFormState({ name: names });
  const isPaired = !useIsNarrow();

  return (
    <FieldFrame error={isPaired ? (errors[names[0]] ?? errors[names[1]]) : undefined}>
      <IsPairedContext value={isPaired}>
        <View style={isPaired ? styles.row : styles.column}>
          <View style={isPaired && styles.cell}>{firstField}</View>
          <View style={isPaired && styles.cell}>{secondField}</View>
        </View>
      </IsPairedContext>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.ms },
  column: { gap: spacing.md },
  cell: { flex: 1 },
});
