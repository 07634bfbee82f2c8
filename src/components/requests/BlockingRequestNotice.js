import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { describeError } from '../../i18n/errorMessages';
import { TriangleAlertIcon } from '../../theme/icons';
import { Notice } from '../common/Notice';

/** Links to the open mobilization or demobilization that blocks its opposite. */
export function BlockingRequestNotice({ request }) {
  const { openRequest } = useRecordNavigation();
  if (!request) return null;
  const error = { code: `${request.type}_open`, params: { number: request.number } };
  return (
    <Notice
      icon={TriangleAlertIcon}
      title={describeError(error)}
      onPress={() => openRequest(request)}
    />
  );
}
