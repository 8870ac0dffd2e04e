import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/createTestPhone';
import { createGazetteerStub, createPlace } from '../support/gazetteerStub';
import { addPoint, ORIGIN } from '../support/records';
import { fillField, pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { addRoute } from '../support/routeRecords';
import { downloadRegion } from '../support/tileProvider';

const MILL_CREEK = createPlace('Mill Creek');

async function openSearch({ hasFix = true } = {}) {
  const server = createGazetteerStub([MILL_CREEK]);
  const phone = await createTestPhone({ isSubscriber: true, transport: server.transport });
  await downloadRegion(phone);
  if (hasFix) {
    phone.emitFix({ lat: ORIGIN.lat + 0.0012, lon: ORIGIN.lon });
  }
  await renderApp(phone);
  await pressButton('Search the map');
  async function typeText(text: string, pauseMs = 300) {
    await fillField('Place, point or coordinates', text);
    await runAndSettle(() => phone.clock.advanceTime(pauseMs));
  }
  function answerSearch(index: number, ...places: (typeof MILL_CREEK)[]) {
    return runAndSettle(() => server.searches[index]!.answer(places));
  }
  return { phone, server, typeText, answerSearch };
}

test('a result shows its kind, county, state and distance', async () => {
  const { typeText, answerSearch } = await openSearch();

  await typeText('mill');
  expect(screen.getByLabelText('Searching…')).toBeOnTheScreen();
  await answerSearch(0, MILL_CREEK);

  expect(screen.getByRole('button', { name: /Mill Creek/ })).toHaveTextContent(
    /Stream · Park, Montana.*0\.6 mi/,
  );
});

test('a tap centers the map on the place and offers to save it', async () => {
  const { phone, typeText, answerSearch } = await openSearch();
  await typeText('mill');
  await answerSearch(0, MILL_CREEK);

  await pressButton(/Mill Creek/);
  expect(phone.mapRenderer.getMap().camera.center).toEqual({ lat: 45.01, lon: -110 });
  await pressButton('Save point');
  await pressButton('Save');

  expect(phone.stores.points.getState().points).toMatchObject([{ name: 'Mill Creek', lat: 45.01 }]);
});

test('fast typing sends one request, with a coarse position', async () => {
  const { server, typeText } = await openSearch();

  await typeText('mi', 100);
  await typeText('mill');

  expect(server.searches.map(({ query }) => query)).toEqual([
    { q: 'mill', lat: '45', lon: '-110' },
  ]);
});

test('a late answer does not replace a newer one', async () => {
  const { typeText, answerSearch } = await openSearch();
  await typeText('elk');
  await typeText('mill');

  await answerSearch(1, MILL_CREEK);
  await answerSearch(0, createPlace('Elk Gap'));

  expect(screen.getByText('Mill Creek')).toBeOnTheScreen();
  expect(screen.queryByText('Elk Gap')).toBeNull();
});

test('equal names are ordered by the exact position', async () => {
  const { typeText, answerSearch } = await openSearch();
  await typeText('mill');

  await answerSearch(0, createPlace('Mill Creek', { county: 'Far', lat: 45.04 }), MILL_CREEK);

  expect(screen.getAllByText(/^Stream/)[0]).toHaveTextContent(/Park/);
});

test('without GPS, distances are from the map’s center', async () => {
  const { typeText, answerSearch } = await openSearch({ hasFix: false });

  await typeText('mill');
  await answerSearch(0, MILL_CREEK);

  expect(screen.getByText('Places, from the map’s center')).toBeOnTheScreen();
});

test('no match says what to try', async () => {
  const { typeText, answerSearch } = await openSearch();

  await typeText('zzz');
  await answerSearch(0);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('the user’s own points and routes are found before the server answers', async () => {
  const { phone, typeText } = await openSearch();
  await runAndSettle(() => {
    addPoint(phone, { name: 'Bob’s stand' });
    addPoint(phone, { name: 'Truck' });
    addRoute(phone, undefined, { name: 'To Bob’s' });
  });

  await typeText('bobs');

  expect(screen.getByText('Bob’s stand')).toBeOnTheScreen();
  expect(screen.getByText('To Bob’s')).toBeOnTheScreen();
  expect(screen.queryByText('Truck')).toBeNull();
});

test('offline, the names of downloaded charts are found', async () => {
  const { phone, typeText } = await openSearch();
  await runAndSettle(() => phone.services.network.setOnline(false));

  await typeText('mill');

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Mill Creek')).toBeOnTheScreen();
});

test('a slow server gives way to the downloaded names, and can be tried again', async () => {
  const { phone, typeText, answerSearch } = await openSearch();
  await typeText('mill');

  await runAndSettle(() => phone.clock.advanceTime(5000));
  expect(screen.getByText('Mill Creek')).toBeOnTheScreen();
  await pressButton('Try again');
  await runAndSettle(() => phone.clock.advanceTime(300));
  await answerSearch(1, createPlace('Mill Pond'));

  expect(screen.getByText('Mill Pond')).toBeOnTheScreen();
});

test('typed coordinates center the map and never reach the server', async () => {
  const { phone, server, typeText } = await openSearch();

  await typeText('N 45 30');
  await typeText('N 45 30.000 W 110 15.000');
  await pressButton(/45.50000, -110.25000/);

  expect(phone.mapRenderer.getMap().camera.center).toEqual({ lat: 45.5, lon: -110.25 });
  expect(server.searches).toEqual([]);
});

test('ambiguous coordinates offer a choice', async () => {
  const { typeText } = await openSearch();

  await typeText('45.5, 110.25');

  expect(screen.getByText(/no minus sign/)).toBeOnTheScreen();
  expect(screen.getByText('45.50000, -110.25000')).toBeOnTheScreen();
  expect(screen.getByText('45.50000° N, 110.25000° E')).toBeOnTheScreen();
});
