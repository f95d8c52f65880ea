import * as fc from 'fast-check';

import { findOverlap } from '@/domain/entries/overlap';
import { isRunning } from '@/domain/records';
import { floorToMinute, HOUR, SECOND } from '@/domain/time/instant';
import { CLINIC, WARD } from '@test/builders';
import { launchAt, wait } from '@test/story';

import { deleteEntry, saveEntry } from '../actions/entries';
import { requestStop, startWork, stopWork, switchWork } from '../actions/work';
import { stopKey } from '../store/notifications';

const ago = (hours) => floorToMinute(Date.now()) - hours * HOUR;

const STEPS = {
  start: ({ runtime }, n) => startWork(runtime, WARD.id, ago(n)),
  stop: ({ runtime }) => stopWork(runtime),
  endedAt: ({ runtime }, n) => stopWork(runtime, ago(n)),
  switch: ({ runtime }, n) => switchWork(runtime, CLINIC.id, ago(n)),
  undo: ({ runtime, state }) => state().toast?.action && state().toast.action.onPress(),
  workedAll: ({ runtime, state }) =>
    state().sheet && requestStop(runtime, { ...state().sheet.request, isConfirmed: true }),
  stopAction: ({ phone }) =>
    phone.notifier.respond({ kind: 'stop', key: phone.notifier.ongoing?.key }),
  add: ({ runtime }, n) =>
    saveEntry(runtime, { workplaceId: WARD.id, start: ago(n), end: ago(n - 2), note: '' }),
  edit: ({ runtime, state }, n) =>
    state().latest && saveEntry(runtime, { ...state().latest, start: ago(n) }, state().latest),
  delete: ({ runtime, state }) => state().latest && deleteEntry(runtime, state().latest.id),
  hoursPass: (_, n) => jest.setSystemTime(Date.now() + n * HOUR + 20 * SECOND),
  daysPass: (_, n) => jest.setSystemTime(Date.now() + n * 30 * HOUR),
  clockSetBack: (_, n) => jest.setSystemTime(ago(n)),
};

const anyRun = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5)), {
  minLength: 15,
  maxLength: 30,
});

it('keeps entries apart and the notification true through any run of actions and clock jumps', () =>
  fc.assert(
    fc.asyncProperty(anyRun, async (run) => {
      const story = await launchAt('2026-10-23T07:30');
      const logFailure = jest.spyOn(story.phone.services, 'logFailure');

      for (const [step, n] of run) {
        await STEPS[step](story, n);
        await wait(700);

        const entries = await story.phone.entries();
        const { ongoing } = story.phone.notifier;
        expect(entries.filter((entry) => findOverlap(entry, entries))).toEqual([]);
        expect(entries.filter(isRunning).map(stopKey)).toEqual(ongoing ? [ongoing.key] : []);
      }
      expect(logFailure).not.toHaveBeenCalled();
      story.kill();
    }),
    { numRuns: 60 },
  ));
