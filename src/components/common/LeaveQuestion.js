import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmSheet } from './ConfirmSheet';

/** While `isGuarding`, asks before the user leaves the screen. */
export function LeaveQuestion({ isGuarding, message }) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(isGuarding);
  if (!guard.isAsking || !isGuarding) return null;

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
