import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/theme';

/** The distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset() {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN) + TAB_BAR_HEIGHT;
}
