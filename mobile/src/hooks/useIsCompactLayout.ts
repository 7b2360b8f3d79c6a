import { useWindowDimensions } from 'react-native';

/**
 * True when there is too little room for controls side by side: the screen width, divided by the
 * user's text scale, is under `minWidth` points.
 */
export function useIsCompactLayout(minWidth = 280): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
