import {
  createGpx,
  IMPORT_TIME_MS,
  readContent,
  readRecords,
} from '../../../tests/support/gpsFiles';

const readPoint = async (children: string) =>
  (await readRecords(createGpx(`<wpt lat="45" lon="-110">${children}</wpt>`), 'point'))[0]!;

const formatVertices = (name: string, lats: number[]) =>
  lats.map(lat => `<${name} lat="${lat}" lon="-110"/>`).join('');

describe('waypoints', () => {
  test('a waypoint keeps its name, notes, elevation, time and symbol', async () => {
    const point = await readPoint(
      '<ele>2100.5</ele><time>2025-10-01T06:00:00Z</time><name>Oak</name><desc>Ladder</desc><sym>Tree Stand</sym>',
    );
    expect(point).toMatchObject({
      lat: 45,
      lon: -110,
      name: 'Oak',
      notes: 'Ladder',
      elevationM: 2100.5,
      category: 'stand',
      createdAt: Date.UTC(2025, 9, 1, 6),
    });
  });

  test('attributes may have whitespace around the equals sign', async () => {
    const waypoint = `<wpt lat = "45" lon\n=\t'-110'><name>a = "b"</name></wpt>`;
    const points = await readRecords(createGpx(waypoint.repeat(3000)), 'point');
    expect(points).toMatchObject(Array(3000).fill({ lat: 45, lon: -110, name: 'a = "b"' }));
  });

  test('a waypoint without a time is created at the time of the import', async () => {
    expect((await readPoint('')).createdAt).toBe(IMPORT_TIME_MS);
  });

  test.each(['2025-10-01T06:00:00', '2025-10-01 06:00:00.0', '2025-09-30T23:00:00-07:00'])(
    'the time %s is 06:00 UTC',
    async time => {
      expect((await readPoint(`<time>${time}</time>`)).createdAt).toBe(Date.UTC(2025, 9, 1, 6));
    },
  );

  test('entities, CDATA and references above U+FFFF are decoded once', async () => {
    const point = await readPoint('<name>&amp;lt; <![CDATA[&amp;]]> &#x1F98C;</name>');
    expect(point.name).toBe('&lt; &amp; 🦌');
  });

  test('an onX waypoint takes its category from the icon and only the notes from desc', async () => {
    const point = await readPoint(
      '<name>A</name><desc>name=A\nnotes=name=A\nnotes=Fill Friday\ntype=corn\nBring a bag\nid=1\nicon=Food Source\nid=2\nicon=Food Source</desc><extensions><onx:icon>Food Source</onx:icon></extensions>',
    );
    expect(point).toMatchObject({
      category: 'feeder',
      notes: 'Fill Friday\ntype=corn\nBring a bag',
    });
  });

  test('a comment that repeats the description appears once', async () => {
    const point = await readPoint('<name>A</name><cmt>Rub line</cmt><desc>Rub line</desc>');
    expect(point.notes).toBe('Rub line');
  });

  test('a decimal comma is read', async () => {
    const [point] = await readRecords(createGpx('<wpt lat="45,5" lon="-110,25"/>'), 'point');
    expect(point).toMatchObject({ lat: 45.5, lon: -110.25 });
  });

  test.each(['lat="91" lon="0"', 'lat="" lon=""', 'lat="45"', 'lat="north" lon="1"'])(
    'a waypoint with %s is skipped with its reason',
    async attributes => {
      expect(await readContent(createGpx(`<wpt ${attributes}><name>Bad</name></wpt>`))).toEqual({
        items: [],
        skippedFeatures: [{ name: 'Bad', reason: 'invalidCoordinates' }],
      });
    },
  );
});

describe('tracks', () => {
  test('GPX 1.0 with two 100 m segments 1 km apart has 2 segments and 200 m', async () => {
    const segments = [
      [45, 45.0009],
      [45.0099, 45.0108],
    ].map(lats => `<trkseg>${formatVertices('trkpt', lats)}</trkseg>`);
    const [track] = await readRecords(
      `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0"><trk>${segments.join('')}</trk></gpx>`,
      'track',
    );
    expect(track!.samples.map(sample => sample.segmentIndex)).toEqual([0, 0, 1, 1]);
    expect(Math.round(track!.distanceM)).toBe(200);
  });

  test('a track without points is skipped', async () => {
    const { skippedFeatures } = await readContent(
      createGpx('<trk><name>Log</name><trkseg/></trk>'),
    );
    expect(skippedFeatures).toEqual([{ name: 'Log', reason: 'noCoordinates' }]);
  });

  test('an impossible vertex is left out of its track and reported', async () => {
    const content = await readContent(
      createGpx(`<trk><trkseg>${formatVertices('trkpt', [45, 450, 45.0009])}</trkseg></trk>`),
    );
    expect(content).toMatchObject({
      items: [{ record: { sampleCount: 2 } }],
      skippedFeatures: [{ reason: 'invalidVertices' }],
    });
  });
});

