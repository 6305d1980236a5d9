import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput } from 'react-native';

const FIELD_MARGIN = 8;

/** The body of a sheet: as tall as its content, until the screen or the keyboard limits it. */
export function SheetScrollView(props) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);

  // When the keyboard shrinks a scroll view, only Android keeps its focused field in view.
  function revealFocusedField({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + FIELD_MARGIN - layout.height;
        if (minOffset > offsetRef.current) {
          scrollRef.current.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }

  function trackOffset({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scroll}
      {...(Platform.OS === 'ios' && { onLayout: revealFocusedField, onScroll: trackOffset })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
});
