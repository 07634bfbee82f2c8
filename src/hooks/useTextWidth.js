import { useWindowDimensions } from 'react-native';

const NARROW_TEXT_WIDTH = 360;

/** The window width in units of unscaled text: a large font narrows it like a small phone. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useIsNarrow() {
  return useTextWidth() < NARROW_TEXT_WIDTH;
}
