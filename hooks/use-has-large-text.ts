import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True where the phone's text size leaves no room for two texts side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
