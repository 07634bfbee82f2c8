import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

/** A row about a user. Unless `onPress` says otherwise, it opens that user's page. */
export function PersonRow({ user, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.fullName} />}
      title={user.fullName}
      onPress={() => navigation.push('UserDetail', { userId: user.id })}
      {...rowProps}
    />
  );
}
