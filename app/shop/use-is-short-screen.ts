import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCREEN_HEIGHT = 700;

/** True where a full-size header would leave too little room for the content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}
