import { useRoute } from '@react-navigation/native';

import { useAccount } from './account';
import { getFirstName, joinParts } from '../utils/text';

/** Tells whose records a screen lists: the route's `user`, or else the signed-in user. */
export function useOwner() {
  const account = useAccount();
  const user = useRoute().params?.user ?? account;
  const isOwn = user.id === account.id;

  return {
    user,
    isOwn,
    /** Undefined for the signed-in user, as in the API. */
    userId: isOwn ? undefined : user.id,
    buildTitle: (title) => (isOwn ? title : joinParts(title, getFirstName(user.fullName))),
  };
}
