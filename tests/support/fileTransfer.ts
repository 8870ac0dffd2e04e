import { findItem, listItemRevisions } from '../../src/offline/itemRepository';
import type { TestPhone } from './createTestPhone';

export function listStoredItems({ services: { database } }: TestPhone) {
  return listItemRevisions(database)
    .sort((first, second) => first.id.localeCompare(second.id))
    .map(reference => findItem(database, reference)!);
}

export async function reviewFile({ stores: { fileImport } }: TestPhone, bytes: Uint8Array) {
  await fileImport.getState().openFile('test.gpx', async () => bytes);
  return fileImport.getState().session;
}

export async function importFile(phone: TestPhone, bytes: Uint8Array) {
  await reviewFile(phone, bytes);
  await phone.stores.fileImport.getState().saveImport();
}

/** Returns the content of the files that this export hands to the share sheet. */
export async function exportEverything({ services, stores }: TestPhone) {
  const previousCount = services.documents.getSharedFiles().length;
  const { exportItems, listSavedItems } = stores.fileExport.getState();
  await exportItems(listSavedItems(), 'All');
  return services.documents
    .getSharedFiles()
    .slice(previousCount)
    .map(file => file.bytes);
}
