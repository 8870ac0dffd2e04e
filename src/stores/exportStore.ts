import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Checkpoint, scaleCheckpoint } from '../domain/gpsFile/checkpoint';
import { MAX_FILE_BYTES } from '../domain/gpsFile/GpsFileError';
import { formatGpxDocument, formatGpxItem } from '../domain/gpsFile/gpxWriter';
import type { ItemReference } from '../domain/item';
import { i18n } from '../i18n/i18n';
import type { Services } from '../interfaces/Services';
import { findItem, listItemRevisions } from '../offline/itemRepository';
import { findUnsavedTrackId } from '../offline/trackRepository';
import { toSafeFileName } from '../utils/fileName';
import { createCheckpoint } from './createCheckpoint';
import type { NoticeStore } from './noticeStore';

/** One UTF-16 code unit takes at most 3 bytes, so each part stays within the import limit. */
const MAX_PART_LENGTH = MAX_FILE_BYTES / 4;

export interface ExportState {
  /** 0 to 1; null when no export is running. */
  progress: number | null;
  /** Points first. A track that is still recording is not among them. */
  listSavedItems(): ItemReference[];
  /** Hands the items to the share sheet as GPX. Points must come before the routes through them. */
  exportItems(references: ItemReference[], title: string): Promise<void>;
}

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(
  { clock, crashReporter, database, documents }: Services,
  { notices }: { notices: NoticeStore },
): ExportStore {
  async function writeParts(
    references: ItemReference[],
    baseName: string,
    checkpoint: Checkpoint,
  ): Promise<string[]> {
    const urls: string[] = [];
    let elements: string[] = [];
    let partLength = 0;

    async function writePart(): Promise<void> {
      const name = urls.length === 0 ? baseName : `${baseName} (${urls.length + 1})`;
      urls.push(await documents.writeTemporaryFile(`${name}.gpx`, formatGpxDocument(elements)));
      elements = [];
      partLength = 0;
    }

    for (const [index, reference] of references.entries()) {
      const item = findItem(database, reference);
      const [start, end] = [index / references.length, (index + 1) / references.length];
      const element = item
        ? await formatGpxItem(item, scaleCheckpoint(checkpoint, start, end))
        : '';
      if (partLength > 0 && partLength + element.length > MAX_PART_LENGTH) {
        await writePart();
      }
      elements.push(element);
      partLength += element.length;
      await checkpoint(end);
    }
    await writePart();
    return urls;
  }

  return createStore<ExportState>((set, get) => ({
    progress: null,
    listSavedItems() {
      const unsavedTrackId = findUnsavedTrackId(database);
      return listItemRevisions(database).filter(({ id }) => id !== unsavedTrackId);
    },
    async exportItems(references, title) {
      if (get().progress !== null) {
        return;
      }
      set({ progress: 0 });
      try {
        const baseName = toSafeFileName(title) || 'Ridgetine';
        const checkpoint = createCheckpoint(clock, progress => set({ progress }));
        const urls = await writeParts(references, baseName, checkpoint).finally(() =>
          set({ progress: null }),
        );
        await documents.shareFiles(urls, 'application/gpx+xml');
      } catch (error) {
        crashReporter.reportError(error);
        notices.getState().showNotice(i18n.t('files.export.failed'));
      }
    },
  }));
}
