import { MAX_NAME_LENGTH } from '../name';

export interface NameAndNotes {
  name: string;
  notes: string | null;
}

/** One line, with accents composed as a keyboard types them. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .split(/[\t\r\n]/)
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
}

export function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const start = name.slice(0, MAX_NAME_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start.trimEnd()}…`;
}

/** A long name is shortened and kept whole in the notes. A missing one comes from the description. */
export function repairName(
  originalName: string,
  description: string,
  getDefaultName: () => string,
): NameAndNotes {
  const name = normalizeName(originalName);
  const overflow = name.length > MAX_NAME_LENGTH ? name : '';
  const firstLine = normalizeName(description.split('\n', 1)[0] ?? '');
  return {
    name: shortenName(name || firstLine || getDefaultName()),
    notes: [overflow, description].filter(Boolean).join('\n\n') || null,
  };
}
