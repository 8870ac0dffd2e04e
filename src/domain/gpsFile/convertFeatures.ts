import type { Item, ItemKind } from '../item';
import type { Checkpoint } from './checkpoint';
import { createItem } from './createItem';
import { type FileFeatures, parseTimeMs, type SkippedFeature } from './fileFeature';
import { createIdAssigner } from './itemId';
import { repairName } from './repairName';
import { getAttribute } from './xmlElement';

export interface ConversionOptions {
  /** The creation time of items that carry none. */
  nowMs: number;
  /** `ordinal` counts the items of that kind in the file, from 1. */
  formatDefaultName(kind: ItemKind, ordinal: number): string;
}

export type FileItem = Item & {
  /** The `updatedAt` that the file states. Null in other apps' files. */
  revisedAt: number | null;
};

export interface GpsFileContent {
  items: FileItem[];
  skippedFeatures: SkippedFeature[];
}

export async function convertFeatures(
  { features, skippedFeatures }: FileFeatures,
  options: ConversionOptions,
  checkpoint: Checkpoint,
): Promise<GpsFileContent> {
  const content: GpsFileContent = { items: [], skippedFeatures: [...skippedFeatures] };
  const itemCounts: Record<ItemKind, number> = { point: 0, area: 0, route: 0, track: 0 };
  const assignId = createIdAssigner();

  for (const [index, feature] of features.entries()) {
    await checkpoint(index / features.length);
    const { kind, name, description } = feature;
    const hasInvalidVertex = feature.segments.some(segment => segment.vertices.includes(null));
    const segments = feature.segments
      .map(segment => ({
        ...segment,
        vertices: segment.vertices.filter(vertex => vertex !== null),
      }))
      .filter(segment => segment.vertices.length > 0);
    const vertices = segments.flatMap(segment => segment.vertices);
    if (!vertices[0]) {
      const reason = hasInvalidVertex ? 'invalidCoordinates' : 'noCoordinates';
      content.skippedFeatures.push({ name, reason });
      continue;
    }

    const getDefaultName = (): string => options.formatDefaultName(kind, itemCounts[kind] + 1);
    const item = createItem({
      ...feature,
      identity: {
        id: assignId(feature, vertices),
        ...repairName(name, description, getDefaultName),
      },
      segments,
      vertices,
      defaultTimeMs: vertices[0].timeMs ?? options.nowMs,
    });
    if (item) {
      const revisedAt = parseTimeMs(getAttribute(feature.extension, 'updatedAt'));
      content.items.push({ ...item, revisedAt });
      itemCounts[kind] += 1;
    }
    if (!item || hasInvalidVertex) {
      content.skippedFeatures.push({ name, reason: item ? 'invalidVertices' : 'tooFewVertices' });
    }
  }
  return content;
}
