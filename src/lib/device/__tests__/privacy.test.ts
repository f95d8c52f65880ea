import { requireOptionalNativeModule } from 'expo';

import { excludeDatabaseFromCloudBackup, nativeAppSwitcher } from '../privacy';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function nativeModuleIs(module: object | null) {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => (name === 'DobaPrivacy' ? module : null));
}

it.each([true, false])('tells the module that hiding the preview is %s', async (hidden) => {
  const setPreviewHidden = jest.fn();
  nativeModuleIs({ setPreviewHidden });

  await nativeAppSwitcher.setPreviewHidden(hidden);

  expect(setPreviewHidden).toHaveBeenCalledWith(hidden);
});

it('reports a failure to exclude the database from backup', async () => {
  nativeModuleIs({ excludeDatabaseFromCloudBackup: () => Promise.reject(new Error('Disk full')) });

  await expect(excludeDatabaseFromCloudBackup()).rejects.toThrow('Disk full');
});

it.each([
  ['in Expo Go', null],
  ['on a platform that lacks the function', {}],
])('does nothing %s', async (_, module) => {
  nativeModuleIs(module);

  await expect(nativeAppSwitcher.setPreviewHidden(true)).resolves.toBeUndefined();
  await expect(excludeDatabaseFromCloudBackup()).resolves.toBeUndefined();
});
