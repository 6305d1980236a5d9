import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

function shrinkAroundField({ fieldTop, fieldHeight, visibleHeight }) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 300, fieldHeight),
  });
  render(<SheetScrollView testID="body" />);
  fireEvent(screen.getByTestId('body'), 'layout', {
    nativeEvent: { layout: { height: visibleHeight } },
  });
}

afterEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
});

test('on iOS a field that the keyboard pushes out of view is scrolled back in', () => {
  shrinkAroundField({ fieldTop: 300, fieldHeight: 48, visibleHeight: 200 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 156, animated: false });
});

test('a field that stays in view causes no scrolling', () => {
  shrinkAroundField({ fieldTop: 20, fieldHeight: 48, visibleHeight: 200 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
