import { useNavigation } from '@react-navigation/native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { colors } from '../../theme/tokens';

/** A row that opens the screen `routeName`. */
export function LinkRow({ icon, routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={<Icon icon={icon} color={colors.primary} />}
      onPress={() => navigation.push(routeName, params)}
    />
  );
}
