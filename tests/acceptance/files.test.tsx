import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { createGpx } from '../support/gpsFiles';
import { addPoint } from '../support/records';
import { launchApp, openTab, pressButton, renderApp, runAndSettle } from '../support/renderApp';

const GPX = createGpx(`<wpt lat="45" lon="-110"><name>Oak</name><sym>Tree Stand</sym></wpt>
  <wpt lat="45.01" lon="-110"><name>Truck</name></wpt>
  <wpt lat="450" lon="-110"><name>Typo</name></wpt>`);

async function chooseFile(phone: TestPhone, text: string | null) {
  phone.services.documents.setPickedFile(
    text === null ? null : { name: 'spots.gpx', bytes: strToU8(text) },
  );
  await pressButton('Tools');
  await pressButton('Import a file');
  await pressButton('Choose a file');
}

async function importFile(phone: TestPhone) {
  await chooseFile(phone, GPX);
  await pressButton('Import 2 items');
  await screen.findByRole('button', { name: 'Tools' });
}

test('offline, a free user imports a file and finds its points listed', async () => {
  await importFile(await launchApp({ state: { isOnline: false } }));
  await openTab('Points');
  expect(await screen.findByText('Oak')).toBeOnTheScreen();
});

test('the review shows each item with its category', async () => {
  await chooseFile(await launchApp(), GPX);
  expect(await screen.findByText('Point · Stand')).toBeOnTheScreen();
});

test('the review names what is skipped and why', async () => {
  await chooseFile(await launchApp(), GPX);
  expect(await screen.findByText('Impossible coordinates')).toBeOnTheScreen();
  expect(screen.getByText('Typo')).toBeOnTheScreen();
});

test('a file that was imported before offers nothing to import', async () => {
  const phone = await launchApp();
  await importFile(phone);
  await chooseFile(phone, GPX);
  expect(await screen.findByText('Already on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a truncated file gets a message that names the cause', async () => {
  await chooseFile(await launchApp(), GPX.slice(0, -20));
  expect(await screen.findByText(/cut off before its end.*Nothing was changed/)).toBeOnTheScreen();
});

test('cancelling the picker leaves the introduction', async () => {
  await chooseFile(await launchApp(), null);
  expect(screen.getByText('Bring your spots')).toBeOnTheScreen();
});

test('"Open with" leads to the review', async () => {
  const { services } = await launchApp();
  const url = services.documents.addFile({ name: 'Elk camp.gpx', bytes: strToU8(GPX) });
  await runAndSettle(() => services.links.emitIncomingUrl(url));
  expect(await screen.findByText('Elk camp.gpx')).toBeOnTheScreen();
});

test('an "Open with" file that cannot be opened gets a message', async () => {
  const { services } = await launchApp();
  await runAndSettle(() => services.links.emitIncomingUrl('content://gone/1'));
  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('a point’s card exports that point alone', async () => {
  const phone = await createTestPhone();
  const { id } = addPoint(phone, { name: 'Oak' });
  addPoint(phone, { name: 'Secret' });
  await renderApp(phone);
  phone.mapRenderer.getMap().pressFeature('points', { id });
  await pressButton('Export as GPX');
  const [file] = phone.services.documents.getSharedFiles();
  expect(strFromU8(file!.bytes).match(/<name>.*?<\/name>/g)).toEqual(['<name>Oak</name>']);
});

test('Settings exports everything', async () => {
  const phone = await launchApp();
  await importFile(phone);
  await openTab('Settings');
  await pressButton(/^Export everything/);
  await pressButton('Share GPX');
  const [file] = phone.services.documents.getSharedFiles();
  expect(strFromU8(file!.bytes).match(/<wpt /g)).toHaveLength(2);
});
