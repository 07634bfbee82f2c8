import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from './ActionBar';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Cancel beside the confirming button, whose props are `buttonProps`. */
export function SheetActions({ onCancel, requiresConnection = true, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {requiresConnection && <OfflineHint />}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button requiresConnection={requiresConnection} {...buttonProps} />
      </ButtonRow>
    </>
  );
}

/** Asks before an action, and closes when `onConfirm` has succeeded. */
export function ConfirmSheet({
  confirmLabel,
  variant = 'danger',
  requiresConnection,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const [clientError, setClientError] = useState(null);
  const [confirmAction, isPending] = useAsyncAction(async () => {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      if (!error.isClientError || error.isStale) throw error;
      setClientError(error);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      actions={
        <SheetActions
          label={confirmLabel}
          variant={variant}
          requiresConnection={requiresConnection}
          disabled={clientError !== null}
          isLoading={isPending}
          onPress={confirmAction}
          onCancel={onClose}
        />
      }
    >
      {clientError && <ErrorNotice error={clientError} onLeave={onClose} />}
    </Sheet>
  );
}
