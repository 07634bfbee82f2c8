import { useWindowDimensions } from 'react-native';

/** The window width in units of unscaled text: a large font narrows it like a small phone. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
