import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showSuccessToast } from '../../store/toastStore';
import { TrashIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';

/** A text button, or with `isIcon` a bin, that asks before it runs `onDelete`. */
export function DeleteButton({ label, title, message, isIcon, requiresConnection, onDelete }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const Trigger = isIcon ? IconButton : TextButton;

  async function deleteRecord() {
    await onDelete();
    showSuccessToast(t('common.deleted'));
  }

  return (
    <>
      <Trigger
        label={label}
        icon={TrashIcon}
        color={isIcon ? colors.textMuted : colors.danger}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={title}
          message={message ?? t('common.cannotUndo')}
          confirmLabel={t('common.delete')}
          requiresConnection={requiresConnection}
          onConfirm={deleteRecord}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

/** The bin beside the row of the record called `name`. */
export function RowDeleteButton({ name, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <DeleteButton
      isIcon
      label={t('common.deleteNamed', { name })}
      title={t('common.deleteTitle', { name })}
      {...buttonProps}
    />
  );
}
