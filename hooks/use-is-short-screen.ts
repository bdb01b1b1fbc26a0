import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCREEN_HEIGHT = 700;

/** True where a full-size header would leave too little room for the content, at its text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_SCREEN_HEIGHT;
}
