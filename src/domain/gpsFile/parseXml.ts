import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import type { Checkpoint } from './checkpoint';
import { createXmlDecoder } from './createXmlDecoder';
import { GpsFileError } from './GpsFileError';
import type { XmlElement } from './xmlElement';

const CHUNK_BYTE_COUNT = 64 * 1024;
const MAX_DEPTH = 100;
const SPACED_EQUALS_SIGN = /=(?:\s|(?<=\s=))/;
const START_TAG = /<[\w:.-]+(?:\s+[\w:.-]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))+/g;
const ATTRIBUTE = /(\s+[\w:.-]+)\s*=\s*("[^"]*"|'[^']*')/g;

export interface XmlVisitor {
  visitRoot(name: string): void;
  /** Called when an element closes. Returning true keeps it out of `parent.children`. */
  consumeElement(element: XmlElement, parent: XmlElement): boolean;
}

function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** XML allows whitespace around an attribute's `=`, but saxen then drops the attribute. */
function normalizeAttributes(xml: string): string {
  return SPACED_EQUALS_SIGN.test(xml)
    ? xml.replace(START_TAG, tag => tag.replace(ATTRIBUTE, '$1=$2'))
    : xml;
}

function createParser(document: XmlElement, visitor: XmlVisitor): Parser {
  const ancestors: XmlElement[] = [];
  let current = document;
  return new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      if (current === document) {
        visitor.visitRoot(name);
      }
      if (ancestors.push(current) > MAX_DEPTH) {
        throw new GpsFileError('malformed', `elements nest deeper than ${MAX_DEPTH}`);
      }
      current = { name, attributes: getAttributes(), text: '', children: [] };
    })
    .on('closeTag', () => {
      const parent = ancestors.pop() ?? document;
      if (!visitor.consumeElement(current, parent)) {
        parent.children.push(current);
      }
      current = parent;
    })
    .on('text', encodedText => {
      const text = normalizeLineEnds(encodedText);
      current.text += text.includes('&') ? decodeXML(text) : text;
    })
    .on('cdata', text => {
      current.text += normalizeLineEnds(text);
    });
}

/** Returns the document node, without the elements that `visitor` consumed. */
export async function parseXml(
  bytes: Uint8Array,
  visitor: XmlVisitor,
  checkpoint: Checkpoint,
): Promise<XmlElement> {
  const decodeChunk = createXmlDecoder(bytes);
  const document: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  let isAtEnd = false;
  const parser = createParser(document, visitor).on('error', error => {
    throw new GpsFileError(isAtEnd ? 'truncated' : 'malformed', error.message);
  });

  let pendingText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const text = decodeChunk(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    // saxen rescans an unfinished text node at each write, which is quadratic in its length.
    const endIndex = text.lastIndexOf('>') + 1;
    if (endIndex > 0) {
      parser.write(normalizeAttributes(pendingText + text.slice(0, endIndex)));
      pendingText = '';
    }
    pendingText += text.slice(endIndex);
    await checkpoint(offset / bytes.length);
  }
  parser.write(pendingText);
  isAtEnd = true;
  parser.end();

  if (document.children.length === 0) {
    throw new GpsFileError('truncated', 'the document has no root element');
  }
  return document;
}
