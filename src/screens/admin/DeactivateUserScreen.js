import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ActionBar } from '../../components/common/ActionBar';
import { Caption } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FactList } from '../../components/common/FactList';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { QueryScreen } from '../../components/common/Screen';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { PersonHeader } from '../../components/people/PersonHeader';
import { ReplacementField } from '../../components/people/UserFields';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDeactivateUserMutation, useUserOpenItemsQuery, useUserQuery } from '../../hooks/users';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';
import { TriangleAlertIcon, UserRoundXIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { userIdSchema } from '../../utils/fieldSchemas';
import { formatEmployeeNumber } from '../../utils/text';

const schema = object({ replacementApproverId: userIdSchema });

function DeactivationForm({ user, openItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deactivateUser = useDeactivateUserMutation();
  const form = useValidatedForm(schema, { replacementApproverId: null });
  const openCounts = Object.entries(openItems).filter(([, count]) => count > 0);

  const [submitForm, isSubmitting] = useFormSubmit(form, async (values) => {
    await deactivateUser({ ...values, id: user.id, version: user.version });
    showSuccessToast(t('users.deactivated'));
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <ScrollBody gap={spacing.md}>
        <PersonHeader name={user.fullName} subtitle={formatEmployeeNumber(user)} />
        <Notice icon={TriangleAlertIcon} message={t('users.deactivateMessage')} />
        <Section title={t('users.stillOpen')}>
          {openCounts.length === 0 && <Caption>{t('users.nothingOpen')}</Caption>}
          <FactList
            facts={openCounts.map(([name, count]) => [t(`users.openItems.${name}`), count])}
          />
        </Section>
        {(openItems.assignedUserCount > 0 || openItems.pendingDecisionCount > 0) && (
          <ReplacementField user={user} />
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('users.deactivate')}
          variant="danger"
          icon={UserRoundXIcon}
          requiresConnection
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </FormProvider>
  );
}

export function DeactivateUserScreen({ route }) {
  const { t } = useTranslation();
  const userQuery = useUserQuery(route.params.userId);
  const openItemsQuery = useUserOpenItemsQuery(route.params.userId);

  return (
    <QueryScreen title={t('users.deactivateTitle')} query={userQuery}>
      {(user) => (
        <QueryView query={openItemsQuery}>
          {(openItems) => <DeactivationForm user={user} openItems={openItems} />}
        </QueryView>
      )}
    </QueryScreen>
  );
}
