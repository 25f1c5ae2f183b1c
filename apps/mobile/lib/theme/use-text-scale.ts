import { useWindowDimensions } from 'react-native';

/** Window sizes in points, divided by the font scale. */
const MIN_REGULAR_WIDTH = 270;
const MIN_REGULAR_HEIGHT = 400;

/** Whether the text is so large for the window that decoration must give up its width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Whether a fixed footer leaves enough height for the content above it. */
export function useHasRoomForFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_REGULAR_HEIGHT;
}
