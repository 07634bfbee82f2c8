import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DeleteButton } from '../../components/common/DeleteButton';
import { Screen } from '../../components/common/Screen';
import { AttachmentField } from '../../components/documents/AttachmentField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormLayout } from '../../components/forms/FormLayout';
import { TextField } from '../../components/forms/TextField';
import { useToday } from '../../hooks/account';
import {
  useDeleteDependentMutation,
  useDependentsQuery,
  useSaveDependentMutation,
} from '../../hooks/dependents';
import { useRouteRecordId } from '../../hooks/useNewRecordId';
import { useRecordForm } from '../../hooks/useRecordForm';
import {
  finishedUploadsSchema,
  requiredChoiceSchema,
  requiredTextSchema,
} from '../../utils/fieldSchemas';
import { buildOptions } from '../../utils/options';

const RELATIONS = ['spouse', 'child', 'parent'];
const BLANK_DEPENDENT = { fullName: '', relation: null, birthDate: null, document: null };

const schema = object({
  fullName: requiredTextSchema,
  relation: requiredChoiceSchema,
  birthDate: requiredTextSchema,
  uploads: finishedUploadsSchema,
});

function buildReturnAction({ id }) {
  return StackActions.popTo('RequestForm', { addedDependentId: id }, { merge: true });
}

export function DependentFormScreen({ route }) {
  const { dependent: openedDependent = BLANK_DEPENDENT, returnsToRequest } = route.params;
  const { t } = useTranslation();
  const newId = useRouteRecordId();
  const today = useToday();
  const saveDependent = useSaveDependentMutation();
  const deleteDependent = useDeleteDependentMutation();
  const currentDependent = useDependentsQuery().data?.find(
    (dependent) => dependent.id === openedDependent.id,
  );
  const { id, version, fullName, relation, birthDate, document } =
    currentDependent ?? openedDependent;

  const layoutProps = useRecordForm({
    schema,
    version,
    defaultValues: {
      fullName,
      relation,
      birthDate,
      documents: document ? [document] : [],
      uploads: [],
    },
    saveRecord: ({ documents, uploads, ...fields }) =>
      saveDependent({ id: id ?? newId, ...fields, documentId: documents[0]?.id ?? null }),
    buildExitAction: returnsToRequest ? buildReturnAction : undefined,
  });

  async function deleteAndLeave() {
    await deleteDependent({ id, version });
    layoutProps.guard.leaveScreen();
  }

  return (
    <Screen title={t(id ? 'dependents.edit' : 'dependents.add')}>
      <FormLayout {...layoutProps}>
        <TextField
          name="fullName"
          label={t('fields.fullName')}
          hint={t('dependents.nameHint')}
          autoCapitalize="words"
        />
        <ChoiceField
          name="relation"
          label={t('fields.relation')}
          options={buildOptions(RELATIONS, 'relations')}
        />
        <DateField
          name="birthDate"
          label={t('fields.birthDate')}
          maximumDate={today}
          startsWithYear
        />
        <AttachmentField
          label={t('dependents.idDocument')}
          maxCount={1}
          defaultDocType="id"
          fields={{ isForDependent: true }}
        />
        {id && (
          <DeleteButton
            label={t('dependents.delete')}
            title={t('common.deleteTitle', { name: fullName })}
            onDelete={deleteAndLeave}
          />
        )}
      </FormLayout>
    </Screen>
  );
}
