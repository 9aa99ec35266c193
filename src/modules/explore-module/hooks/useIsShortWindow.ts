import { useWindowDimensions } from 'react-native';

/** The height, at the default text size, that fits a full-size message beside other content. */
const TALL_WINDOW_MIN_HEIGHT = 780;

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < TALL_WINDOW_MIN_HEIGHT;
}
