import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { createFakeLocale } from '../../../dev/testing/fakeLocale';
import { renderApp } from '../../../dev/testing/renderApp';

function renderAppOnPhone(languageTag) {
  return renderApp({ services: createTestServices({ locale: createFakeLocale(languageTag) }) });
}

async function chooseLanguage(user, languageName) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: /^Language/ }));
  await user.press(await screen.findByRole('radio', { name: languageName }));
}

async function changePhoneLanguage(services, languageTag) {
  Object.assign(services.locale, createFakeLocale(languageTag));
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

test("the app starts in the phone's language", async () => {
  await renderAppOnPhone('fr-CA');

  expect(await screen.findByText('Aucune pièce')).toBeOnTheScreen();
});

test('choosing a language translates the app at once', async () => {
  const { user } = await renderAppOnPhone('en-US');

  await chooseLanguage(user, 'Deutsch');

  expect(await screen.findByRole('tab', { name: 'Teile' })).toBeOnTheScreen();
});

test("the app follows a change of the phone's language in the background", async () => {
  const { services } = await renderAppOnPhone('en-US');

  await changePhoneLanguage(services, 'de-DE');

  expect(await screen.findByRole('tab', { name: 'Teile' })).toBeOnTheScreen();
});

test("a chosen language overrides a change of the phone's language", async () => {
  const { services, user } = await renderAppOnPhone('en-US');
  await chooseLanguage(user, 'Français');

  await changePhoneLanguage(services, 'de-DE');

  expect(screen.getByRole('tab', { name: 'Pièces' })).toBeOnTheScreen();
});
