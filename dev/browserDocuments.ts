import type { DocumentService } from '../src/interfaces/DocumentService';

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's file chooser stands in for the picker, and a download for the share sheet. */
export function createBrowserDocuments(): DocumentService {
  const filesByUrl = new Map<string, File>();

  function addFile(file: File): string {
    const url = URL.createObjectURL(file);
    filesByUrl.set(url, file);
    return url;
  }

  return {
    async pickDocument() {
      const file = await chooseFile();
      return file && { url: addFile(file), name: file.name, sizeBytes: file.size };
    },
    async readDocument(url, checkSize) {
      const file = filesByUrl.get(url);
      if (!file) {
        throw new Error(`No file was picked at ${url}`);
      }
      checkSize(file.size);
      return new Uint8Array(await file.arrayBuffer());
    },
    writeTemporaryFile: async (name, text) => addFile(new File([text], name)),
    async shareFiles(urls) {
      for (const href of urls) {
        const download = filesByUrl.get(href)?.name;
        Object.assign(document.createElement('a'), { href, download }).click();
      }
    },
  };
}
