import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** While `isGuarding`, asks before the user leaves the screen. */
export function LeaveConfirmation({ isGuarding, message }) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(isGuarding);
  if (!guard.isConfirming || !isGuarding) return null;

  return (
    <ConfirmSheet
      title={t('forms.leaveTitle')}
      message={message}
      confirmLabel={t('forms.leave')}
      requiresConnection={false}
      onConfirm={guard.leaveScreen}
      onClose={guard.stayOnScreen}
    />
  );
}
