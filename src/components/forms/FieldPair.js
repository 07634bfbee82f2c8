import { useFormState } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { spacing } from '../../theme/tokens';
import { Grid } from '../common/Grid';

/** Two fields side by side. They hide their errors, which show here at full width. */
export function FieldPair({ names, children }) {
  const { errors } = useFormState({ name: names });
  return (
    <FieldFrame error={errors[names[0]] ?? errors[names[1]]}>
      <Grid columnCount={2} minColumnWidth={170} gap={spacing.ms}>
        {children}
      </Grid>
    </FieldFrame>
  );
}
