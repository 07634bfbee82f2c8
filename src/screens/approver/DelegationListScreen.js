import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DeleteButton } from '../../components/common/DeleteButton';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ApproverField } from '../../components/forms/ApproverField';
import { DateRangeField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { PersonRow } from '../../components/people/PersonRow';
import {
  useCreateDelegationMutation,
  useDelegationsQuery,
  useDeleteDelegationMutation,
} from '../../hooks/delegations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOwner } from '../../hooks/useOwner';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';
import { UserRoundCheckIcon } from '../../theme/icons';
import { formatDateRange } from '../../utils/dateFormat';
import {
  buildEndDateSchema,
  buildMessage,
  requiredTextSchema,
  userIdSchema,
} from '../../utils/fieldSchemas';
import { joinParts } from '../../utils/text';

const schema = object({
  delegateId: userIdSchema.required(buildMessage('required')),
  startDate: requiredTextSchema,
  endDate: buildEndDateSchema('startDate'),
});

function DelegationSheet({ approverId, onClose }) {
  const { t } = useTranslation();
  const createDelegation = useCreateDelegationMutation();
  const form = useValidatedForm(schema, { delegateId: null, startDate: null, endDate: null });

  async function saveDelegation(values) {
    await createDelegation({ ...values, approverId });
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      form={form}
      title={t('delegations.add')}
      message={t('delegations.explanation')}
      submitButton={{ label: t('common.save') }}
      onSubmit={saveDelegation}
      onClose={onClose}
    >
      <ApproverField name="delegateId" label={t('fields.delegate')} delegatorId={approverId} />
      <DateRangeField startName="startDate" endName="endDate" />
    </FormSheet>
  );
}

function DelegationRow({ delegation }) {
  const { approver, delegate, startDate, endDate, allowedActions } = delegation;
  const { t } = useTranslation();
  const deleteDelegation = useDeleteDelegationMutation();

  return (
    <PersonRow
      user={delegate}
      subtitle={joinParts(
        formatDateRange(startDate, endDate),
        t('delegations.onBehalfOf', { name: approver.fullName }),
      )}
      onPress={undefined}
      action={
        allowedActions.includes('delete') && (
          <DeleteButton
            isIcon
            label={t('delegations.delete')}
            title={t('delegations.deleteTitle')}
            message={t('delegations.deleteMessage', { name: delegate.fullName })}
            onDelete={() => deleteDelegation(delegation)}
          />
        )
      }
    />
  );
}

export function DelegationListScreen() {
  const { t } = useTranslation();
  const { user, userId, buildTitle } = useOwner();
  const query = useDelegationsQuery(userId);
  const delegationSheet = useDisclosure();

  return (
    <Screen title={buildTitle(t('delegations.title'))} query={query}>
      <PagedList
        query={query}
        renderRow={(delegation) => <DelegationRow delegation={delegation} />}
        empty={{
          icon: UserRoundCheckIcon,
          title: t('delegations.emptyTitle'),
          message: t('delegations.explanation'),
        }}
      />
      <FloatingButton label={t('delegations.add')} onPress={delegationSheet.open} />
      {delegationSheet.isOpen && (
        <DelegationSheet approverId={user.id} onClose={delegationSheet.close} />
      )}
    </Screen>
  );
}
