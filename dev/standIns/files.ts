import type { ExportedFile, Files } from '@/lib/device/files';

function createBlobFile(name: string, mimeType: string, text: string): Promise<ExportedFile> {
  return Promise.resolve({
    name,
    mimeType,
    uri: URL.createObjectURL(new Blob([text], { type: mimeType })),
  });
}

function download({ uri, name }: ExportedFile): Promise<void> {
  return Promise.resolve(
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  );
}

export const browserFiles: Files = {
  writeText: createBlobFile,
  // A page cannot make a PDF, so the preview hands over the HTML that the phone would print.
  writePdf: (name, html) => createBlobFile(`${name}.html`, 'text/html', html),
  read: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  share: download,
  withdrawShared: () => Promise.resolve(),
  saveToFolder: (file) => download(file).then(() => true),
  clearCache: () => Promise.resolve(),
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), name: file.name, size: file.size } : null);
      };
      input.click();
    }),
};
