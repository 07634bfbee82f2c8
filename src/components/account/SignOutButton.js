import { useTranslation } from 'react-i18next';

import { signOut } from '../../hooks/auth';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDraftCount } from '../../store/draftStore';
import { LogOutIcon } from '../../theme/icons';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Signs out at once, or asks first if that would discard drafts. */
export function SignOutButton() {
  const { t } = useTranslation();
  const draftCount = useDraftCount();
  const confirmation = useDisclosure();

  return (
    <>
      <Button
        label={t('account.signOut')}
        variant="secondaryDanger"
        icon={LogOutIcon}
        onPress={draftCount > 0 ? confirmation.open : signOut}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('account.discardDraftsTitle')}
          message={t('account.discardDraftsMessage', { count: draftCount })}
          confirmLabel={t('account.discardAndSignOut')}
          requiresConnection={false}
          onConfirm={signOut}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
