import { useTranslation } from 'react-i18next';

import { ACTION_APPEARANCES } from '../../theme/appearances';
import { Notice } from '../common/Notice';

const EXPLAINED_ACTIONS = ['return', 'reject', 'cancel'];

/** The comment of the latest action, if that action went against the owner. */
export function ReviewComment({ history = [] }) {
  const { t } = useTranslation();
  const entry = history.at(-1);
  if (!EXPLAINED_ACTIONS.includes(entry?.action)) return null;

  return (
    <Notice
      tone={ACTION_APPEARANCES[entry.action].tone}
      title={t(`decisions.reviewTitles.${entry.action}`, { name: entry.actor.fullName })}
      message={entry.comment}
    />
  );
}
