import { useWindowDimensions } from 'react-native';

/** The window's size divided by the font scale, so that large text counts as a small screen. */
export function useScaledWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
