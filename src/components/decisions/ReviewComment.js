import { useTranslation } from 'react-i18next';

import { ACTION_APPEARANCES } from '../../theme/appearances';
import { Notice } from '../common/Notice';

const EXPLAINED_ACTIONS = ['return', 'reject', 'cancel'];

/** The latest history entry, if its action went against the owner. */
export function findReviewEntry(history) {
  const entry = history.at(-1);
  return EXPLAINED_ACTIONS.includes(entry?.action) ? entry : null;
}

export function ReviewComment({ history = [] }) {
  const { t } = useTranslation();
  const entry = findReviewEntry(history);
  if (!entry) return null;

  return (
    <Notice
      tone={ACTION_APPEARANCES[entry.action].tone}
      title={t(`decisions.reviewTitles.${entry.action}`, { name: entry.actor.fullName })}
      message={entry.comment}
    />
  );
}
