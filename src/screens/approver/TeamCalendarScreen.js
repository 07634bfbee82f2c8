import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { PagedList } from '../../components/common/PagedList';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Screen } from '../../components/common/Screen';
import { MonthGrid } from '../../components/people/MonthGrid';
import { PersonRow } from '../../components/people/PersonRow';
import { useToday } from '../../hooks/account';
import { useAbsencesQuery } from '../../hooks/team';
import { UsersRoundIcon } from '../../theme/icons';
import { addMonths, getMonth, getMonthRange } from '../../utils/calendar';
import { formatCalendarDate, formatDateRange, formatMonth } from '../../utils/dateFormat';
import { joinParts } from '../../utils/text';

function AbsenceRow({ absence: { requestId, owner, status, leaveType, startDate, endDate } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PersonRow
      user={owner}
      subtitle={joinParts(t(`leaveNames.${leaveType}`), formatDateRange(startDate, endDate))}
      badge={status === 'submitted' && <StatusBadge status={status} />}
      onPress={() => navigation.navigate('RequestDetail', { requestId })}
    />
  );
}

export function TeamCalendarScreen() {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(useToday());
  const month = getMonth(selectedDate);
  const query = useAbsencesQuery(month);
  const listAbsences = (date) =>
    (query.data ?? []).filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
  const dateText = formatCalendarDate(selectedDate);

  return (
    <Screen title={t('team.calendarTitle')} query={query}>
      <PeriodStepper
        label={formatMonth(month)}
        onStep={(step) => setSelectedDate(getMonthRange(addMonths(month, step)).startDate)}
      />
      <PagedList
        query={query}
        items={listAbsences(selectedDate)}
        header={
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            getCount={(date) => listAbsences(date).length}
            onSelect={setSelectedDate}
          />
        }
        getKey={(absence) => absence.requestId}
        getGroupTitle={() => t('team.awayOn', { date: dateText })}
        renderRow={(absence) => <AbsenceRow absence={absence} />}
        empty={{
          icon: UsersRoundIcon,
          tone: 'success',
          title: t('team.nobodyAway'),
          message: dateText,
        }}
      />
    </Screen>
  );
}
