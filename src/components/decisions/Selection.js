import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinParts } from '../../utils/text';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';

/** The header button that starts and stops selecting. Android's back button stops it too. */
export function SelectionToggle({ selection }) {
  const { t } = useTranslation();

  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      selection.stopSelecting();
      return selection.isActive;
    });
    return () => subscription.remove();
  });

  if (selection.isActive)
    return <TextButton label={t('common.cancel')} onPress={selection.stopSelecting} />;
  return <TextButton label={t('selection.select')} onPress={selection.startSelecting} />;
}

/** Select all, beside the Button that `buttonProps` describes. */
export function SelectionBar({ selection, fetchSelectableItems, hint, ...buttonProps }) {
  const { t } = useTranslation();
  const count = selection.items.length;
  const [selectAll, isSelecting] = useAsyncAction(async () =>
    selection.setItems(await fetchSelectableItems()),
  );

  return (
    <ActionBar hint={joinParts(t('selection.count', { count }), hint)}>
      <Button
        label={t('selection.selectAll')}
        variant="secondary"
        requiresConnection
        isLoading={isSelecting}
        onPress={selectAll}
      />
      <Button {...buttonProps} requiresConnection disabled={count === 0} />
    </ActionBar>
  );
}
