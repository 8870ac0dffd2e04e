import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createGpx, createKml, readContent, readRecords } from '../../../tests/support/gpsFiles';
import { nameSchema } from '../name';
import { GpsFileError } from './GpsFileError';
import { readGpsFile } from './readGpsFile';

const MEGABYTE = 1024 * 1024;

const GPX =
  createGpx(`<wpt lat="45" lon="-110"><name>Cañón</name><desc>One\nTwo</desc><sym>Blind</sym></wpt>
<rte><extensions><rt:ridgetine id="a"><rt:waypoint lat="1" lon="1" index="0"/></rt:ridgetine></extensions>
<rtept lat="1" lon="1"/><rtept lat="2" lon="1"/></rte>
<rte><type>Area</type><rtept lat="1" lon="1"/><rtept lat="2" lon="1"/><rtept lat="2" lon="2"/></rte>
<trk><trkseg><trkpt lat="1" lon="1"><time>2025-10-01T06:00:00Z</time></trkpt></trkseg></trk>`);

const KML =
  createKml(`<Placemark><name>Tank</name><Point><coordinates>-110,45</coordinates></Point></Placemark>
<Placemark><LineString><coordinates>1,1,5 2,2,6</coordinates></LineString></Placemark>
<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>1,1 2,1 2,2 1,1</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`);

const KMZ = zipSync({ 'doc.kml': strToU8(KML) });

test.each([
  ['CRLF line ends', GPX.replaceAll('\n', '\r\n')],
  ['CR line ends', GPX.replaceAll('\n', '\r')],
  ['a BOM', `\ufeff${GPX}`],
  ['leading blank lines', `\n\n${GPX}`],
  ['UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
  ['declared Latin-1', Buffer.from(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-8 declared as UTF-16', GPX.replace('UTF-8', 'utf-16')],
  ['decomposed accents', GPX.normalize('NFD')],
  ['upper-case tags and values', GPX.replace(/<\/?\w+|Blind|Area/g, text => text.toUpperCase())],
  ['prefixed tags', GPX.replace(/<(\/?)(?=\w+[ >])/g, '<$1g:')],
  ['a ZIP around it', zipSync({ 'a/HUNT.GPX': strToU8(GPX), '__MACOSX/._HUNT.GPX': strToU8('x') })],
])('a file with %s reads like the clean one', async (_description, file) => {
  expect(await readContent(file)).toEqual(await readContent(GPX));
});

test('a KMZ reads like its KML, whatever the order of its entries', async () => {
  const kmz = zipSync({ 'icon.png': new Uint8Array(99), 'doc.kml': strToU8(KML) });
  expect(await readContent(kmz)).toEqual(await readContent(KML));
});

test('multibyte text survives every chunk boundary', async () => {
  const notes = '🦌é'.repeat(60_000);
  const gpx = createGpx(`<wpt lat="1" lon="1"><name>A</name><desc>${notes}</desc></wpt>`);
  expect((await readRecords(Buffer.from(gpx), 'point'))[0]!.notes).toBe(notes);
});

test('progress rises in many steps while a large file is read', async () => {
  const gpx = createGpx(
    `<trk>${'<trkpt lat="45.000001" lon="-110.000001"/>'.repeat(30_000)}</trk>`,
  );
  const steps: number[] = [];
  await readGpsFile(strToU8(gpx), { nowMs: 0, formatDefaultName: () => 'A' }, async progress => {
    steps.push(progress);
  });
  expect(new Set(steps).size).toBeGreaterThan(15);
  expect(steps).toEqual([...steps].sort((first, second) => first - second));
});

describe('refusals', () => {
  const createBomb = () => zipSync({ 'doc.kml': new Uint8Array(51 * MEGABYTE) }, { level: 1 });

  test.each([
    ['an empty file', '', 'empty'],
    ['a CSV file', 'name,lat,lon\nA,45,-110', 'unknownFormat'],
    ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x3c), 'unknownFormat'],
    ['a web page', '<!DOCTYPE html><html><br></html>', 'unknownFormat'],
    ['mismatched tags', createGpx('<wpt lat="1" lon="1"></trk>'), 'malformed'],
    ['endless nesting', createKml('<Folder>'.repeat(50_000)), 'malformed'],
    ['Latin-1 declared as UTF-8', Buffer.from(GPX, 'latin1'), 'badEncoding'],
    ['a truncated KMZ', KMZ.subarray(0, KMZ.length - 30), 'damagedArchive'],
    ['a ZIP of photos', zipSync({ 'a.jpg': new Uint8Array(9) }), 'archiveWithoutDocument'],
  ])('%s is refused', async (_description, file, code) => {
    await expect(readContent(file)).rejects.toMatchObject({ code });
  });

  test('a file cut at any byte is refused as truncated', async () => {
    const bytes = strToU8(GPX);
    for (let length = 1; length < bytes.length; length += 1) {
      await expect(readContent(bytes.subarray(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }
  });

  test('a file over 50 MB is refused', async () => {
    const bytes = new Uint8Array(50 * MEGABYTE + 1);
    await expect(readContent(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('an archive over 50 MB unpacked is refused', async () => {
    await expect(readContent(createBomb())).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('an archive that understates its size is refused in its first chunk', async () => {
    const archive = Buffer.from(createBomb());
    const centralHeaderOffset = archive.lastIndexOf('PK\x01\x02');
    archive.writeUInt32LE(1000, centralHeaderOffset + 24);
    const checkpoint = jest.fn(async () => {});
    await expect(
      readGpsFile(archive, { nowMs: 0, formatDefaultName: () => 'A' }, checkpoint),
    ).rejects.toMatchObject({ code: 'damagedArchive' });
    expect(checkpoint).not.toHaveBeenCalled();
  });
});

test('a mutated file yields valid items or a GpsFileError', async () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom('', '-', '9', '1e999', 'NaN', ',', ' ', '"', '&#xD800;', '<trkseg/>', '<wpt/>')
      .map(text => strToU8(text)),
  );
  const edit = fc.record({ offset: fc.nat(), deleteCount: fc.nat(4), insertion });
  const original = fc.constantFrom(strToU8(GPX), strToU8(KML), KMZ);
  let acceptedCount = 0;

  const property = fc.asyncProperty(
    original,
    fc.array(edit, { maxLength: 3 }),
    async (file, edits) => {
      const bytes = [...file];
      edits.forEach(edit =>
        bytes.splice(edit.offset % bytes.length, edit.deleteCount, ...edit.insertion),
      );
      const content = await readContent(Uint8Array.from(bytes)).catch(error => {
        expect(error).toBeInstanceOf(GpsFileError);
      });
      acceptedCount += content ? 1 : 0;
      for (const { record } of content?.items ?? []) {
        expect(nameSchema.isValidSync(record.name)).toBe(true);
        JSON.stringify(record, (key, value) => {
          const limit = key === 'lat' ? 90 : key === 'lon' ? 180 : Number.MAX_VALUE;
          if (typeof value === 'number') {
            expect(Math.abs(value)).toBeLessThanOrEqual(limit);
          }
          return value;
        });
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 2000 });
  expect(acceptedCount).toBeGreaterThan(400);
});
