import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countElapsedDays, formatElapsedTime } from '../../utils/dateFormat';
import { describeItem } from '../../utils/requestText';
import { Caption, ToneLabel } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CheckboxRow } from '../common/Checkbox';
import { PersonRow } from '../people/PersonRow';

const LONG_WAIT_DAYS = 3;

function WaitTime({ since }) {
  const label = formatElapsedTime(since);
  if (countElapsedDays(since) >= LONG_WAIT_DAYS) return <Badge label={label} tone="warning" />;
  return <Caption>{label}</Caption>;
}

/** A request or a timesheet that waits in the Inbox or in Processing. */
export function QueueRow({ item, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    subtitle: describeItem(item),
    hasLongSubtitle: true,
    badge: <WaitTime since={item.decidedAt ?? item.submittedAt} />,
    children: item.flags?.map((flag) => (
      <ToneLabel key={flag} tone="warning">
        {t(`timesheets.flags.${flag}`)}
      </ToneLabel>
    )),
  };

  function openItem() {
    if (item.type === 'timesheet') navigation.navigate('TimesheetDetail', { timesheetId: item.id });
    else navigation.navigate('RequestDetail', { requestId: item.id, type: item.type });
  }

  if (!selection.isActive) return <PersonRow {...rowProps} user={item.owner} onPress={openItem} />;
  return (
    <CheckboxRow
      {...rowProps}
      title={item.owner.fullName}
      isChecked={selection.hasItem(item)}
      onPress={() => selection.toggleItem(item)}
    />
  );
}
