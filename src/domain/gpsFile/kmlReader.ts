import type { Checkpoint } from './checkpoint';
import { convertHtmlToText, unwrapOnxNotes } from './cleanDescription';
import type { FileFeature, FileFeatures, SkippedFeature } from './fileFeature';
import { readShapes } from './kmlGeometry';
import {
  findChild,
  findChildren,
  findDescendants,
  getAttribute,
  getChildText,
  type XmlElement,
} from './xmlElement';

type StylesByUrl = Map<string, XmlElement>;

/** The file name of the icon, through a shared Style or the first pair of a StyleMap. */
function getIconName(placemark: XmlElement, styles: StylesByUrl): string {
  const sharedStyle = styles.get(getChildText(placemark, 'styleurl'));
  const mappedStyle = styles.get(getChildText(findChild(sharedStyle, 'pair'), 'styleurl'));
  const [href] = [findChild(placemark, 'style'), sharedStyle, mappedStyle].flatMap(style =>
    findDescendants(findChild(style, 'iconstyle'), ['href']),
  );
  return href?.text.trim().split('?')[0]?.split('/').at(-1) ?? '';
}

function getDataValue(placemark: XmlElement, name: string): string {
  const data = findChildren(findChild(placemark, 'extendeddata'), 'data').find(
    element => getAttribute(element, 'name').toLowerCase() === name,
  );
  return getChildText(data, 'value');
}

function readProperties(
  placemark: XmlElement,
  styles: StylesByUrl,
): Omit<FileFeature, 'kind' | 'segments'> {
  const description = convertHtmlToText(getChildText(placemark, 'description'));
  return {
    name: getChildText(placemark, 'name'),
    description: unwrapOnxNotes(getDataValue(placemark, 'notes') || description),
    symbols: [getDataValue(placemark, 'icon'), getIconName(placemark, styles)],
  };
}

function listUnsupportedFeatures(document: XmlElement): SkippedFeature[] {
  const overlays = findDescendants(document, ['groundoverlay', 'screenoverlay', 'photooverlay']);
  // A link without a scheme names another entry of the KMZ, which is read anyway.
  const remoteLinks = findDescendants(document, ['networklink']).filter(link =>
    findDescendants(link, ['href']).some(href => href.text.includes('://')),
  );
  return [...overlays, ...remoteLinks].map(element => ({
    name: getChildText(element, 'name'),
    reason: element.name === 'networklink' ? 'networkLink' : 'overlay',
  }));
}

export async function readKmlFeatures(
  document: XmlElement,
  checkpoint: Checkpoint,
): Promise<FileFeatures> {
  const elements = findDescendants(document, ['placemark', 'style', 'stylemap']);
  const placemarks = elements.filter(element => element.name === 'placemark');
  const styles: StylesByUrl = new Map(
    elements
      .filter(element => element.name !== 'placemark')
      .map(style => [`#${getAttribute(style, 'id')}`, style]),
  );

  const features: FileFeature[] = [];
  const skippedFeatures = listUnsupportedFeatures(document);
  for (const [index, placemark] of placemarks.entries()) {
    const properties = readProperties(placemark, styles);
    const shapes = await readShapes(placemark, () => checkpoint(index / placemarks.length));
    shapes.forEach(shape => features.push({ ...properties, ...shape }));
    if (shapes.length === 0) {
      skippedFeatures.push({ name: properties.name, reason: 'noCoordinates' });
    }
  }
  return { features, skippedFeatures };
}