describe('routes and areas', () => {
  test('each vertex of a short route is a waypoint', async () => {
    const gpx = createGpx(`<rte>${formatVertices('rtept', [45, 45.1, 45.2])}</rte>`);
    const [route] = await readRecords(gpx, 'route');
    expect(route!.waypoints.map(waypoint => waypoint.geometryIndex)).toEqual([0, 1, 2]);
  });

  test('the waypoints of a dense route are its ends and its named vertices', async () => {
    const run = formatVertices('rtept', Array(20).fill(45));
    const gpx = createGpx(
      `<rte>${run}<rtept lat="46" lon="-110"><name>Gate</name></rtept>${run}</rte>`,
    );
    const [route] = await readRecords(gpx, 'route');
    expect(route!.waypoints.map(waypoint => [waypoint.geometryIndex, waypoint.name])).toEqual([
      [0, null],
      [20, 'Gate'],
      [40, null],
    ]);
  });

  test('generated names on hundreds of vertices make no waypoints', async () => {
    const vertices = '<rtept lat="45" lon="-110"><name>RPT</name></rtept>'.repeat(200);
    const [route] = await readRecords(createGpx(`<rte>${vertices}</rte>`), 'route');
    expect(route!.waypoints).toHaveLength(2);
  });

  test('a route with one vertex is skipped', async () => {
    const content = await readContent(createGpx(`<rte>${formatVertices('rtept', [45])}</rte>`));
    expect(content).toMatchObject({ items: [], skippedFeatures: [{ reason: 'tooFewVertices' }] });
  });

  test('a route of type Area is an area without its closing vertex', async () => {
    const vertices = `${formatVertices('rtept', [45, 45.1])}<rtept lat="45" lon="-109.9"/>${formatVertices('rtept', [45])}`;
    const [area] = await readRecords(createGpx(`<rte><type>Area</type>${vertices}</rte>`), 'area');
    expect(area!.rings[0]!.vertices).toHaveLength(3);
  });
});

describe('names', () => {
  test('a name over 60 characters is shortened and kept whole in the notes', async () => {
    const name = 'Long '.repeat(20).trim();
    const point = await readPoint(`<name>${name}</name><desc>Note</desc>`);
    expect(point).toMatchObject({ name: `${name.slice(0, 59)}…`, notes: `${name}\n\nNote` });
  });

  test('shortening does not split a surrogate pair', async () => {
    const point = await readPoint(`<name>${'a'.repeat(58)}🦌🦌</name>`);
    expect(point.name).toBe(`${'a'.repeat(58)}…`);
  });

  test('a missing name is the first line of the description', async () => {
    expect((await readPoint('<desc>Big scrape\nFresh</desc>')).name).toBe('Big scrape');
  });

  test('an item with no text gets a numbered name', async () => {
    const points = await readRecords(createGpx(formatVertices('wpt', [45, 46])), 'point');
    expect(points.map(point => point.name)).toEqual(['point 1', 'point 2']);
  });
});

describe('ids', () => {
  const readIds = async (body: string) =>
    (await readContent(createGpx(body))).items.map(item => item.record.id);

  test('an item has the same id whatever else the file holds', async () => {
    const [id] = await readIds(formatVertices('wpt', [45]));
    expect(await readIds(formatVertices('wpt', [44, 45]))).toEqual([expect.any(String), id]);
  });

  test('identical items of one file have different ids', async () => {
    expect(new Set(await readIds(formatVertices('wpt', [45, 45]))).size).toBe(2);
  });

  test('routes that differ only in a middle vertex have different ids', async () => {
    const [first, second] = [45.1, 45.2].map(
      lat => `<rte>${formatVertices('rtept', [45, lat, 46])}</rte>`,
    );
    expect(await readIds(first!)).not.toEqual(await readIds(second!));
  });
});
