import type { DeviceAuth } from '@/lib/device/deviceAuth';

const RESULTS = { none: 'error', passes: 'passed', refuses: 'refused', broken: 'error' } as const;

export class FakeDeviceAuth implements DeviceAuth {
  screenLock: keyof typeof RESULTS = 'none';

  async hasScreenLock() {
    return this.screenLock !== 'none';
  }

  async authenticate() {
    return RESULTS[this.screenLock];
  }
}
