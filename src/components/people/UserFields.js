import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildOptions } from '../../utils/options';
import { getFirstName } from '../../utils/text';
import { ROLES } from '../../utils/userForm';
import { ApproverField } from '../forms/ApproverField';
import { ChoiceField } from '../forms/ChoiceField';
import { FieldPair } from '../forms/FieldPair';
import { SwitchField } from '../forms/SwitchField';
import { DecimalField, EmailField, TextField } from '../forms/TextField';

/** The fields that Invite and Edit share. `children` follows the role. */
export function UserFields({ userId, children }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();

  function applyRoleDefaults(role) {
    setValue('requiresOneTimeCode', role !== 'employee', { shouldDirty: true });
  }

  return (
    <>
      <TextField
        name="fullName"
        label={t('fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        nextField="email"
      />
      <EmailField name="email" label={t('fields.email')} nextField="employeeNumber" />
      <FieldPair names={['employeeNumber', 'yearlyEntitlement']}>
        <TextField
          name="employeeNumber"
          label={t('fields.employeeNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="yearlyEntitlement"
        />
        <DecimalField name="yearlyEntitlement" label={t('fields.yearlyEntitlement')} />
      </FieldPair>
      <ChoiceField
        name="role"
        label={t('fields.role')}
        options={buildOptions(ROLES, 'roles')}
        onPicked={applyRoleDefaults}
      />
      {children}
      <ApproverField name="approverId" label={t('fields.approver')} excludedUserId={userId} />
      <SwitchField
        name="requiresOneTimeCode"
        label={t('fields.requiresOneTimeCode')}
        hint={t('users.oneTimeCodeHint')}
      />
    </>
  );
}

export function ReplacementField({ user }) {
  const { t } = useTranslation();
  return (
    <ApproverField
      name="replacementApproverId"
      label={t('users.replacement', { name: getFirstName(user.fullName) })}
      hint={t('users.replacementHint')}
      excludedUserId={user.id}
    />
  );
}
