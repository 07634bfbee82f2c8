import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { FormLayout } from '../../components/forms/FormLayout';
import { SelectField } from '../../components/forms/SelectField';
import { UserFields } from '../../components/people/UserFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useInviteUserMutation } from '../../hooks/users';
import { BriefcaseBusinessIcon } from '../../theme/icons';
import { buildLanguageOptions } from '../../utils/options';
import { buildUserFormValues, userSchema } from '../../utils/userForm';

export function InviteUserScreen({ route }) {
  const { candidate } = route.params;
  const { t, i18n } = useTranslation();
  const inviteUser = useInviteUserMutation();

  const layoutProps = useRecordForm({
    schema: userSchema,
    defaultValues: { ...buildUserFormValues(candidate ?? {}), language: i18n.language },
    saveLabel: t('users.sendInvitation'),
    successMessage: t('users.invited'),
    saveRecord: (values) => inviteUser({ ...values, candidateId: candidate?.id }),
    buildExitAction: (result) => StackActions.replace('TemporaryPassword', result),
  });

  return (
    <Screen title={t('users.invite')}>
      <FormLayout {...layoutProps}>
        {candidate && (
          <Notice tone="info" icon={BriefcaseBusinessIcon} title={t('candidates.hireHint')} />
        )}
        <UserFields />
        <SelectField
          name="language"
          label={t('users.invitationLanguage')}
          options={buildLanguageOptions()}
        />
      </FormLayout>
    </Screen>
  );
}
