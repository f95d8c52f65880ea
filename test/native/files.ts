import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

/** The in-memory disk that expo-file-system ships for tests. */
const disk = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');

const USERS_FOLDER = `${disk.documentDirectory}Chosen`;

const nameOf = (uri: string) => uri.split('/').at(-1);

function writeFile(folderUri: string, name: string, content) {
  const file = new disk.FileSystemFile(`${folderUri}/${name}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** The disk, the printer, the share sheet, and the pickers, in which the user chooses one folder. */
export class NativeFiles {
  shared = [];
  /** The options of each print. A "PDF" here holds the HTML that it was printed from. */
  printed = [];

  constructor() {
    disk.__resetMockFileSystem();
    new disk.FileSystemDirectory(USERS_FOLDER).create();
  }

  get inUsersFolder() {
    return this.namesIn(USERS_FOLDER);
  }

  get inCache() {
    return this.namesIn(disk.cacheDirectory);
  }

  private namesIn(folderUri: string) {
    return new disk.FileSystemDirectory(folderUri).listAsRecords().map(({ uri }) => nameOf(uri));
  }

  modules() {
    return {
      FileSystem: { ...disk, pickDirectoryAsync: async () => ({ uri: USERS_FOLDER }) },
      ExpoDocumentPicker: {
        getDocumentAsync: async ({ type }) => {
          // A .json file can arrive as application/octet-stream, which a narrower filter hides.
          if (!type.includes('*/*')) return { canceled: true, assets: null };
          const [name] = this.inUsersFolder;
          const original = new disk.FileSystemFile(`${USERS_FOLDER}/${name}`);
          // iOS always hands over a copy.
          const { uri, size } =
            Platform.OS === 'ios'
              ? writeFile('file:///mock/tmp', name, original.bytesSync())
              : original;
          return { canceled: false, assets: [{ uri, name, size }] };
        },
      },
      ExpoPrint: {
        printToFileAsync: async ({ html, ...options }) => {
          // US Letter is the default.
          this.printed.push({ width: 612, height: 792, ...options });
          return { uri: writeFile(`${disk.cacheDirectory}Print`, `${randomUUID()}.pdf`, html).uri };
        },
      },
      ExpoSharing: {
        shareAsync: async (uri, { mimeType }) => {
          const text = new disk.FileSystemFile(uri).textSync();
          this.shared.push({ name: nameOf(uri), mimeType, text });
        },
      },
    };
  }
}
