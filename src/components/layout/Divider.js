import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.outlineVariant },
}));
