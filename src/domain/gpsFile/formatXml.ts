import { escapeUTF8 } from 'entities';

export type XmlValue = string | number | boolean | null;

/** XML 1.0 cannot hold these characters, even as references. */
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function formatValue(value: string | number | boolean): string {
  if (typeof value === 'string') {
    // A parser turns a literal carriage return into a line feed.
    return escapeUTF8(value.replace(FORBIDDEN_CHARACTERS, '')).replace(/\r/g, '&#13;');
  }
  const text = String(value);
  // xsd:decimal has no exponent.
  return typeof value === 'number' && text.includes('e-') ? value.toFixed(24) : text;
}

/** `content` is markup. Attributes that are null are left out. */
export function formatElement(
  name: string,
  attributes: Record<string, XmlValue>,
  content = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => (value === null ? '' : ` ${key}="${formatValue(value)}"`))
    .join('');
  return content ? `<${name}${attributeText}>${content}</${name}>` : `<${name}${attributeText}/>`;
}

/** Empty when `value` is null. */
export function formatTextElement(name: string, value: XmlValue): string {
  return value === null ? '' : `<${name}>${formatValue(value)}</${name}>`;
}
