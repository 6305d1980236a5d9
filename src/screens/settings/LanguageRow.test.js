import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { createFakeLocale } from '../../../dev/testing/fakeLocale';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
  returnToForeground,
} from '../../../dev/testing/screenActions';

function renderAppOnPhone(languageTag) {
  return renderApp({ services: createTestServices({ locale: createFakeLocale(languageTag) }) });
}

async function chooseLanguage(languageName) {
  await openTab('Settings');
  await pressButton(/^Language/);
  await pressRadio(languageName);
}

async function changePhoneLanguage(services, languageTag) {
  Object.assign(services.locale, createFakeLocale(languageTag));
  await returnToForeground();
}

test("the app starts in the phone's language", async () => {
  await renderAppOnPhone('fr-CA');

  expect(await screen.findByText('Aucune pièce')).toBeOnTheScreen();
});

test('choosing a language translates the app at once', async () => {
  await renderAppOnPhone('en-US');

  await chooseLanguage('Deutsch');

  expect(await screen.findByRole('tab', { name: 'Teile' })).toBeOnTheScreen();
});

test("the app follows a change of the phone's language in the background", async () => {
  const { services } = await renderAppOnPhone('en-US');

  await changePhoneLanguage(services, 'de-DE');

  expect(await screen.findByRole('tab', { name: 'Teile' })).toBeOnTheScreen();
});

test("a chosen language overrides a change of the phone's language", async () => {
  const { services } = await renderAppOnPhone('en-US');
  await chooseLanguage('Français');

  await changePhoneLanguage(services, 'de-DE');

  expect(screen.getByRole('tab', { name: 'Pièces' })).toBeOnTheScreen();
});
