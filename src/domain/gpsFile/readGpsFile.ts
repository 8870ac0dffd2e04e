import { type Checkpoint, scaleCheckpoint } from './checkpoint';
import { type ConversionOptions, convertFeatures, type GpsFileContent } from './convertFeatures';
import type { FileFeature, FileFeatures } from './fileFeature';
import { checkFileSize, GpsFileError } from './GpsFileError';
import { createGpxConsumer } from './gpxReader';
import { readKmlFeatures } from './kmlReader';
import { parseXml } from './parseXml';
import { isArchive, unpackArchive } from './unpackArchive';

/** Early KML, and what Google Earth copies to the clipboard, can lack the `kml` element. */
const KML_ROOT_NAMES = ['kml', 'document', 'folder', 'placemark'];

async function readDocument(bytes: Uint8Array, checkpoint: Checkpoint): Promise<FileFeatures> {
  const gpxFeatures: FileFeature[] = [];
  let isGpx = false;
  const visitRoot = (name: string): void => {
    isGpx = name === 'gpx';
    if (!isGpx && !KML_ROOT_NAMES.includes(name)) {
      throw new GpsFileError('unknownFormat', `the root element is <${name}>`);
    }
  };
  const visitor = { visitRoot, consumeElement: createGpxConsumer(gpxFeatures) };
  const document = await parseXml(bytes, visitor, scaleCheckpoint(checkpoint, 0, 0.9));
  return isGpx
    ? { features: gpxFeatures, skippedFeatures: [] }
    : readKmlFeatures(document, scaleCheckpoint(checkpoint, 0.9, 1));
}

/** Reads GPX, KML or KMZ, told apart by content. Rejects with a `GpsFileError` for a bad file. */
export async function readGpsFile(
  bytes: Uint8Array,
  options: ConversionOptions,
  checkpoint: Checkpoint,
): Promise<GpsFileContent> {
  if (bytes.length === 0) {
    throw new GpsFileError('empty', 'the file has 0 bytes');
  }
  checkFileSize(bytes.length);
  const documents = isArchive(bytes)
    ? await unpackArchive(bytes, scaleCheckpoint(checkpoint, 0, 0.1))
    : [bytes];

  const parseCheckpoint = scaleCheckpoint(checkpoint, 0.1, 0.9);
  const results: FileFeatures[] = [];
  for (const [index, document] of documents.entries()) {
    const [start, end] = [index / documents.length, (index + 1) / documents.length];
    results.push(await readDocument(document, scaleCheckpoint(parseCheckpoint, start, end)));
  }
  const features = results.flatMap(result => result.features);
  const skippedFeatures = results.flatMap(result => result.skippedFeatures);
  return convertFeatures(
    { features, skippedFeatures },
    options,
    scaleCheckpoint(checkpoint, 0.9, 1),
  );
}
