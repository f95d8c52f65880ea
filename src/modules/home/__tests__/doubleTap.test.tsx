import { act, fireEvent } from '@testing-library/react-native';

import { anEntry } from '@test/builders';
import { control, openApp, tap, wait } from '@test/screens';

const wardDay = anEntry({ start: '2026-10-05T07:30' });
const onWardAt = (time) => openApp(time, { entries: [wardDay] });

describe.each([50, 300])('a second tap after %i ms', (gap) => {
  /** The second tap lands on whatever has taken the first control's place. */
  async function doubleTap(first, second) {
    fireEvent.press(control(first));
    await wait(gap);
    await tap(second);
  }

  it('does not stop what it has just started', async () => {
    const phone = await openApp('2026-10-05T07:50');

    await doubleTap('Start Ward A from 07:30', 'Stop');

    expect(await phone.entries()).toMatchObject([{ end: null }]);
  });

  it('does not start again after Stop', async () => {
    const phone = await onWardAt('2026-10-05T15:05');

    await doubleTap('Stop', 'Start Ward A now');

    expect(await phone.entries()).toHaveLength(1);
  });

  it('does not start again after the notification’s Stop', async () => {
    const phone = await onWardAt('2026-10-05T15:05');

    act(() => phone.notifier.respond({ kind: 'stop', key: phone.notifier.ongoing.key }));
    await wait(gap);
    await tap('Start Ward A now');

    expect(await phone.entries()).toHaveLength(1);
  });
});
