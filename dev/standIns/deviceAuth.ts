import type { DeviceAuth } from '@/lib/device/deviceAuth';

/** `?screenLock=none` previews a phone with no lock, and `?screenLock=broken` a failing prompt. */
const screenLock = new URLSearchParams(location.search).get('screenLock');

export const browserDeviceAuth: DeviceAuth = {
  hasScreenLock: () => Promise.resolve(screenLock !== 'none'),
  authenticate(prompt) {
    if (screenLock === 'none' || screenLock === 'broken') return Promise.resolve('error');
    return Promise.resolve(window.confirm(prompt) ? 'passed' : 'refused');
  },
};
