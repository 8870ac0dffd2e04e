import { readFile } from 'node:fs/promises';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';
import { importFile, openTool } from './support/huntSteps';

const KML = `<kml><Document>
  <Placemark><name>Tom &amp; Al &lt;2&gt;</name><Point><coordinates>-111.632,35.285</coordinates></Point></Placemark>
  <Placemark><name>Food plot</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>-111.636,35.28 -111.636,35.283 -111.63,35.28 -111.636,35.28</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
</Document></kml>`;

test('offline, an imported KML is exported and restored on another phone', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await importFile(phone, 'lease.kml', Buffer.from(KML));
  await expect.poll(() => phone.map.getRenderedFeatures('area-fills')).not.toEqual([]);
  await openTool(phone, 'Export everything');
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share GPX');
  const backup = await readFile(await (await download).path());

  const newPhone = await openPhone();
  await newPhone.setOnline(false);
  await importFile(newPhone, 'backup.gpx', backup);
  await newPhone.openTab('Points');

  await expect(newPhone.page.getByRole('button', { name: /^Tom & Al <2>/ })).toBeVisible();
  await expect(newPhone.page.getByRole('button', { name: /^Food plot/ })).toBeVisible();
});

test('offline, an area drawn around the hunter has its acreage and says inside', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await phone.map.moveCamera(DEMO_CENTER, 14);
  await openTool(phone, 'Draw an area');
  await expect(phone.page.getByText(/^Tap the map at each corner/)).toBeVisible();
  await phone.map.waitUntilIdle();
  // The corners of a square with quarter-mile sides.
  for (const bearingDeg of [45, 135, 225, 315]) {
    await phone.map.press(projectCoordinate(DEMO_CENTER, bearingDeg, 284.5));
  }
  await phone.pressButton('Name and save');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Back forty');
  await phone.pressButton('Save');

  await expect(phone.page.getByText(/^You’re\sinside/)).toBeVisible();
  await expect(phone.page.getByText(/^(39|40)\.\d acres$/)).toBeVisible();
});
