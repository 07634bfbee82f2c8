import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FormLayout } from '../../components/forms/FormLayout';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useCandidateQuery, useSaveCandidateMutation } from '../../hooks/candidates';
import { useRouteRecordId } from '../../hooks/useNewRecordId';
import { useRecordForm } from '../../hooks/useRecordForm';
import {
  buildCandidateBody,
  buildCandidateFormValues,
  candidateSchema,
} from '../../utils/candidateForm';

function buildDetailAction({ id }) {
  return StackActions.replace('CandidateDetail', { candidateId: id });
}

function CandidateForm({ candidate }) {
  const { t } = useTranslation();
  const saveCandidate = useSaveCandidateMutation();
  const newId = useRouteRecordId();
  const layoutProps = useRecordForm({
    schema: candidateSchema,
    defaultValues: buildCandidateFormValues(candidate),
    version: candidate.version,
    saveRecord: (values) =>
      saveCandidate(buildCandidateBody({ ...values, id: candidate.id ?? newId })),
    buildExitAction: candidate.id ? undefined : buildDetailAction,
  });

  return (
    <FormLayout {...layoutProps}>
      <TextField
        name="fullName"
        label={t('fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        nextField="email"
      />
      <EmailField name="email" label={t('fields.email')} nextField="phone" isOptional />
      <TextField
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="off"
        isOptional
      />
      <TextField name="notes" label={t('fields.notes')} multiline isOptional />
    </FormLayout>
  );
}

export function CandidateFormScreen({ route }) {
  const { candidateId } = route.params;
  const { t } = useTranslation();
  const query = useCandidateQuery(candidateId);

  return (
    <Screen title={t(candidateId ? 'candidates.edit' : 'candidates.add')}>
      {candidateId ? (
        <QueryView query={query}>
          {(candidate) => <CandidateForm candidate={candidate} />}
        </QueryView>
      ) : (
        <CandidateForm candidate={{}} />
      )}
    </Screen>
  );
}
