import * as fc from 'fast-check';

import { countMonth } from '@/domain/counting';
import { WARSAW } from '@test/builders';
import { aHistoryOf } from '@test/history';
import { launchAt, launchOn } from '@test/story';

import { changeSettings } from '../actions/settings';

const anyZone = fc.constantFrom(
  'Asia/Bangkok',
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Europe/London',
  WARSAW,
);
const anyTrip = fc.array(fc.record({ zone: anyZone, isKilled: fc.boolean() }), {
  minLength: 1,
  maxLength: 5,
});

async function octoberDays({ phone, state }) {
  return countMonth(await phone.entries(), '2026-10', state()).days.map(({ minutes }) => minutes);
}

it('keeps every day’s total wherever the phone travels between Starts', () =>
  fc.assert(
    fc.asyncProperty(anyTrip, async (trip) => {
      let story = await launchAt('2026-11-02T12:00', {
        ...aHistoryOf(40),
        settings: { zone: null },
      });
      const { phone } = story;
      const atHome = await octoberDays(story);

      for (const { zone, isKilled } of trip) {
        phone.setAppInFront(false);
        phone.zone = zone;
        if (isKilled) {
          story.kill();
          story = await launchOn(phone, '2026-11-03T12:00');
        }
        phone.setAppInFront(true);
        await changeSettings(story.runtime, { theme: 'dark' });

        expect(await octoberDays(story)).toEqual(atHome);
      }
      story.kill();
    }),
    { numRuns: 25 },
  ));
