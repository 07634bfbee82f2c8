import { Text } from 'react-native';

import { isolateForeignText, isRtl } from '../../i18n';
import { colors, tones } from '../../theme/tokens';
import { typography } from '../../theme/typography';

// Android takes a paragraph's direction from its first strong character outside any isolate.
const RIGHT_TO_LEFT_MARK = '\u200F';

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  children,
  ...props
}) {
  const textStyle = {
    color,
    writingDirection: isRtl() ? 'rtl' : 'ltr',
    textAlign: isCentered ? 'center' : 'auto',
  };
  return (
    <Text {...props} style={[typography[variant], textStyle, style]}>
      {isRtl() && RIGHT_TO_LEFT_MARK}
      {typeof children === 'string' ? isolateForeignText(children) : children}
    </Text>
  );
}

/** Secondary text. */
export function Caption(props) {
  return <AppText variant="caption" color={colors.textMuted} {...props} />;
}

/** A short coloured remark under the title of a row. */
export function ToneLabel({ tone, children }) {
  return (
    <AppText variant="badge" color={tones[tone].text}>
      {children}
    </AppText>
  );
}
