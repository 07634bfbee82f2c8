import { colors } from '../../theme/tokens';
import { describeChange } from '../../utils/changeText';
import { Caption } from '../common/AppText';

export function ChangeList({ changes }) {
  return changes.map((change) => (
    <Caption key={change.field} color={colors.text}>
      {describeChange(change)}
    </Caption>
  ));
}
