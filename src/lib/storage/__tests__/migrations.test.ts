import { readFileSync } from 'node:fs';

import { WARSAW } from '@test/builders';
import { SimulatedFailure } from '@test/failures';
import { FakePhone } from '@test/fakes/phone';
import { openMemorySqlite } from '@test/fakes/sqlite';
import { aReport } from '@test/reports';

async function aPhoneWithDatabase(version) {
  return new FakePhone(
    await openMemorySqlite(readFileSync(`test/fixtures/database-v${version}.sqlite`)),
  );
}

it.each([1, 2])('gives the same October from a version %i database', async (version) => {
  const phone = await aPhoneWithDatabase(version);

  expect(aReport(await phone.stored())).toMatchObject({ minutes: 6455, grosze: 1_935_329 });
});

it('reads the zone and the earlier rates of a version 2 database', async () => {
  const { workplaces, settings } = await (await aPhoneWithDatabase(2)).stored();

  expect(settings.zone).toBe(WARSAW);
  expect(workplaces[0]).toMatchObject({
    hourlyRate: 175,
    earlierRates: [{ untilMonth: '2026-10', hourlyRate: 150.5 }],
  });
});

it('leaves version 1 as it was when the migration fails halfway', async () => {
  const phone = await aPhoneWithDatabase(1);
  phone.sqlite.onStatement = (sql) => {
    if (sql === 'PRAGMA user_version = 2') throw new SimulatedFailure('disk full');
  };

  await expect(phone.stored()).rejects.toThrow('disk full');

  expect(
    readFileSync('test/fixtures/database-v1.sqlite').equals(phone.sqlite.engine.export()),
  ).toBe(true);
});
