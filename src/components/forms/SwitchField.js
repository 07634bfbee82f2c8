import { useController } from 'react-hook-form';
import { Switch } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { colors } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.primary };

export function SwitchRow({ value, disabled, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}

export function SwitchField({ name, label, hint }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <FieldFrame error={error} focusRef={ref}>
      <Card>
        <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />
      </Card>
    </FieldFrame>
  );
}
