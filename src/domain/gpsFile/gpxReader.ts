import type { ItemKind } from '../item';
import { unwrapOnxNotes } from './cleanDescription';
import {
  createVertex,
  type FileFeature,
  type FileSegment,
  type FileVertex,
  parseDecimal,
  parseTimeMs,
} from './fileFeature';
import { findChild, getAttribute, getChildText, type XmlElement } from './xmlElement';

function findExtension(element: XmlElement): XmlElement | undefined {
  return findChild(findChild(element, 'extensions'), 'ridgetine');
}

function readVertex(element: XmlElement): FileVertex | null {
  const vertex = createVertex(element.attributes.lat, element.attributes.lon);
  if (vertex) {
    vertex.elevationM = parseDecimal(getChildText(element, 'ele'));
    vertex.timeMs = parseTimeMs(getChildText(element, 'time'));
    vertex.accuracyM = parseDecimal(findExtension(element)?.attributes.accuracyM);
    vertex.name = getChildText(element, 'name');
  }
  return vertex;
}

function getKind(element: XmlElement): ItemKind {
  if (element.name === 'wpt') {
    return 'point';
  }
  if (getChildText(element, 'type').toLowerCase() === 'area') {
    return 'area';
  }
  return element.name === 'rte' ? 'route' : 'track';
}

function readFeature(element: XmlElement, segments: FileSegment[]): FileFeature {
  const name = getChildText(element, 'name');
  const extension = findExtension(element);
  const description = getChildText(element, 'desc');
  // Garmin devices write the user's note to both elements, and some apps repeat the name there.
  const foreignNotes = new Set([unwrapOnxNotes(description), getChildText(element, 'cmt')]);
  return {
    kind: getKind(element),
    name,
    description: extension
      ? description
      : [...foreignNotes].filter(text => text && text !== name).join('\n'),
    symbols: [
      getChildText(findChild(element, 'extensions'), 'icon'),
      getChildText(element, 'sym'),
      getChildText(element, 'type'),
    ],
    segments,
    extension,
  };
}

/**
 * Returns an `XmlVisitor.consumeElement` that appends to `features`. It converts each vertex when
 * its element closes, so that a long track is never held as an element tree.
 */
export function createGpxConsumer(
  features: FileFeature[],
): (element: XmlElement, parent: XmlElement) => boolean {
  let segments: FileSegment[] = [];
  let vertices: FileSegment['vertices'] = [];

  function endSegment(isHole: boolean): void {
    segments.push({ vertices, isHole });
    vertices = [];
  }

  return (element, parent) => {
    switch (element.name) {
      case 'trkpt':
      case 'rtept':
        if (parent.name === 'trkseg' || parent.name === 'trk' || parent.name === 'rte') {
          vertices.push(readVertex(element));
        }
        return true;
      case 'trkseg':
        endSegment(getAttribute(findExtension(element), 'hole') === 'true');
        return true;
      case 'wpt':
      case 'rte':
      case 'trk':
        if (parent.name === 'gpx') {
          if (element.name === 'wpt') {
            vertices = [readVertex(element)];
          }
          endSegment(false);
          features.push(readFeature(element, segments));
          segments = [];
        }
        return true;
      default:
        return false;
    }
  };
}
