import { act, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { startConnectedServices } from '../../../dev/testing/library';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../dev/testing/screenActions';

let fakeApi;
let services;

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  await createPart(services.database, { partNumber: 'NE555P' });
  await renderApp({ services });
  await pressButton(/^NE555P/);
});

test('publishing again after a lost reply leaves one record', async () => {
  fakeApi.failRequest({}, { isApplied: true });
  await pressButton('Publish to cloud');
  await pressButton('I accept');
  await pressButton('Publish');

  await pressButton('Try again');

  await screen.findByText(/^Published/);
  expect(fakeApi.listParts()).toHaveLength(1);
});

test('offline, Publish to cloud is disabled with a note', async () => {
  await act(() => services.networkStatus.setOnline(false));

  expect(await findButton('Publish to cloud, Needs connection')).toBeDisabled();
});

test('the sheet offers no way out while the part is being published', async () => {
  const request = fakeApi.holdRequest({});
  await pressButton('Publish to cloud');
  await pressButton('I accept');
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Cancel', disabled: true });

  await pressButton('Close');

  expect(screen.getByText('Publish this part?')).toBeOnTheScreen();
  request.release();
  await screen.findByText(/^Published/);
});
