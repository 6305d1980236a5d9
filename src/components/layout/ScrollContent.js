import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../constants/theme';

/** Room between the focused field and the keyboard, for a Footer and the field's error. */
const KEYBOARD_OFFSET = 116;

/** Keeps its focused field above the keyboard. As a List's `renderScrollComponent`, it does so there. */
export function FieldScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

/** The scrolling body of a screen, with gutters. `bottomInset` clears the tab bar on a tab root. */
export function ScrollContent({ bottomInset, contentStyle, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FieldScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: (bottomInset ?? bottom) + 24 },
        contentStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: GUTTER, paddingTop: 4 },
});
