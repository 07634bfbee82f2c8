import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes, tones } from '../../theme/tokens';
import { buildInitials } from '../../utils/text';

export function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="label" color={tones.neutral.text} allowFontScaling={false}>
        {buildInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.fill,
  },
});
