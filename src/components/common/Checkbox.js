import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { CheckIcon } from '../../theme/icons';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

function Checkbox({ isChecked }) {
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={CheckIcon} size={sizes.smallIcon} color={colors.textInverse} />}
    </View>
  );
}

/** A ListRow that toggles. */
export function CheckboxRow({ isChecked, trailing = null, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<Checkbox isChecked={isChecked} />}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: spacing.lg,
    height: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.small,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
