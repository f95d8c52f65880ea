import { openAppWith, pressInNotification } from './user';
import { anEntry } from '../builders';
import type { NativePhone } from '../native/phone';

export const running = anEntry({ start: '2026-10-23T07:30' });

/** Work has just started at Ward A, and the stop reminder is the only one that is on. */
export function onWard() {
  return openAppWith('2026-10-23T07:30', {
    entries: [running],
    settings: { remindStop: true, remindBackup: false },
  });
}

export function pressStop(phone: NativePhone) {
  return pressInNotification(phone, 'Ward A', 'Stop');
}
