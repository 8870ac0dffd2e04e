import { decodeXML } from 'entities';

export interface XmlElement {
  /** The local name in lower case: exporters disagree on prefixes and namespace URIs. */
  name: string;
  /** With entities still encoded. */
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(child => child.name === name);
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

export function findDescendants(parent: XmlElement | undefined, names: string[]): XmlElement[] {
  return (parent?.children ?? []).flatMap(child =>
    names.includes(child.name) ? [child] : findDescendants(child, names),
  );
}

/** Trimmed; empty when the child is missing. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text.trim() ?? '';
}

/** Empty when the attribute is missing. */
export function getAttribute(element: XmlElement | undefined, name: string): string {
  return decodeXML(element?.attributes[name] ?? '');
}
