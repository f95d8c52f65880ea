import { Directory, File, Paths } from 'expo-file-system';

import { sqliteFile } from '../sqlite';

jest.mock('expo-sqlite', () => ({}));

const folder = new Directory(Paths.document, 'SQLite');

it.each([
  [['doba.db'], ['damaged.db']],
  [
    ['doba.db', 'doba.db-journal'],
    ['damaged.db', 'damaged.db-journal'],
  ],
])('sets %j aside in the folder that cloud backups leave out', async (names, newNames) => {
  folder.create({ overwrite: true, intermediates: true });
  names.forEach((name) => new File(folder, name).create());

  await sqliteFile.setAside('damaged.db');

  expect(
    folder
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(newNames);
});
