import type { ItemKind } from '../domain/item';
import { i18n } from './i18n';

export function formatDefaultItemName(kind: ItemKind, ordinal: number): string {
  return i18n.t(`files.defaultNames.${kind}`, { number: ordinal });
}
