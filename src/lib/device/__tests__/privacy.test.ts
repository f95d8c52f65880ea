import { excludeDatabaseFromCloudBackup, nativeAppSwitcher } from '../privacy';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

it('does not fail in Expo Go, which lacks the native module', async () => {
  await expect(nativeAppSwitcher.setPreviewHidden(true)).resolves.toBeUndefined();
  await expect(excludeDatabaseFromCloudBackup()).resolves.toBeUndefined();
});
