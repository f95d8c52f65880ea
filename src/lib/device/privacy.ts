import { requireOptionalNativeModule } from 'expo';

export interface AppSwitcher {
  /** Android only. It lasts as long as the activity, so set it again on each return to the app. */
  setPreviewHidden(hidden: boolean): Promise<void>;
}

/** The module in native/privacy. Each platform has only the function that it needs. */
interface PrivacyModule {
  excludeDatabaseFromCloudBackup?(): Promise<void>;
  setPreviewHidden?(hidden: boolean): Promise<void>;
}

/** Null in Expo Go, which cannot load an app's own native code. */
function privacyModule(): PrivacyModule | null {
  return requireOptionalNativeModule<PrivacyModule>('DobaPrivacy');
}

export const nativeAppSwitcher: AppSwitcher = {
  async setPreviewHidden(hidden) {
    await privacyModule()?.setPreviewHidden?.(hidden);
  },
};

/** iOS only. On Android the manifest keeps the whole app out of backups. */
export async function excludeDatabaseFromCloudBackup(): Promise<void> {
  await privacyModule()?.excludeDatabaseFromCloudBackup?.();
}
