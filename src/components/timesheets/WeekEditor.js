import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditableDay } from './EditableDay';
import { WeekTotal } from './WeekTotal';
import { useToday } from '../../hooks/account';
import { useQueuedDraft } from '../../hooks/drafts';
import { useTimesheetActionMutation, useWeekQuery } from '../../hooks/timesheets';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccessToast } from '../../store/toastStore';
import { CopyIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendar';
import { formatCalendarDate } from '../../utils/dateFormat';
import {
  buildWeekContent,
  buildWeekFormValues,
  copyPreviousEntries,
  hasHours,
  listWeekDraftFields,
  weekSchema,
} from '../../utils/weekForm';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ReviewComment } from '../decisions/ReviewComment';
import { DraftFailureNotice } from '../drafts/DraftFailureNotice';
import { FormLayout } from '../forms/FormLayout';

function LiveWeekTotal() {
  const entries = useWatch({ name: 'entries' });
  return <WeekTotal {...buildWeekContent({ entries })} />;
}

function CopyLastWeekButton({ week }) {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const previousWeekStart = addDays(week.weekStart, -DAYS_PER_WEEK);
  const previousDays = useWeekQuery(previousWeekStart).data?.days;
  const previousDraft = useQueuedDraft(previousWeekStart);
  const previousEntries = previousDraft?.content.entries ?? week.previousEntries;
  if (previousEntries.length === 0) return null;

  function copyLastWeek() {
    setValue(
      'entries',
      copyPreviousEntries(getValues('entries'), { days: week.days, previousDays, previousEntries }),
      { shouldDirty: true },
    );
    clearErrors();
  }

  return (
    <Button
      label={t('timesheets.copyLastWeek')}
      variant="secondary"
      icon={CopyIcon}
      isCompact
      onPress={copyLastWeek}
    />
  );
}

/** @param {{ week: import('../../services/api/schema').WeekDetail }} props */
export function WeekEditor({ week }) {
  const { weekStart, submittableFrom, timesheet, days } = week;
  const { t } = useTranslation();
  const postTimesheetAction = useTimesheetActionMutation();
  const isTooEarly = useToday() < submittableFrom;

  const layoutProps = useDraftForm({
    schema: weekSchema,
    defaultValues: buildWeekFormValues(week, useQueuedDraft(weekStart)),
    isReturned: timesheet?.status === 'returned',
    saveLabel: t('common.save'),
    buildDraft: (values) => ({
      kind: 'timesheet',
      id: weekStart,
      content: buildWeekContent(values),
    }),
    listDraftFields: listWeekDraftFields,
    submitRecord: async ({ id, version, allowedActions }) => {
      if (allowedActions.includes('submit'))
        await postTimesheetAction({ id, version, action: 'submit' });
      showSuccessToast(t('timesheets.submitted'));
    },
  });

  const emptyWeekConfirmation = useDisclosure();

  function submitUnlessEmpty() {
    if (hasHours(layoutProps.form.getValues())) layoutProps.submitButton.onPress();
    else emptyWeekConfirmation.open();
  }

  return (
    <FormLayout
      {...layoutProps}
      hint={isTooEarly && t('timesheets.submitFrom', { date: formatCalendarDate(submittableFrom) })}
      submitButton={{
        ...layoutProps.submitButton,
        onPress: submitUnlessEmpty,
        disabled: isTooEarly,
      }}
    >
      <DraftFailureNotice draftId={weekStart} onDiscard={layoutProps.guard.leaveScreen} />
      <ReviewComment history={timesheet?.history} />
      <View style={styles.heading}>
        <LiveWeekTotal />
        <CopyLastWeekButton week={week} />
      </View>
      <RowGroup>
        {days.map((day, index) => (
          <EditableDay key={day.date} day={day} index={index} />
        ))}
      </RowGroup>
      {emptyWeekConfirmation.isOpen && (
        <ConfirmSheet
          title={t('timesheets.noHoursTitle')}
          message={t('timesheets.noHoursMessage')}
          confirmLabel={t('actions.submit')}
          variant="primary"
          onConfirm={layoutProps.submitButton.onPress}
          onClose={emptyWeekConfirmation.close}
        />
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
