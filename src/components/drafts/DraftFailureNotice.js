import { useTranslation } from 'react-i18next';

import { useQueuedDraft } from '../../hooks/drafts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeError } from '../../i18n/errorMessages';
import { removeDraft } from '../../store/draftStore';
import { isStaleCode } from '../../utils/errorCodes';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

/** Explains why the server did not take the draft, and offers the ways out. */
export function DraftFailureNotice({ draftId, onDiscard, onCopy }) {
  const { t } = useTranslation();
  const failure = useQueuedDraft(draftId)?.failure;
  const confirmation = useDisclosure();
  if (!failure) return null;

  function discardDraft() {
    onDiscard();
    return removeDraft(draftId);
  }

  return (
    <Notice
      tone="danger"
      title={t('drafts.failureTitle')}
      message={
        isStaleCode(failure.code) ? t(`drafts.failures.${failure.code}`) : describeError(failure)
      }
    >
      <ButtonRow>
        <Button
          label={t('drafts.discardChanges')}
          variant="secondaryDanger"
          isCompact
          onPress={confirmation.open}
        />
        {failure.code === 'invalid_status' && onCopy && (
          <Button label={t('drafts.copyToNew')} variant="secondary" isCompact onPress={onCopy} />
        )}
      </ButtonRow>
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('common.discard')}
          requiresConnection={false}
          onConfirm={discardDraft}
          onClose={confirmation.close}
        />
      )}
    </Notice>
  );
}
