import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Divider } from './Divider';

/** Tappable when it has `onPress`. */
export function Card({ style, onPress, ...props }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function RowCard({ style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.rows, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rows: { paddingVertical: 0 },
}));
