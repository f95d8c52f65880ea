import type { DeviceAuth } from '@/lib/device/deviceAuth';

export const browserDeviceAuth: DeviceAuth = {
  isAvailable: () => Promise.resolve(true),
  authenticate: (prompt) => Promise.resolve(window.confirm(prompt)),
};
