import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True when a large decorative icon would push content out of view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
