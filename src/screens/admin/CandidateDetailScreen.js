import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { DeleteButton, RowDeleteButton } from '../../components/common/DeleteButton';
import { FactList } from '../../components/common/FactList';
import { Notice } from '../../components/common/Notice';
import { hasVisibleData } from '../../components/common/QueryView';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { TextButton } from '../../components/common/TextButton';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { StandaloneUploader } from '../../components/documents/FileUploader';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { PersonHeader } from '../../components/people/PersonHeader';
import {
  useCandidateQuery,
  useDeleteCandidateDocumentMutation,
  useDeleteCandidateMutation,
  useSaveCandidateMutation,
} from '../../hooks/candidates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showSuccessToast } from '../../store/toastStore';
import { PencilIcon, UserRoundCheckIcon, UserRoundPlusIcon } from '../../theme/icons';
import { convertFromLocalDate } from '../../utils/calendar';
import { buildCandidateBody, CANDIDATE_STAGES } from '../../utils/candidateForm';
import { formatShortDate } from '../../utils/dateFormat';
import { buildOptions } from '../../utils/options';

function CandidateFiles({ candidate: { id: candidateId, documents } }) {
  const { t } = useTranslation();
  const deleteDocument = useDeleteCandidateDocumentMutation();

  return (
    <Section title={t('candidates.files')}>
      <StandaloneUploader fields={{ candidateId }} defaultDocType="cv">
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            action={
              <RowDeleteButton
                name={document.fileName}
                onDelete={() => deleteDocument({ candidateId, documentId: document.id })}
              />
            }
          />
        ))}
      </StandaloneUploader>
    </Section>
  );
}

function CandidateActions({ candidate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCandidate = useSaveCandidateMutation();
  const stageSheet = useDisclosure();

  const [changeStage, isChanging] = useAsyncAction(async (stage) => {
    stageSheet.close();
    await saveCandidate(buildCandidateBody({ ...candidate, stage }));
    showSuccessToast(t('common.saved'));
  });

  return (
    <>
      <ActionBar>
        <Button
          label={t('candidates.changeStage')}
          variant="secondary"
          requiresConnection
          isLoading={isChanging}
          onPress={stageSheet.open}
        />
        {candidate.allowedActions.includes('hire') && (
          <Button
            label={t('candidates.hire')}
            icon={UserRoundPlusIcon}
            requiresConnection
            onPress={() => navigation.navigate('InviteUser', { candidate })}
          />
        )}
      </ActionBar>
      {stageSheet.isOpen && (
        <OptionSheet
          title={t('candidates.changeStage')}
          options={buildOptions(CANDIDATE_STAGES, 'statuses')}
          value={candidate.stage}
          onPick={changeStage}
          onClose={stageSheet.close}
        />
      )}
    </>
  );
}

export function CandidateDetailScreen({ route, navigation }) {
  const { candidateId } = route.params;
  const { t } = useTranslation();
  const query = useCandidateQuery(candidateId);
  const deleteCandidate = useDeleteCandidateMutation();

  async function deleteAndLeave() {
    await deleteCandidate(query.data);
    navigation.goBack();
  }

  return (
    <QueryScreen
      title={t('candidates.title')}
      query={query}
      headerAction={
        hasVisibleData(query) && (
          <TextButton
            label={t('common.edit')}
            icon={PencilIcon}
            onPress={() => navigation.navigate('CandidateForm', { candidateId })}
          />
        )
      }
    >
      {(candidate) => (
        <>
          <ScrollBody queries={[query]}>
            <PersonHeader
              name={candidate.fullName}
              subtitle={t('candidates.added', {
                date: formatShortDate(convertFromLocalDate(candidate.createdAt)),
              })}
              status={candidate.stage}
            />
            {candidate.userId && (
              <Notice
                tone="success"
                icon={UserRoundCheckIcon}
                title={t('candidates.linked')}
                onPress={() => navigation.navigate('UserDetail', { userId: candidate.userId })}
              />
            )}
            <FactList
              facts={['email', 'phone', 'notes'].map((name) => [
                t(`fields.${name}`),
                candidate[name],
              ])}
            />
            {candidate.allowedActions.includes('add_document') && (
              <CandidateFiles candidate={candidate} />
            )}
            <DeleteButton
              label={t('candidates.delete')}
              title={t('common.deleteTitle', { name: candidate.fullName })}
              onDelete={deleteAndLeave}
            />
          </ScrollBody>
          {candidate.allowedActions.includes('change_stage') && (
            <CandidateActions candidate={candidate} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
