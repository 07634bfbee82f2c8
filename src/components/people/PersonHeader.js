import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { formatEmployeeNumber, joinParts } from '../../utils/text';
import { AppText, Caption } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { StatusBadge } from '../common/Badge';
import { Chevron } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Who a screen is about. With `onPress` it leads to that person's page. */
export function PersonHeader({ name, subtitle, status, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.header}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="subtitle">{name}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {status && <StatusBadge status={status} />}
      {onPress && <Chevron />}
    </Container>
  );
}

/** The owner of a request or a timesheet, shown to everyone but the owner. */
export function OwnerHeader({ owner, details = [] }) {
  const navigation = useNavigation();
  return (
    <PersonHeader
      name={owner.fullName}
      subtitle={joinParts(formatEmployeeNumber(owner), ...details)}
      onPress={() => navigation.push('UserDetail', { userId: owner.id })}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
