import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../components/common/FloatingButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { PersonRow } from '../../components/people/PersonRow';
import { useDependentsQuery } from '../../hooks/dependents';
import { useOwner } from '../../hooks/useOwner';
import { PlusIcon, UsersRoundIcon } from '../../theme/icons';
import { formatShortDate } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';

function DependentRow({ dependent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = dependent.allowedActions.includes('edit');

  function openDependent() {
    if (canEdit) navigation.navigate('DependentForm', { dependent });
    else navigation.navigate('DocumentViewer', { documentId: dependent.documentId });
  }

  return (
    <PersonRow
      user={dependent}
      subtitle={joinParts(
        t(`relations.${dependent.relation}`),
        t('dependents.born', { date: formatShortDate(dependent.birthDate) }),
      )}
      onPress={canEdit || dependent.documentId ? openDependent : undefined}
    />
  );
}

export function DependentListScreen({ navigation }) {
  const { t } = useTranslation();
  const { userId, isOwn, buildTitle } = useOwner();
  const query = useDependentsQuery(userId);
  const addButton = isOwn && {
    label: t('dependents.add'),
    icon: PlusIcon,
    onPress: () => navigation.navigate('DependentForm', {}),
  };

  return (
    <Screen title={buildTitle(t('dependents.title'))} query={query}>
      <PagedList
        query={query}
        renderRow={(dependent) => <DependentRow dependent={dependent} />}
        empty={{
          icon: UsersRoundIcon,
          title: t('dependents.emptyTitle'),
          message: isOwn && t('dependents.emptyMessage'),
          action: addButton,
        }}
      />
      {addButton && query.data?.length > 0 && <FloatingButton {...addButton} />}
    </Screen>
  );
}
