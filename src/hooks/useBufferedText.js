import { useState } from 'react';

/**
 * Shows typed text in the same render as the keystroke. In a sheet, the owner's `value` arrives one
 * commit later through the portal, which would reset a native field and move its cursor.
 */
export function useBufferedText(value, onChangeText) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return [text, changeText];
}
