/* eslint-disable @typescript-eslint/require-await -- `async` turns expo-file-system's synchronous throws into rejections. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** In bytes, known without reading the content. 0 if the app that holds the file does not say. */
  size: number;
}

export interface Files {
  /** Writes UTF-8 into the cache, replacing a file of that name. */
  writeText(name: string, mimeType: string, text: string): Promise<ExportedFile>;
  /** Prints A4 pages into the cache, replacing a file of that name. */
  writePdf(name: string, html: string): Promise<ExportedFile>;
  read(file: { uri: string }): Promise<Uint8Array>;
  /** Resolves the same whether the user sent the file or cancelled. */
  share(file: ExportedFile): Promise<void>;
  /** Deletes the shared file on iOS, so that a share sheet left open above the lock cannot send it. */
  withdrawShared(): Promise<void>;
  /** Returns false if the user cancels. A file name that is taken gets a number. */
  saveToFolder(file: ExportedFile, beforeWriting?: () => Promise<void>): Promise<boolean>;
  /** Returns null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes exported files, and the copies that picking and printing leave. */
  clearCache(): Promise<void>;
}

const CACHE_FOLDERS = {
  exported: 'Exported',
  picked: 'Picked',
  /** Named by expo-print, which leaves a file there when printing is cut short. */
  printed: 'Print',
};

const A4_IN_POINTS = {
  width: 595,
  height: 842,
  // Android takes the margins from the HTML's `@page` rule, and iOS from here.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};

export const expoFiles: Files = {
  async writeText(name, mimeType, text) {
    const file = fileInCache(CACHE_FOLDERS.exported, name);
    // Written as bytes, because conversion to a native string can drop the CSV's leading BOM.
    file.write(new TextEncoder().encode(text));
    return { uri: file.uri, name, mimeType };
  },

  async writePdf(name, html) {
    // Without `textZoom`, Android scales the page's text by the phone's font size.
    const printed = await printToFileAsync({ html, ...A4_IN_POINTS, textZoom: 100 });
    const file = fileInCache(CACHE_FOLDERS.exported, name);
    await new File(printed.uri).move(file, { overwrite: true });
    return { uri: file.uri, name, mimeType: 'application/pdf' };
  },

  read: async ({ uri }) => new File(uri).bytes(),

  share: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async withdrawShared() {
    // Android closes the sheet when the user leaves, and the chosen app may read the file later.
    if (Platform.OS === 'ios') deleteFromCache(CACHE_FOLDERS.exported);
  },

  async saveToFolder({ uri, name, mimeType }, beforeWriting) {
    const content = await new File(uri).bytes();
    const folder = await pickFolder();
    if (!folder) return false;
    await beforeWriting?.();

    // Android numbers a taken name itself, and its folders cannot be searched by path.
    const newName = Platform.OS === 'android' ? name : freeName(folder, name);
    const saved = folder.createFile(newName, mimeType);
    try {
      saved.write(content);
    } catch (error) {
      // Delete a partly written file, so that the user does not mistake it for a backup.
      saved.delete();
      throw error;
    }
    return true;
  },

  async pick() {
    // A .json file can arrive under any type. Copying would read a huge file before it is refused.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;

    const details = { name: picked.name, size: picked.size ?? 0 };
    if (Platform.OS === 'android') return { ...details, uri: picked.uri };

    // iOS makes a copy regardless, in a temporary folder that `clearCache` cannot name.
    const copy = fileInCache(CACHE_FOLDERS.picked, 'latest');
    await new File(picked.uri).move(copy, { overwrite: true });
    return { ...details, uri: copy.uri };
  },

  async clearCache() {
    Object.values(CACHE_FOLDERS).forEach(deleteFromCache);
  },
};

function deleteFromCache(folderName: string): void {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
}

function fileInCache(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, name);
}

async function pickFolder(): Promise<Directory | null> {
  const cancelled = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === cancelled) return null;
    throw error;
  }
}

/** "report.pdf", or else "report (1).pdf", "report (2).pdf" and so on. */
function freeName(folder: Directory, wanted: string): string {
  const { name: stem, ext } = Paths.parse(wanted);
  let name = wanted;
  for (let number = 1; isTaken(folder, name); number++) name = `${stem} (${number})${ext}`;
  return name;
}

function isTaken(folder: Directory, name: string): boolean {
  const notYetDownloadedFromICloud = new File(folder, `.${name}.icloud`);
  const candidates = [
    new File(folder, name),
    new Directory(folder, name),
    notYetDownloadedFromICloud,
  ];
  return candidates.some((candidate) => candidate.exists);
}
