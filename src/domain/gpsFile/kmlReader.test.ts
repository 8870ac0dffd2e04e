import { createKml, readContent, readRecords } from '../../../tests/support/gpsFiles';

const POINT = '<Point><coordinates>-110,45,0</coordinates></Point>';

const createRing = (size: number, offset = 0) => {
  const [low, high] = [offset, offset + size];
  const tuples = `${low},${low} ${high},${low} ${high},${high} ${low},${high} ${low},${low}`;
  return `<LinearRing><coordinates>${tuples}</coordinates></LinearRing>`;
};

const createPlacemarkKml = (children: string) => createKml(`<Placemark>${children}</Placemark>`);

test('a placemark in nested folders is read in longitude, latitude order', async () => {
  const kml = createKml(`<Folder><Folder><Placemark>${POINT}</Placemark></Folder></Folder>`);
  expect(await readRecords(kml, 'point')).toMatchObject([{ lat: 45, lon: -110, elevationM: null }]);
});

test('spaces around the commas of a tuple are accepted', async () => {
  const kml = createPlacemarkKml(
    '<LineString><coordinates> -110, 45, 9\n\t-110 ,45.0009 </coordinates></LineString>',
  );
  expect((await readRecords(kml, 'track'))[0]!.distanceM).toBeCloseTo(100.1, 1);
});

test('the tracks of a gx:MultiTrack are segments with their times', async () => {
  const track =
    '<gx:Track><when>2025-10-01T06:00:00Z</when><gx:coord>-110 45 7</gx:coord></gx:Track>';
  const kml = createPlacemarkKml(`<gx:MultiTrack>${track}${track}</gx:MultiTrack>`);
  const timeMs = Date.UTC(2025, 9, 1, 6);
  expect((await readRecords(kml, 'track'))[0]!.samples).toMatchObject([
    { segmentIndex: 0, timeMs, elevationM: 7 },
    { segmentIndex: 1, timeMs, elevationM: 7 },
  ]);
});

test('the polygons of a placemark are one area, with their holes', async () => {
  const kml = createPlacemarkKml(`<MultiGeometry>
    <Polygon>
      <innerBoundaryIs>${createRing(0.01, 0.005)}</innerBoundaryIs>
      <outerBoundaryIs>${createRing(0.02)}</outerBoundaryIs>
    </Polygon>
    <Polygon><outerBoundaryIs>${createRing(0.01, 1)}</outerBoundaryIs></Polygon>
  </MultiGeometry>`);
  expect(await readRecords(kml, 'area')).toMatchObject([
    { rings: [{ isHole: false }, { isHole: true }, { isHole: false }] },
  ]);
});

test('an HTML description becomes plain text', async () => {
  const kml = createPlacemarkKml(
    `<name>A</name><description><![CDATA[<b>Gate</b>&nbsp;code<br/>shots < 40 yd]]></description>${POINT}`,
  );
  expect((await readRecords(kml, 'point'))[0]!.notes).toBe('Gate\u00a0code\nshots < 40 yd');
});

test('the icon and notes of onX come from ExtendedData', async () => {
  const data =
    '<Data name="icon"><value>Camp</value></Data><Data name="notes"><value>Dry</value></Data>';
  const kml = createPlacemarkKml(`<ExtendedData>${data}</ExtendedData>${POINT}`);
  expect(await readRecords(kml, 'point')).toMatchObject([{ category: 'camp', notes: 'Dry' }]);
});

test('the category follows a StyleMap to the file name of its icon', async () => {
  const kml = createKml(`
    <Placemark><styleUrl>#map</styleUrl>${POINT}</Placemark>
    <StyleMap id="map"><Pair><key>normal</key><styleUrl>#lot</styleUrl></Pair></StyleMap>
    <Style id="lot"><IconStyle><Icon><href>shapes/parking_lot.png</href></Icon></IconStyle></Style>`);
  expect(await readRecords(kml, 'point')).toMatchObject([{ category: 'parking' }]);
});

test('overlays, web links and placemarks without geometry are reported as skipped', async () => {
  const kml = createKml(`
    <GroundOverlay><name>Plat</name></GroundOverlay>
    <NetworkLink><name>Live</name><Link><href>https://example.com/a.kml</href></Link></NetworkLink>
    <Placemark><name>Legend</name></Placemark>`);
  expect((await readContent(kml)).skippedFeatures).toEqual([
    { name: 'Plat', reason: 'overlay' },
    { name: 'Live', reason: 'networkLink' },
    { name: 'Legend', reason: 'noCoordinates' },
  ]);
});
