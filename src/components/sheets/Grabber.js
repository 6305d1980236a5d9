import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';

export function Grabber() {
  return <View style={useStyles().grabber} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outlineVariant,
  },
}));
