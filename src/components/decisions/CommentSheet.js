import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { requiredTextSchema } from '../../utils/fieldSchemas';
import { getFirstName } from '../../utils/text';
import { Notice } from '../common/Notice';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';

const schema = object({ comment: requiredTextSchema });

/** Confirms `action` (reject, return or cancel), which is not possible without a comment. */
export function CommentSheet({ action, owner, isAllowed, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, { comment: '' });
  const hasComment = useWatch({
    control: form.control,
    name: 'comment',
    compute: (comment) => comment.trim() !== '',
  });

  return (
    <FormSheet
      form={form}
      title={t(`decisions.${action}.title`)}
      message={t(`decisions.${action}.message`, { name: getFirstName(owner.fullName) })}
      submitButton={{
        label: t(`actions.${action}`),
        variant: action === 'return' ? 'primary' : 'danger',
        disabled: !hasComment || !isAllowed,
      }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {!isAllowed && <Notice isAlert title={t('decisions.noLongerPossible')} />}
      <TextField
        name="comment"
        label={t('fields.comment')}
        hint={!hasComment && t(`decisions.${action}.commentHint`)}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
