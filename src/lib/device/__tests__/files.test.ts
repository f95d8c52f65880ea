import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoFiles } from '../files';

// expo-file-system needs no mock here: under jest-expo it keeps its files in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const usersFolder = new Directory(Paths.document, 'Chosen');

beforeEach(() => {
  Paths.cache.create({ overwrite: true, intermediates: true });
  usersFolder.create({ overwrite: true });
});

afterEach(() => jest.restoreAllMocks());

function aFile(folder: Directory, name: string, text = ''): File {
  const file = new File(folder, name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function exportBackup(text = '{}') {
  return expoFiles.writeText('backup.json', 'application/json', text);
}

function userPicks({ uri, name, size }: File) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, size, lastModified: 0 }] });
}

describe('writing text', () => {
  it('writes UTF-8 and keeps a leading BOM', async () => {
    const file = await expoFiles.writeText('report.csv', 'text/csv', '\uFEFFż');

    expect([...(await expoFiles.read(file))]).toEqual([0xef, 0xbb, 0xbf, 0xc5, 0xbc]);
  });

  it('replaces an earlier export of the same name', async () => {
    await exportBackup('the first, longer one');
    const file = await exportBackup('the second');

    expect(await new File(file.uri).text()).toBe('the second');
  });
});

it('withdraws a shared file only on iOS, where its sheet can outlast the lock', async () => {
  const { uri } = await exportBackup();

  await expoFiles.withdrawShared();

  expect(new File(uri).exists).toBe(Platform.OS === 'android');
});

describe('writing a PDF', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
      uri: aFile(Paths.cache, 'Print/random.pdf', options?.html).uri,
      numberOfPages: 1,
    }));
  });

  it('replaces an earlier report of the same name', async () => {
    await expoFiles.writePdf('report.pdf', 'October');
    const file = await expoFiles.writePdf('report.pdf', 'October, corrected');

    expect(await new File(file.uri).text()).toBe('October, corrected');
  });
});

describe('saving to a folder', () => {
  const savedText = (name: string) => new File(usersFolder, name).textSync();

  function folderPickerFails(code: string) {
    const error = Object.assign(new Error(code), { code });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
  }

  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(usersFolder);
  });

  it('answers false when the user cancels', async () => {
    folderPickerFails(
      Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
    );

    expect(await expoFiles.saveToFolder(await exportBackup())).toBe(false);
  });

  it('does not take a failure of the picker for a cancel', async () => {
    folderPickerFails('ERR_UNEXPECTED');

    await expect(expoFiles.saveToFolder(await exportBackup())).rejects.toThrow('ERR_UNEXPECTED');
  });

  it('leaves no half-written file when the disk is full', async () => {
    const backup = await exportBackup();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });

    await expect(expoFiles.saveToFolder(backup)).rejects.toThrow('Disk full');
    expect(usersFolder.list()).toEqual([]);
  });

  // Android numbers a taken name itself.
  if (Platform.OS === 'ios') {
    it('numbers each further save of a name', async () => {
      for (const text of ['first', 'second', 'third']) {
        await expoFiles.saveToFolder(await exportBackup(text));
      }

      expect(savedText('backup.json')).toBe('first');
      expect(savedText('backup (1).json')).toBe('second');
      expect(savedText('backup (2).json')).toBe('third');
    });

    it('steps around a folder of that name', async () => {
      usersFolder.createDirectory('backup.json');

      await expoFiles.saveToFolder(await exportBackup());

      expect(savedText('backup (1).json')).toBe('{}');
    });

    it('steps around a file that is only in iCloud', async () => {
      aFile(usersFolder, '.backup.json.icloud');

      await expoFiles.saveToFolder(await exportBackup());

      expect(savedText('backup (1).json')).toBe('{}');
    });
  }
});

describe('picking a file', () => {
  it('gives its name and size', async () => {
    userPicks(aFile(usersFolder, 'old.json', '{}'));

    expect(await expoFiles.pick()).toMatchObject({ name: 'old.json', size: 2 });
  });

  it('reads the file that was picked last', async () => {
    userPicks(aFile(usersFolder, 'wrong.json', 'wrong'));
    await expoFiles.pick();
    userPicks(aFile(usersFolder, 'right.json', 'right'));
    const picked = await expoFiles.pick();

    expect(new TextDecoder().decode(await expoFiles.read(picked!))).toBe('right');
  });

  it('answers null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFiles.pick()).toBeNull();
  });
});

describe('clearing the cache', () => {
  it('removes exports and unfinished prints', async () => {
    await exportBackup();
    aFile(Paths.cache, 'Print/unfinished.pdf');

    await expoFiles.clearCache();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('leaves what other libraries keep there', async () => {
    const font = aFile(Paths.cache, 'Inter.ttf');

    await expoFiles.clearCache();

    expect(font.exists).toBe(true);
  });

  if (Platform.OS === 'ios') {
    it('removes the copy that iOS makes of a picked file', async () => {
      const copy = aFile(usersFolder, 'Inbox/old.json');
      userPicks(copy);
      await expoFiles.pick();

      await expoFiles.clearCache();

      expect(copy.exists).toBe(false);
      expect(Paths.cache.list()).toEqual([]);
    });
  } else {
    it("leaves a picked file, which on Android is the user's original", async () => {
      const original = aFile(usersFolder, 'old.json');
      userPicks(original);
      await expoFiles.pick();

      await expoFiles.clearCache();

      expect(original.exists).toBe(true);
    });
  }
});
