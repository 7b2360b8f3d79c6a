import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** True when enlarged text leaves too little width for controls side by side. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
