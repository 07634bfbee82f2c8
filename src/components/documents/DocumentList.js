import { useTranslation } from 'react-i18next';

import { FolderOpenIcon } from '../../theme/icons';
import { PagedList } from '../common/PagedList';

/** A user's documents, grouped by type. */
export function DocumentList({ emptyMessage, ...listProps }) {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      getGroupTitle={({ docType }) => t(`documentTypes.${docType}`)}
      empty={{ icon: FolderOpenIcon, title: t('documents.emptyTitle'), message: emptyMessage }}
    />
  );
}
