import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 280;
const MIN_REGULAR_WIDTH = 360;

/** The screen width in points, divided by the user's text scale. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when enlarged text leaves no room for controls or decorative icons beside it. */
export function useIsCompactLayout(): boolean {
  return useScaledWidth() < MIN_ROW_LAYOUT_WIDTH;
}

/** True on the smallest phones at any text size, and in every compact layout. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
