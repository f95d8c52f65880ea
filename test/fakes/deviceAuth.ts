import type { DeviceAuth } from '@/lib/device/deviceAuth';

export class FakeDeviceAuth implements DeviceAuth {
  screenLock: 'none' | 'passes' | 'fails' = 'none';

  async isAvailable() {
    return this.screenLock !== 'none';
  }

  async authenticate() {
    return this.screenLock === 'passes';
  }
}
