import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useReactivateUserMutation, useResetUserPasswordMutation } from '../../hooks/users';
import { showSuccessToast } from '../../store/toastStore';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** An administrator's actions on an account. */
export function UserActions({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetUserPassword = useResetUserPasswordMutation();
  const reactivateUser = useReactivateUserMutation();
  const resetConfirmation = useDisclosure();
  const isAllowed = (action) => user.allowedActions.includes(action);

  const [reactivateAccount, isReactivating] = useAsyncAction(async () => {
    await reactivateUser(user);
    showSuccessToast(t('users.reactivated'));
  });

  if (user.allowedActions.every((action) => action === 'edit')) return null;
  return (
    <>
      <ActionBar>
        {isAllowed('deactivate') && (
          <Button
            label={t('users.deactivate')}
            variant="secondaryDanger"
            requiresConnection
            onPress={() => navigation.navigate('DeactivateUser', { userId: user.id })}
          />
        )}
        {isAllowed('reset_password') && (
          <Button
            label={t('users.resetPassword')}
            variant="secondary"
            requiresConnection
            onPress={resetConfirmation.open}
          />
        )}
        {isAllowed('reactivate') && (
          <Button
            label={t('users.reactivate')}
            requiresConnection
            isLoading={isReactivating}
            onPress={reactivateAccount}
          />
        )}
      </ActionBar>
      {resetConfirmation.isOpen && (
        <ConfirmSheet
          title={t('users.resetTitle')}
          message={t('users.resetMessage', { name: user.fullName })}
          confirmLabel={t('users.resetPassword')}
          onConfirm={async () =>
            navigation.navigate('TemporaryPassword', await resetUserPassword(user))
          }
          onClose={resetConfirmation.close}
        />
      )}
    </>
  );
}
