import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled, as a user would. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Replaces the field's text, and leaves the focus in it. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Replaces the field's text, and then blurs it. */
export async function pasteText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Tells the app that it is in the foreground again. */
export function returnToForeground() {
  return act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}
