import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/common/AppText';
import { QueryScreen } from '../../components/common/Screen';
import { FormLayout } from '../../components/forms/FormLayout';
import { ReplacementField, UserFields } from '../../components/people/UserFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useEditUserMutation, useUserQuery } from '../../hooks/users';
import { buildUserFormValues, userSchema } from '../../utils/userForm';

function DemotionField({ user }) {
  const isDemoted = useWatch({ name: 'role' }) === 'employee' && user.role !== 'employee';
  return isDemoted && <ReplacementField user={user} />;
}

function EditUserForm({ user }) {
  const { t } = useTranslation();
  const editUser = useEditUserMutation();
  const layoutProps = useRecordForm({
    schema: userSchema,
    defaultValues: { ...buildUserFormValues(user), replacementApproverId: null },
    version: user.version,
    saveRecord: (values) => editUser({ ...values, id: user.id }),
  });

  return (
    <FormLayout {...layoutProps}>
      <UserFields userId={user.id}>
        <DemotionField user={user} />
      </UserFields>
      <Caption>{t('users.entitlementHint')}</Caption>
    </FormLayout>
  );
}

export function EditUserScreen({ route }) {
  const { t } = useTranslation();
  const query = useUserQuery(route.params.userId);
  return (
    <QueryScreen title={t('users.editTitle')} query={query}>
      {(user) => <EditUserForm user={user} />}
    </QueryScreen>
  );
}
