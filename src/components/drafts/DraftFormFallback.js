import { useTranslation } from 'react-i18next';

import { useHasFormSnapshot } from '../../hooks/useScreenForm';
import { LeaveConfirmation } from '../common/LeaveConfirmation';
import { QueryFallback } from '../common/QueryView';

/** Stands in for a draft form whose record has not loaded. Leaving would drop restored values. */
export function DraftFormFallback({ query }) {
  const { t } = useTranslation();
  return (
    <>
      <QueryFallback query={query} />
      <LeaveConfirmation isGuarding={useHasFormSnapshot()} message={t('forms.unsavedMessage')} />
    </>
  );
}
