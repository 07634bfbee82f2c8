import { useNavigation } from '@react-navigation/native';

import { Notice } from './Notice';
import { describeError } from '../../i18n/errorMessages';
import { TriangleAlertIcon } from '../../theme/icons';

/** Says why the server refused an action, and links to the request that is in the way. */
export function ErrorNotice({ error, onLeave }) {
  const navigation = useNavigation();
  const { requestId } = error.params;

  function openRequest() {
    onLeave();
    navigation.push('RequestDetail', { requestId });
  }

  return (
    <Notice
      isAlert
      tone="danger"
      icon={TriangleAlertIcon}
      title={describeError(error)}
      onPress={requestId ? openRequest : undefined}
    />
  );
}
