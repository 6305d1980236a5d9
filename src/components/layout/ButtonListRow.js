import { StyleSheet, View } from 'react-native';

import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { ListRow, ROW_GAP, ROW_TILE_SIZE } from './ListRow';

/** Below this width, a button would leave the text no room. */
const MIN_WIDTH_FOR_SIDE_BUTTON = 360;

/** A ListRow with a labelled `button`: beside the text, or under it when the screen is narrow. */
export function ButtonListRow({ button, ...props }) {
  const isButtonBeside = useScaledWindowSize().width >= MIN_WIDTH_FOR_SIDE_BUTTON;
  return (
    <View>
      <ListRow action={isButtonBeside && button} {...props} />
      {!isButtonBeside && button && <View style={styles.buttonBelow}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  buttonBelow: {
    alignItems: 'flex-start',
    marginTop: -10,
    marginBottom: 6,
    marginLeft: ROW_TILE_SIZE + ROW_GAP,
  },
});
