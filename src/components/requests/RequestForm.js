import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteRequestMutation, useRequestActionMutation } from '../../hooks/requests';
import { useDevice } from '../../hooks/useDevice';
import { useDraftForm } from '../../hooks/useDraftForm';
import { removeDraft, saveDraft } from '../../store/draftStore';
import { showSuccessToast } from '../../store/toastStore';
import { MAX_ATTACHMENT_COUNT } from '../../utils/limits';
import {
  buildRequestContent,
  buildRequestFormValues,
  buildRequestSchema,
  listRequestDraftFields,
} from '../../utils/requestForm';
import { DeleteButton } from '../common/DeleteButton';
import { ReviewComment } from '../decisions/ReviewComment';
import { AttachmentField } from '../documents/AttachmentField';
import { DraftFailureNotice } from '../drafts/DraftFailureNotice';
import { FormLayout } from '../forms/FormLayout';
import { InsuranceFields } from './fields/InsuranceFields';
import { MobilizationFields } from './fields/MobilizationFields';
import { OvertimeFields } from './fields/OvertimeFields';
import { TravelFields } from './fields/TravelFields';
import { VacationFields } from './fields/VacationFields';
import { Recipient } from './Recipient';

const FIELDS_BY_TYPE = {
  vacation: VacationFields,
  overtime: OvertimeFields,
  travel: TravelFields,
  mobilization: MobilizationFields,
  demobilization: MobilizationFields,
  insurance: InsuranceFields,
};

function DeleteDraftButton({ request, onDeleted }) {
  const { t } = useTranslation();
  const deleteRequest = useDeleteRequestMutation();

  async function deleteDraft() {
    if (request.version !== null) await deleteRequest(request);
    await removeDraft(request.id);
    onDeleted();
  }

  return (
    <DeleteButton
      label={t('requests.deleteDraft')}
      title={t('requests.deleteDraftTitle')}
      requiresConnection={request.version !== null}
      onDelete={deleteDraft}
    />
  );
}

/** `initialRequest` fills the fields once. `request` is the server's current record, if it has one. */
export function RequestForm({ initialRequest, request = initialRequest, isNew }) {
  const { id, type } = initialRequest;
  const { t } = useTranslation();
  const { system } = useDevice();
  const postRequestAction = useRequestActionMutation();
  const isReturned = request.status === 'returned';
  const Fields = FIELDS_BY_TYPE[type];

  function buildDraft(values) {
    return {
      kind: 'request',
      id,
      type,
      content: buildRequestContent(type, values),
      documents: values.documents,
    };
  }

  async function submitRecord({ version, allowedActions }) {
    // Neither action is left when an earlier submit succeeded and its response was lost.
    const action = allowedActions.find((name) => name === 'submit' || name === 'resubmit');
    if (action) await postRequestAction({ id, action, version });
    showSuccessToast(t('requests.submitted'));
    const buildAction = isReturned ? StackActions.popTo : StackActions.replace;
    return buildAction('RequestDetail', { requestId: id, type });
  }

  const layoutProps = useDraftForm({
    schema: buildRequestSchema(type),
    defaultValues: buildRequestFormValues(initialRequest),
    isReturned,
    saveLabel: t('actions.saveDraft'),
    buildDraft,
    listDraftFields: listRequestDraftFields,
    submitRecord,
  });
  const { form, guard } = layoutProps;
  const isSavedAsDraft =
    isNew &&
    request.version !== null &&
    request.status === 'draft' &&
    !layoutProps.submitButton.isLoading;

  function copyToNewDraft() {
    const draft = { ...buildDraft(form.getValues()), id: system.createUuid() };
    saveDraft(draft, { version: null, content: draft.content });
    removeDraft(id);
    guard.leaveScreen(StackActions.replace('RequestForm', { requestId: draft.id, type }));
  }

  return (
    <FormLayout {...layoutProps} hint={isSavedAsDraft && t('requests.keptAsDraft')}>
      <DraftFailureNotice draftId={id} onDiscard={guard.leaveScreen} onCopy={copyToNewDraft} />
      <ReviewComment history={request.history} />
      <Fields type={type} />
      <AttachmentField label={t('documents.attachments')} maxCount={MAX_ATTACHMENT_COUNT} />
      <Recipient type={type} />
      {(!isNew || isSavedAsDraft) && request.status === 'draft' && (
        <DeleteDraftButton request={request} onDeleted={guard.leaveScreen} />
      )}
    </FormLayout>
  );
}
