import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDependentsQuery } from '../../../hooks/dependents';
import { PlusIcon } from '../../../theme/icons';
import { colors } from '../../../theme/tokens';
import { buildOptions, toggleValue } from '../../../utils/options';
import { RowGroup } from '../../common/Card';
import { CheckboxRow } from '../../common/Checkbox';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { ChoiceField } from '../../forms/ChoiceField';
import { FieldFrame } from '../../forms/FieldFrame';
import { TextField } from '../../forms/TextField';

const INSURANCE_ACTIONS = ['enroll', 'remove', 'claim'];

function DependentsField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addedDependentId } = useRoute().params;
  const { data: dependents, isFetching } = useDependentsQuery();
  const {
    field: { ref, value: selectedIds, onChange },
    fieldState: { error },
  } = useController({ name: 'dependentIds' });
  const knownIds = dependents && !isFetching ? dependents.map(({ id }) => id) : selectedIds;

  const selectDependent = useEffectEvent((id) => onChange([...new Set([...selectedIds, id])]));
  useEffect(() => {
    if (addedDependentId) selectDependent(addedDependentId);
  }, [addedDependentId]);

  return (
    <FieldFrame
      label={t('dependents.title')}
      hint={t('insurance.dependentsHint')}
      error={error}
      focusRef={ref}
    >
      <RowGroup>
        {dependents?.map((dependent) => (
          <CheckboxRow
            key={dependent.id}
            title={dependent.fullName}
            subtitle={t(`relations.${dependent.relation}`)}
            isChecked={selectedIds.includes(dependent.id)}
            onPress={() => onChange(toggleValue(selectedIds, dependent.id))}
          />
        ))}
        {selectedIds
          .filter((id) => !knownIds.includes(id))
          .map((id) => (
            <CheckboxRow
              key={id}
              title={t('insurance.deletedDependent')}
              isChecked
              onPress={() => onChange(toggleValue(selectedIds, id))}
            />
          ))}
        <ListRow
          leading={<Icon icon={PlusIcon} color={colors.primary} />}
          title={t('dependents.add')}
          onPress={() => navigation.navigate('DependentForm', { returnsToRequest: true })}
        />
      </RowGroup>
    </FieldFrame>
  );
}

export function InsuranceFields() {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="action"
        label={t('fields.action')}
        options={buildOptions(INSURANCE_ACTIONS, 'insurance.actions')}
      />
      <DependentsField />
      <TextField name="note" label={t('fields.note')} multiline isOptional />
    </>
  );
}
