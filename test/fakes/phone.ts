import { createHash, randomUUID } from 'node:crypto';

import type { Records } from '@/domain/backup/backup';
import { withoutDeleted } from '@/domain/records';
import { refuse } from '@/domain/result';
import type { Settings, ThemeChoice } from '@/domain/settings';
import type { Question } from '@/lib/device/dialogs';
import type { Locator } from '@/lib/device/locator';
import type { PinSecret } from '@/lib/device/pinVault';
import type { Services } from '@/lib/device/services';
import { createDatabase } from '@/lib/storage/database';

import { CLINIC, newId, NIGHT_DUTY, WARD, WARD_DAY, WARSAW } from '../builders';
import { FakeDeviceAuth } from './deviceAuth';
import { FakeFiles } from './files';
import { FakeNotifier } from './notifier';
import { FakeDatabaseFile, openMemorySqlite, type MemorySqlite } from './sqlite';
import { logFailure } from '../failures';

/** A phone outlives the app on it. Tests set its fields, and read what the app did to it. */
export class FakePhone {
  zone = WARSAW;
  language = 'en-GB';
  theme: ThemeChoice = 'system';
  notifier = new FakeNotifier();
  files = new FakeFiles();
  flags = new Set<string>();
  hapticTicks = 0;
  /** The dialogs shown, and what the user answers to each. */
  questions: Question[] = [];
  saysYes = true;
  position: Awaited<ReturnType<Locator['currentPosition']>> = refuse('denied');
  address: Awaited<ReturnType<Locator['findAddress']>> = refuse('notFound');
  positionReads = 0;
  pinSecret: PinSecret | null = null;
  deviceAuth = new FakeDeviceAuth();
  isPreviewHidden = false;
  hasLeftApp = false;
  private presenceListeners = new Set<(isInFront: boolean) => void>();

  databaseFile: FakeDatabaseFile;
  services: Services;

  constructor(sqlite: MemorySqlite) {
    this.databaseFile = new FakeDatabaseFile(sqlite);
    this.services = {
      databaseFile: this.databaseFile,
      languageTags: () => [this.language],
      logFailure,
      appSwitcher: { setPreviewHidden: async (isHidden) => void (this.isPreviewHidden = isHidden) },
      backButton: { intercept: () => () => {}, leaveApp: () => void (this.hasLeftApp = true) },
      clock: { now: () => Date.now(), zone: () => this.zone },
      crypto: {
        newId,
        newSalt: async () => randomUUID(),
        sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      },
      deviceAuth: this.deviceAuth,
      dialogs: {
        confirm: async (question) => {
          this.questions.push(question);
          return this.saysYes;
        },
      },
      display: {
        setTheme: (theme) => void (this.theme = theme),
        hideSplash: () => {},
        announce: () => {},
      },
      files: this.files,
      flags: {
        isSet: async (flag) => this.flags.has(flag),
        set: async (flag) => void this.flags.add(flag),
        clear: async (flag) => void this.flags.delete(flag),
      },
      haptics: { tick: async () => void (this.hapticTicks += 1) },
      locator: {
        currentPosition: async () => {
          this.positionReads += 1;
          return this.position;
        },
        findAddress: async () => this.address,
      },
      notifier: this.notifier,
      pinVault: {
        read: async () => this.pinSecret,
        write: async (secret) => void (this.pinSecret = secret),
        clear: async () => void (this.pinSecret = null),
      },
      presence: {
        subscribe: (listener) => {
          this.presenceListeners.add(listener);
          return () => this.presenceListeners.delete(listener);
        },
      },
      Picker: () => null,
    };
  }

  get sqlite() {
    return this.databaseFile.sqlite;
  }

  setAppInFront(isInFront: boolean) {
    this.presenceListeners.forEach((listener) => listener(isInFront));
  }

  /** Direct access to the database, bypassing the app. */
  get database() {
    return createDatabase(async () => this.sqlite.connection);
  }

  stored() {
    return this.database.read((repository) => repository.everything());
  }

  /** The entries that are not deleted, earliest first. */
  async entries() {
    return withoutDeleted((await this.stored()).entries).sort((a, b) => a.start - b.start);
  }
}

export interface PhoneContents extends Partial<Records> {
  settings?: Partial<Settings>;
}

/** Doba has just been installed on it. */
export async function aNewPhone(): Promise<FakePhone> {
  const phone = new FakePhone(await openMemorySqlite());
  phone.notifier.permission = 'askable';
  return phone;
}

/** Past the guide. Unless told otherwise it has Ward A, with a day and a night template, and Clinic. */
export async function aPhone({
  settings = {},
  ...records
}: PhoneContents = {}): Promise<FakePhone> {
  const phone = new FakePhone(await openMemorySqlite());
  phone.flags.add('onboardingDone');
  await phone.database.transaction(async (repository) => {
    await repository.saveRecords({
      workplaces: [WARD, CLINIC],
      templates: [WARD_DAY, NIGHT_DUTY],
      entries: [],
      ...records,
    });
    await repository.settings.change({ zone: WARSAW, ...settings });
  });
  return phone;
}
