import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { startConnectedServices } from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, findButton, openTab, pressButton } from '../../../dev/testing/screenActions';

let fakeApi;
let services;

const typeSearch = (text) => fillField('Search projects or parts', text);

function setOnline(isOnline) {
  fakeApi.setOutage(!isOnline);
  return act(() => services.networkStatus.setOnline(isOnline));
}

async function openLibrary() {
  await renderApp({ services });
  await openTab('Library');
}

async function cachePageAndCloseApp() {
  await openLibrary();
  await findButton(/^Binary clock/);
  screen.unmount();
}

function seedNumberedProjects(count) {
  for (let number = 1; number <= count; number += 1) {
    fakeApi.seedProject({ title: `Project ${number}` });
  }
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  fakeApi.seedProject({
    title: 'Binary clock',
    steps: [{ order: 0, text: 'Solder' }],
    parts: [
      { partNumber: 'NE555P', qty: 2 },
      { partNumber: 'WP7113ID', qty: 6 },
    ],
  });
});

test.each([
  [5, 'You have 1 of 2'],
  [6, 'You have every part'],
])('with %i of 6 LEDs in stock the card says "%s"', async (quantity, expectedText) => {
  await createPart(services.database, { partNumber: 'NE555P', stock: { A1: 2 } });
  await createPart(services.database, { partNumber: 'WP7113ID', stock: { A1: quantity } });

  await openLibrary();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an empty library invites the first share', async () => {
  fakeApi.deleteRecord(fakeApi.listProjects()[0].cloudId);

  await openLibrary();

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await openLibrary();

  await typeSearch('theremin');

  expect(await screen.findByText('No projects match')).toBeOnTheScreen();
});

test('a slow reply to an old search does not replace a newer one', async () => {
  const oldSearch = fakeApi.holdRequest({ query: { q: 'clock' } }, { isApplied: true });
  await openLibrary();
  await findButton(/^Binary clock/);
  await typeSearch('clock');
  await waitFor(() => expect(fakeApi.listRequests().at(-1).query.q).toBe('clock'));
  fakeApi.seedProject({ title: 'Drum machine' });
  await typeSearch('drum');
  await findButton(/^Drum machine/);

  await act(async () => oldSearch.release());

  expect(screen.queryByText('Binary clock')).toBeNull();
});

test('a page boundary that shifts shows no card twice', async () => {
  seedNumberedProjects(20);
  const secondPage = fakeApi.holdRequest({ query: { page: 2 } });
  await openLibrary();
  await waitFor(() => expect(fakeApi.listRequests().at(-1).query.page).toBe('2'));
  fakeApi.seedProject({ title: 'Published between the pages' });

  secondPage.release();

  await screen.findByText('Binary clock');
  expect(screen.getAllByText('Project 1')).toHaveLength(1);
});

test('a failed second page keeps the first and can be tried again', async () => {
  seedNumberedProjects(20);
  fakeApi.failRequest({ query: { page: 2 } });
  await openLibrary();

  await pressButton('Try again');

  expect(await screen.findByText("That's everything")).toBeOnTheScreen();
});

test('pulling down shows a newly shared project', async () => {
  await openLibrary();
  await findButton(/^Binary clock/);
  fakeApi.seedProject({ title: 'Drum machine' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findButton(/^Drum machine/)).toBeOnTheScreen();
});

test('after a restart the cached page shows before the server answers', async () => {
  await cachePageAndCloseApp();
  fakeApi.holdRequest({});

  await openLibrary();

  expect(await findButton(/^Binary clock/)).toBeOnTheScreen();
});

test('after an offline restart the cached page shows under a banner', async () => {
  await cachePageAndCloseApp();
  await setOnline(false);

  await openLibrary();

  await findButton(/^Binary clock/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('an offline search looks through the cached page', async () => {
  fakeApi.seedProject({ title: 'Drum machine' });
  await cachePageAndCloseApp();
  await setOnline(false);
  await openLibrary();
  await findButton(/^Drum machine/);

  await typeSearch('555');

  await waitForElementToBeRemoved(() => screen.queryByText('Drum machine'));
  expect(screen.getByText('Binary clock')).toBeOnTheScreen();
});

test('the list loads by itself when the phone is back online', async () => {
  await setOnline(false);
  await openLibrary();
  await screen.findByText("You're offline");

  await setOnline(true);

  expect(await findButton(/^Binary clock/)).toBeOnTheScreen();
});

test('the banner of an unreachable server goes by itself when the server is back', async () => {
  await cachePageAndCloseApp();
  fakeApi.setOutage(true);
  await openLibrary();
  await screen.findByText("Can't reach the library");

  fakeApi.setOutage(false);

  await waitForElementToBeRemoved(() => screen.queryByText("Can't reach the library"));
  expect(screen.getByText("That's everything")).toBeOnTheScreen();
});

test('a malformed response with nothing cached shows an error that can be retried', async () => {
  fakeApi.corruptResponse({});
  await openLibrary();

  await pressButton('Try again');

  expect(await findButton(/^Binary clock/)).toBeOnTheScreen();
});

test('a damaged cache is ignored', async () => {
  await services.keyValueStorage.setItem('libraryFirstPage', '{"page":{"items":[1]}}');
  await setOnline(false);

  await openLibrary();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('parts open while a library request never answers', async () => {
  await createPart(services.database, { partNumber: 'NE555P', stock: { A1: 2 } });
  fakeApi.holdRequest({});
  await openLibrary();

  await openTab('Parts');
  await pressButton(/^NE555P/);

  expect(await screen.findByLabelText('Quantity in A1')).toBeOnTheScreen();
});
